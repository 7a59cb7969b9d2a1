"""Writes. Each change is decided under the tour's row lock, and applies whole or not at all."""

from datetime import date
from uuid import UUID, uuid4

from pydantic import RootModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.auth.principal import Principal
from frontrack.clubs.local_time import get_local_date, get_today
from frontrack.clubs.models import Club
from frontrack.core.clock import get_now
from frontrack.core.errors import ConflictError, ErrorCode, InvalidInputError
from frontrack.core.idempotency import claim_id
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.staff.models import StaffUser
from frontrack.tours.assignments import (
    is_awaiting_assignee,
    require_assignable,
    unassign_if_ineligible,
)
from frontrack.tours.history import add_event, append_note, apply_change, get_changed_values
from frontrack.tours.models import Tour, TourEventKind, TourOutcome, TourSource, TourStatus
from frontrack.tours.queries import create_not_found_error, get_detail, list_history
from frontrack.tours.rules import TourAction, get_allowed_actions, get_allowed_statuses
from frontrack.tours.schemas import CreateTourRequest, TourDetailResponse, UpdateTourRequest
from frontrack.tours.undo import find_undoable_change

INITIAL_ATTRIBUTES = (
    "prospect_name",
    "prospect_phone",
    "starts_at",
    "assigned_staff_id",
    "status",
    "source",
)


async def create_tour(
    session: AsyncSession, principal: Principal, club: Club, body: CreateTourRequest
) -> TourDetailResponse:
    tour_id = body.id or uuid4()
    if not await claim_id(session, tour_id, author_id=principal.id, parent_id=club.id, body=body):
        return await get_detail(session, principal, tour_id)

    await require_assignable(session, club.id, body.assigned_staff_id)
    tour = build_tour(tour_id, club, body)
    session.add(tour)
    await session.flush()
    initial_values = {name: getattr(tour, name) for name in INITIAL_ATTRIBUTES}
    add_event(session, tour, principal.user, TourEventKind.CREATED, new_values=initial_values)
    if body.note:
        append_note(session, tour, principal.user, body.note)
    return await publish_tour(session, principal, tour)


def build_tour(tour_id: UUID, club: Club, body: CreateTourRequest) -> Tour:
    if body.status == TourStatus.SCHEDULED and body.starts_at is None:
        raise InvalidInputError({"startsAt": "is required when status is scheduled"})
    is_walk_in = body.status == TourStatus.ARRIVED or body.starts_at is None
    starts_at = body.starts_at or get_now()
    if is_walk_in and get_local_date(club, starts_at) > get_today(club):
        raise InvalidInputError({"startsAt": "must not be after today when status is arrived"})
    return Tour(
        id=tour_id,
        club_id=club.id,
        prospect_name=body.prospect_name,
        prospect_phone=body.prospect_phone,
        starts_at=starts_at,
        assigned_staff_id=body.assigned_staff_id,
        status=TourStatus.ARRIVED if is_walk_in else TourStatus.SCHEDULED,
        source=body.source or (TourSource.WALK_IN if is_walk_in else None),
        is_walk_in=is_walk_in,
        arrived_at=starts_at if is_walk_in else None,
    )


async def update_tour(
    session: AsyncSession, principal: Principal, tour_id: UUID, body: UpdateTourRequest
) -> TourDetailResponse:
    tour = await lock_tour(session, principal, tour_id)
    club = principal.get_club(tour.club_id)
    was_awaiting_assignee = is_awaiting_assignee(tour)
    is_status_change = body.status not in (None, tour.status)
    # The client asks for a status that the tour reached after the client read it: a retry, or a
    # colleague was first. That succeeds, and must not replace the first request's outcome.
    is_duplicate = body.status == tour.status and body.expected_status not in (None, tour.status)

    if not is_duplicate:
        require_expected_state(tour, body)
        await apply_edits(session, tour, club, principal.user, body)
        if is_status_change:
            apply_status(session, tour, club, principal.user, body)
        else:
            apply_start_time(session, tour, club, principal.user, body)
            apply_outcome(session, tour, club, principal.user, body)
    if is_awaiting_assignee(tour) and not was_awaiting_assignee:
        await unassign_if_ineligible(session, tour, principal.user)
    if body.note and await is_new_note(session, principal, tour, body.note, body.note_id):
        append_note(session, tour, principal.user, body.note)

    detail = await publish_tour(session, principal, tour)
    if body.status and not is_status_change:
        detail.undoable_change = None
    return detail


async def undo_status_change(
    session: AsyncSession, principal: Principal, tour_id: UUID, event_id: UUID
) -> TourDetailResponse:
    tour = await lock_tour(session, principal, tour_id)
    was_awaiting_assignee = is_awaiting_assignee(tour)
    history = await list_history(session, tour.id)
    undoable_change = find_undoable_change(history, principal)
    if undoable_change is None or undoable_change.event_id != event_id:
        raise ConflictError(
            f"Event {event_id} is not a status change that this user can undo now",
            code=ErrorCode.UNDO_UNAVAILABLE,
        )

    old_values = next(event.old_values for event in history if event.id == event_id)
    values = old_values.model_dump(by_alias=False, exclude_unset=True)
    values |= {"outcome": None, "follow_up_date": None}
    kind = TourEventKind.STATUS_REVERTED
    apply_change(session, tour, principal.user, kind, values, reverted_event_id=event_id)
    if not was_awaiting_assignee:
        await unassign_if_ineligible(session, tour, principal.user)
    return await publish_tour(session, principal, tour)


