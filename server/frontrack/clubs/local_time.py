"""Conversions between instants and a club's calendar."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from frontrack.clubs.models import Club
from frontrack.core.clock import get_now


def convert_to_local(club: Club, instant: datetime) -> datetime:
    return instant.astimezone(ZoneInfo(club.timezone))


def get_local_date(club: Club, instant: datetime) -> date:
    return convert_to_local(club, instant).date()


def get_today(club: Club) -> date:
    return get_local_date(club, get_now())


def convert_to_instant(club: Club, local_date: date, local_time: time = time.min) -> datetime:
    return datetime.combine(local_date, local_time, ZoneInfo(club.timezone)).astimezone(UTC)


def get_day_range(club: Club, local_date: date) -> tuple[datetime, datetime]:
    """Return the inclusive start and exclusive end of `local_date`, which may span 23 or 25 h."""
    next_date = local_date + timedelta(days=1)
    return convert_to_instant(club, local_date), convert_to_instant(club, next_date)
