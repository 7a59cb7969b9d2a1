from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.models import AuditEntry
from frontrack.staff.models import StaffUser


class SubjectType(StrEnum):
    STAFF = "staff"
    CLUB = "club"
    MEMBER = "member"
    PLAN = "plan"
    DOOR = "door"
    CONTROLLER = "controller"
    SCHEDULE = "schedule"
    BOOKING = "booking"
    IMPORT = "import"
    MAIL = "mail"


@dataclass(frozen=True)
class AuditSubject:
    type: SubjectType
    id: UUID
    name: str


def record_audit_entry(
    session: AsyncSession,
    actor: StaffUser | None,
    subject: AuditSubject,
    action: str,
    *,
    old: Mapping[str, object] | None = None,
    new: Mapping[str, object] | None = None,
) -> None:
    """Append an entry with the values that differ between `old` and `new`.

    `actor` is None for the command line. `action` is a past-tense snake_case phrase, such as
    "note_added". The console shows `action`, the keys and the values to admins as they are.
    """
    old, new = old or {}, new or {}
    unchanged_keys = {key for key in old if key in new and old[key] == new[key]}
    session.add(
        AuditEntry(
            actor_id=actor.id if actor else None,
            actor_name=actor.name if actor else None,
            subject_type=subject.type,
            subject_id=subject.id,
            subject_name=subject.name,
            action=action,
            old_values=to_jsonable_python({k: old[k] for k in old if k not in unchanged_keys}),
            new_values=to_jsonable_python({k: new[k] for k in new if k not in unchanged_keys}),
        )
    )