async def lock_tour(session: AsyncSession, principal: Principal, tour_id: UUID) -> Tour:
    tour = await session.scalar(
        select(Tour)
        .where(Tour.id == tour_id, Tour.club_id.in_(principal.club_ids))
        .with_for_update()
    )
    if tour is None:
        raise create_not_found_error(tour_id)
    return tour


async def publish_tour(
    session: AsyncSession, principal: Principal, tour: Tour
) -> TourDetailResponse:
    await publish_club_change(session, Topic.TOURS, tour.club_id)
    return await get_detail(session, principal, tour.id)


async def is_new_note(
    session: AsyncSession, principal: Principal, tour: Tour, note: str, note_id: UUID | None
) -> bool:
    return note_id is None or await claim_id(
        session, note_id, author_id=principal.id, parent_id=tour.id, body=RootModel(note)
    )


def create_transition_error(message: str) -> ConflictError:
    return ConflictError(message, code=ErrorCode.INVALID_TOUR_TRANSITION)


def require_expected_state(tour: Tour, body: UpdateTourRequest) -> None:
    if body.expected_status not in (None, tour.status):
        raise create_transition_error(f"status is {tour.status}, not {body.expected_status}")
    if "expected_outcome" in body.model_fields_set and body.expected_outcome != tour.outcome:
        raise create_transition_error(f"outcome is {tour.outcome}, not {body.expected_outcome}")


def require_action(tour: Tour, club: Club, action: TourAction) -> None:
    if action not in get_allowed_actions(tour, club):
        raise create_transition_error(f"Action {action} is not allowed in status {tour.status}")


async def apply_edits(
    session: AsyncSession, tour: Tour, club: Club, author: StaffUser, body: UpdateTourRequest
) -> None:
    details = {
        **body.model_dump(
            by_alias=False, include={"prospect_name", "prospect_phone"}, exclude_none=True
        ),
        **body.model_dump(by_alias=False, include={"source"}, exclude_unset=True),
    }
    assignment = body.model_dump(by_alias=False, include={"assigned_staff_id"}, exclude_unset=True)
    if get_changed_values(tour, assignment):
        await require_assignable(session, club.id, body.assigned_staff_id)
    if get_changed_values(tour, details | assignment):
        require_action(tour, club, TourAction.EDIT)
    apply_change(session, tour, author, TourEventKind.EDITED, details)
    apply_change(session, tour, author, TourEventKind.ASSIGNED, assignment)


def apply_start_time(
    session: AsyncSession, tour: Tour, club: Club, author: StaffUser, body: UpdateTourRequest
) -> None:
    if body.starts_at not in (None, tour.starts_at):
        require_action(tour, club, TourAction.RESCHEDULE)
        values = {"starts_at": body.starts_at}
        apply_change(session, tour, author, TourEventKind.RESCHEDULED, values)


def apply_status(
    session: AsyncSession, tour: Tour, club: Club, author: StaffUser, body: UpdateTourRequest
) -> None:
    """Change the status. A start time or outcome sent with it is one event, and undone with it."""
    starts_at = body.starts_at or tour.starts_at
    if starts_at != tour.starts_at:
        require_action(tour, club, TourAction.RESCHEDULE)
    if body.status not in get_allowed_statuses(tour.status, starts_at, club):
        raise create_transition_error(
            f"status cannot change from {tour.status} to {body.status} "
            f"for a tour on {get_local_date(club, starts_at)}"
        )
    values: dict[str, object] = {"status": body.status, "starts_at": starts_at}
    if body.status == TourStatus.ARRIVED:
        values["arrived_at"] = get_now()
    if body.outcome or body.follow_up_date:
        if body.status != TourStatus.COMPLETED:
            raise InvalidInputError({"outcome": "requires status completed"})
        values |= validate_outcome(club, body.outcome, body.follow_up_date)
    apply_change(session, tour, author, TourEventKind.STATUS_CHANGED, values)


def apply_outcome(
    session: AsyncSession, tour: Tour, club: Club, author: StaffUser, body: UpdateTourRequest
) -> None:
    if body.outcome or body.follow_up_date:
        require_action(tour, club, TourAction.SET_OUTCOME)
        values = validate_outcome(club, body.outcome or tour.outcome, body.follow_up_date)
        apply_change(session, tour, author, TourEventKind.OUTCOME_CHANGED, values)


def validate_outcome(
    club: Club, outcome: TourOutcome | None, follow_up_date: date | None
) -> dict[str, object]:
    if (outcome == TourOutcome.UNDECIDED) != (follow_up_date is not None):
        raise InvalidInputError({"followUpDate": "must be given exactly when outcome is undecided"})
    if follow_up_date and follow_up_date < get_today(club):
        raise InvalidInputError({"followUpDate": "must not be before today at the club"})
    return {"outcome": outcome, "follow_up_date": follow_up_date}
