"""An admin's changes to clubs."""

from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.service import AuditSubject, SubjectType, record_audit_entry
from frontrack.clubs.details import ClubDetails
from frontrack.clubs.models import Club
from frontrack.clubs.service import get_club
from frontrack.core.notifications import publish_account_change
from frontrack.staff.models import ClubAssignment, StaffUser
from frontrack.staff_administration.errors import ClubNameTakenError
from frontrack.staff_administration.locks import lock_administration


async def count_active_staff_by_club(session: AsyncSession) -> dict[UUID, int]:
    result = await session.execute(
        select(ClubAssignment.club_id, func.count())
        .join(StaffUser)
        .where(StaffUser.approved, StaffUser.active)
        .group_by(ClubAssignment.club_id)
    )
    return {row[0]: row[1] for row in result}


async def claim_club_name(session: AsyncSession, name: str, club_id: UUID | None = None) -> None:
    """Raise ClubNameTakenError when a club other than `club_id` has `name`, in any case."""
    await lock_administration(session)
    is_taken = exists().where(func.lower(Club.name) == func.lower(name), Club.id != club_id)
    if await session.scalar(select(is_taken)):
        raise ClubNameTakenError(name)


async def create_club(session: AsyncSession, admin: StaffUser, details: ClubDetails) -> Club:
    await claim_club_name(session, details.name)
    club = Club(**details.model_dump())
    session.add(club)
    await session.flush()
    subject = AuditSubject(SubjectType.CLUB, club.id, club.name)
    record_audit_entry(session, admin, subject, "created", new=details.model_dump())
    return club


async def update_club(
    session: AsyncSession, admin: StaffUser, club_id: UUID, details: ClubDetails
) -> Club:
    await claim_club_name(session, details.name, club_id)
    club = await get_club(session, club_id)
    new_values = details.model_dump()
    old_values = {name: getattr(club, name) for name in new_values}
    if new_values == old_values:
        return club
    for name, value in new_values.items():
        setattr(club, name, value)
    subject = AuditSubject(SubjectType.CLUB, club.id, club.name)
    record_audit_entry(session, admin, subject, "updated", old=old_values, new=new_values)
    # /me holds the club's values, so each assigned user's app must reload it.
    for staff_id in await session.scalars(
        select(ClubAssignment.staff_id).where(ClubAssignment.club_id == club_id)
    ):
        await publish_account_change(session, staff_id)
    return club
