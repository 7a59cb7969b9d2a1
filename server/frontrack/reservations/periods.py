from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import InstrumentedAttribute

from frontrack.clubs.local_time import convert_to_instant, convert_to_local
from frontrack.clubs.models import Club

MIN_DURATION_MINUTES = 5
MAX_DURATION_MINUTES = 12 * 60


@dataclass(frozen=True, order=True)
class Period:
    starts_at: datetime
    ends_at: datetime

    def match_overlap(
        self, starts_at: InstrumentedAttribute[datetime], ends_at: InstrumentedAttribute[datetime]
    ) -> ColumnElement[bool]:
        """Match rows that overlap this period. The lower bound limits the index scan."""
        return and_(
            starts_at > self.starts_at - timedelta(minutes=MAX_DURATION_MINUTES),
            starts_at < self.ends_at,
            ends_at > self.starts_at,
        )


@dataclass(frozen=True)
class LocalPeriod:
    """A start on a club's wall clock, and a duration in elapsed time."""

    start_date: date
    start_time: time
    duration: timedelta

    def resolve(self, club: Club) -> Period:
        """A start in a DST gap moves forward by the gap; an ambiguous one is the earlier."""
        starts_at = convert_to_instant(club, self.start_date, self.start_time)
        return Period(starts_at, starts_at + self.duration)

    def is_in_dst_gap(self, club: Club) -> bool:
        return convert_to_local(club, self.resolve(club).starts_at).time() != self.start_time
