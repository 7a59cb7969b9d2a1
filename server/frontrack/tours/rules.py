"""What can be done with a tour in its current state. The API both enforces and returns this."""

from datetime import datetime
from enum import StrEnum

from frontrack.clubs.local_time import get_local_date, get_today
from frontrack.clubs.models import Club
from frontrack.tours.models import Tour, TourOutcome, TourStatus


class TourAction(StrEnum):
    ADD_NOTE = "add_note"
    # Change the prospect's name and phone number, the source and the assignee.
    EDIT = "edit"
    RESCHEDULE = "reschedule"
    # Move another date's tour to now and mark it arrived, in one request.
    ARRIVE_NOW = "arrive_now"
    SET_OUTCOME = "set_outcome"
    BOOK_AGAIN = "book_again"


def get_days_until(starts_at: datetime, club: Club) -> int:
    """Return 0 on the tour's date at the club, and a negative number after it."""
    return (get_local_date(club, starts_at) - get_today(club)).days


def get_allowed_statuses(status: TourStatus, starts_at: datetime, club: Club) -> list[TourStatus]:
    """The transition table."""
    match status:
        case TourStatus.SCHEDULED if get_days_until(starts_at, club) > 0:
            return [TourStatus.CANCELLED]
        case TourStatus.SCHEDULED:
            return [
                TourStatus.ARRIVED,
                TourStatus.COMPLETED,
                TourStatus.NO_SHOW,
                TourStatus.CANCELLED,
            ]
        case TourStatus.ARRIVED:
            return [TourStatus.COMPLETED, TourStatus.CANCELLED]
        case TourStatus.NO_SHOW if get_days_until(starts_at, club) == 0:
            return [TourStatus.ARRIVED]
        case _:
            return []


def get_allowed_actions(tour: Tour, club: Club) -> list[TourAction]:
    actions = [TourAction.ADD_NOTE]
    match tour.status:
        case TourStatus.SCHEDULED:
            actions += [TourAction.EDIT, TourAction.RESCHEDULE]
            if get_days_until(tour.starts_at, club) != 0:
                actions.append(TourAction.ARRIVE_NOW)
        case TourStatus.ARRIVED:
            actions.append(TourAction.EDIT)
        case TourStatus.COMPLETED:
            actions.append(TourAction.SET_OUTCOME)
            # A follow-up needs a phone number and an assignee, which a walk-in may still lack.
            if tour.outcome in (None, TourOutcome.UNDECIDED):
                actions.append(TourAction.EDIT)
        case TourStatus.NO_SHOW | TourStatus.CANCELLED:
            actions.append(TourAction.BOOK_AGAIN)
    return actions
