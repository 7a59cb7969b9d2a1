"""Membership plans and their agreement PDFs."""

import re
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from frontrack.audit.service import AuditSubject, SubjectType, record_audit_entry
from frontrack.core.body_limit import MEGABYTE
from frontrack.core.errors import NotFoundError
from frontrack.core.rows import require_unique
from frontrack.members.models import Member, Plan
from frontrack.staff.models import StaffUser

MAX_AGREEMENT_BYTES = 10 * MEGABYTE
MAX_FILENAME_STEM_LENGTH = 80
PDF_SIGNATURE = b"%PDF-"


class DuplicatePlanNameError(Exception):
    """Another plan has this name, ignoring case."""


class PlanInUseError(Exception):
    """At least one member has this plan."""


@dataclass(frozen=True)
class Agreement:
    filename: str
    content: bytes


def sanitize_filename(filename: str) -> str:
    """Return a .pdf name that is safe in HTTP and mail headers."""
    stem = re.sub(r"[^\w ()-]+", " ", re.sub(r"(?i)\.pdf$", "", filename))
    return f"{stem[:MAX_FILENAME_STEM_LENGTH].strip() or 'Agreement'}.pdf"


def get_audit_subject(plan: Plan) -> AuditSubject:
    return AuditSubject(SubjectType.PLAN, plan.id, plan.name)


async def list_plans(session: AsyncSession) -> list[Plan]:
    return list(await session.scalars(select(Plan).order_by(func.lower(Plan.name))))


async def get_agreement(session: AsyncSession, plan_id: UUID) -> Agreement:
    plan = await session.get(Plan, plan_id, options=[undefer(Plan.agreement_pdf)])
    if plan is None or plan.agreement_filename is None or plan.agreement_pdf is None:
        raise NotFoundError(f"No plan with an agreement has id {plan_id}")
    return Agreement(plan.agreement_filename, plan.agreement_pdf)


async def save_plan(
    session: AsyncSession,
    actor: StaffUser,
    plan: Plan | None,
    name: str,
    agreement: Agreement | None,
) -> None:
    """Update `plan`, or create one when it is None. With no `agreement`, the stored PDF stays."""
    old_values = {"name": plan.name} if plan else {}
    new_values = {"name": name}
    plan = plan or Plan()
    async with require_unique(session, DuplicatePlanNameError(name)):
        plan.name = name
        if agreement:
            plan.agreement_filename = sanitize_filename(agreement.filename)
            plan.agreement_pdf = agreement.content
            new_values["uploaded_agreement"] = plan.agreement_filename
        session.add(plan)
    if new_values != old_values:
        action = "updated" if old_values else "created"
        record_audit_entry(
            session, actor, get_audit_subject(plan), action, old=old_values, new=new_values
        )


def remove_agreement(session: AsyncSession, actor: StaffUser, plan: Plan) -> None:
    old_values = {"agreement": plan.agreement_filename}
    plan.agreement_filename = None
    plan.agreement_pdf = None
    record_audit_entry(session, actor, get_audit_subject(plan), "agreement_removed", old=old_values)


async def delete_plan(session: AsyncSession, actor: StaffUser, plan: Plan) -> None:
    """The caller holds the row lock, which makes a concurrent assignment of `plan` wait."""
    if await session.scalar(select(exists().where(Member.plan_id == plan.id))):
        raise PlanInUseError(plan.name)
    record_audit_entry(session, actor, get_audit_subject(plan), "deleted")
    await session.delete(plan)
