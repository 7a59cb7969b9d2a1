"""How accounts appear in the audit log."""

import hashlib
from collections.abc import Mapping

from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.service import AuditSubject, SubjectType, record_audit_entry
from frontrack.staff.models import StaffUser
from frontrack.staff_administration.status import get_status


def describe_account(user: StaffUser) -> dict[str, object]:
    """Return the values that an admin controls. `user.clubs` must be loaded."""
    return {
        "name": user.name,
        "email": user.email,
        "status": get_status(user),
        "role": user.role,
        "permissions": sorted(user.permissions),
        "clubs": sorted(club.name for club in user.clubs),
        "administrator": user.is_admin,
    }


def compute_revision(user: StaffUser) -> str:
    """Return a digest that changes whenever a value of the edit form does."""
    return hashlib.sha256(to_json(describe_account(user) | {"status": None})).hexdigest()


def record_account_entry(
    session: AsyncSession,
    actor: StaffUser | None,
    user: StaffUser,
    action: str,
    old: Mapping[str, object] | None = None,
) -> None:
    """Append an audit entry. With `old`, it holds the differences from the current values."""
    subject = AuditSubject(SubjectType.STAFF, user.id, user.name)
    new = None if old is None else describe_account(user)
    record_audit_entry(session, actor, subject, action, old=old, new=new)
