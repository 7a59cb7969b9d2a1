"""Conversions between instants and a club's calendar."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlalchemy.orm import InstrumentedAttribute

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


def match_local_dates(
    column: InstrumentedAttribute[datetime], club: Club, first_date: date, day_count: int = 1
) -> ColumnElement[bool]:
    """Match the instants of `day_count` dates at the club, each of which may span 23 or 25 h."""
    end = convert_to_instant(club, first_date + timedelta(days=day_count))
    return (column >= convert_to_instant(club, first_date)) & (column < end)
