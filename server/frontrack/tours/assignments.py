from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.clock import get_now
from frontrack.core.errors import InvalidInputError
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.staff.models import ClubAssignment, StaffUser
from frontrack.staff.permissions import Permission
from frontrack.tours.history import apply_change
from frontrack.tours.models import IS_OPEN, Tour, TourEventKind, TourStatus


def select_assignees(club_id: UUID) -> Select[UUID, str]:
    """Select the id and name of each user to whom a tour at `club_id` can be assigned."""
    return (
        select(StaffUser.id, StaffUser.name)
        .join(ClubAssignment)
        .where(
            ClubAssignment.club_id == club_id,
            StaffUser.approved,
            StaffUser.active,
            StaffUser.permissions.contains([Permission.TOURS_VIEW]),
        )
    )


async def is_assignable(session: AsyncSession, club_id: UUID, staff_id: UUID) -> bool:
    # The share lock orders this transaction against a concurrent deactivation or club removal.
    query = select_assignees(club_id).where(StaffUser.id == staff_id).with_for_update(read=True)
    return await session.scalar(query) is not None


async def require_assignable(session: AsyncSession, club_id: UUID, staff_id: UUID | None) -> None:
    if staff_id is not None and not await is_assignable(session, club_id, staff_id):
        raise InvalidInputError(
            {"assignedStaffId": "is not an approved, active user of this club with tours.view"}
        )


def is_awaiting_assignee(tour: Tour) -> bool:
    """True for a future tour or an open follow-up: the rows that `unassign_staff_member` locks."""
    is_future_tour = tour.status == TourStatus.SCHEDULED and tour.starts_at >= get_now()
    return is_future_tour or tour.follow_up_date is not None


async def unassign_if_ineligible(session: AsyncSession, tour: Tour, actor: StaffUser) -> None:
    """Unassign the locked `tour` when its assignee has lost access since the assignment.

    Skip this call when `is_awaiting_assignee` was true as the row was locked. A deactivation locks
    the user and then such a tour, so locking the user here could deadlock.
    """
    staff_id = tour.assigned_staff_id
    if staff_id and not await is_assignable(session, tour.club_id, staff_id):
        apply_change(session, tour, actor, TourEventKind.ASSIGNED, {"assigned_staff_id": None})


async def unassign_staff_member(
    session: AsyncSession, staff_id: UUID, club_ids: Collection[UUID], actor: StaffUser
) -> None:
    """Unassign `staff_id` from their future tours and open follow-ups at `club_ids`."""
    is_future_tour = and_(IS_OPEN, Tour.status == TourStatus.SCHEDULED, Tour.starts_at >= get_now())
    result = await session.scalars(
        select(Tour)
        .where(
            Tour.club_id.in_(club_ids),
            Tour.assigned_staff_id == staff_id,
            or_(is_future_tour, Tour.follow_up_date.is_not(None)),
        )
        .order_by(Tour.id)
        .with_for_update()
    )
    tours = result.all()
    for tour in tours:
        apply_change(session, tour, actor, TourEventKind.ASSIGNED, {"assigned_staff_id": None})
    for club_id in {tour.club_id for tour in tours}:
        await publish_club_change(session, Topic.TOURS, club_id)
