from datetime import datetime, timedelta

from frontrack.clubs.local_time import get_local_date, get_today
from frontrack.clubs.models import Club
from frontrack.core.clock import get_now
from frontrack.core.errors import ConflictError

# Lets a member check in before midnight for a start shortly after it.
EARLY_CHECK_IN_WINDOW = timedelta(hours=1)


def is_check_in_open(club: Club, starts_at: datetime) -> bool:
    return get_local_date(club, starts_at - EARLY_CHECK_IN_WINDOW) <= get_today(club)


def get_check_in_time(club: Club, starts_at: datetime, ends_at: datetime) -> datetime:
    """Return the time to record: now, or `starts_at` for a check-in entered after `ends_at`."""
    if not is_check_in_open(club, starts_at):
        raise ConflictError(f"Check-in is not open yet for startsAt {starts_at.isoformat()}")
    now = get_now()
    return now if now < ends_at else starts_at
