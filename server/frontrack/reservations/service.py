from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.database import acquire_advisory_lock
from frontrack.core.errors import ConflictError
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.members.models import Member, MemberStatus
from frontrack.members.service import create_member_not_found_error


class MemberCancelledError(ConflictError):
    def __init__(self, member: Member) -> None:
        super().__init__(f"Member {member.id} has status cancelled")
        self.member = member


async def lock_calendar(session: AsyncSession, club_id: UUID) -> None:
    """Serialize the club's overlap checks and the writes after them, until the commit."""
    await acquire_advisory_lock(session, f"calendar:{club_id}")


async def lock_bookable_member(session: AsyncSession, member_id: UUID) -> Member:
    """Return a member of any club, with a share lock that makes a cancellation wait."""
    member = await session.get(
        Member, member_id, with_for_update={"read": True}, populate_existing=True
    )
    if member is None:
        raise create_member_not_found_error(member_id)
    if member.status is MemberStatus.CANCELLED:
        raise MemberCancelledError(member)
    return member


async def publish_reservation_change(
    session: AsyncSession, topic: Topic, club_id: UUID, member: Member
) -> None:
    """Refresh the club's list and the member's profile."""
    await publish_club_change(session, topic, club_id)
    await publish_club_change(session, Topic.MEMBERS, member.home_club_id)
