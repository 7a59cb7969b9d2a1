"""Status changes form a stack: an undo reverts the latest one that is not yet reverted."""

from collections.abc import Sequence
from datetime import timedelta
from itertools import takewhile

from frontrack.auth.principal import Principal
from frontrack.core.clock import get_now
from frontrack.staff.permissions import Permission
from frontrack.tours.models import TourEventKind
from frontrack.tours.schemas import TourEventResponse, UndoableChange

UNDO_WINDOW = timedelta(minutes=5)


def find_latest_status_change(history: Sequence[TourEventResponse]) -> TourEventResponse | None:
    reverted_ids = {event.reverted_event_id for event in history}
    for event in history:
        if event.kind == TourEventKind.STATUS_CHANGED and event.id not in reverted_ids:
            return event
    return None


def has_colleague_outcome(history: Sequence[TourEventResponse], principal: Principal) -> bool:
    """True when another user changed the outcome after the tour got its current status."""
    later_events = takewhile(lambda event: event.new_values.status is None, history)
    return any(
        event.kind == TourEventKind.OUTCOME_CHANGED and event.author_id != principal.id
        for event in later_events
    )


def find_undoable_change(
    history: Sequence[TourEventResponse], principal: Principal
) -> UndoableChange | None:
    """Return the change that `principal` can undo now. `history` is newest first."""
    change = find_latest_status_change(history)
    if change is None or not principal.has_permission(Permission.TOURS_MANAGE):
        return None
    if principal.is_manager:
        return UndoableChange(event_id=change.id, expires_at=None)
    expires_at = change.occurred_at + UNDO_WINDOW
    if (
        change.author_id != principal.id
        or get_now() > expires_at
        or has_colleague_outcome(history, principal)
    ):
        return None
    return UndoableChange(event_id=change.id, expires_at=expires_at)
