"""Show and join rates over the last days, today included, by the tour's date at its club."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Row, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.clubs.local_time import (
    get_today,
    match_local_dates,
)
from frontrack.clubs.models import Club
from frontrack.staff.models import StaffUser
from frontrack.tours.models import Tour, TourOutcome, TourStatus
from frontrack.tours.schemas import (
    ClubTourTotals,
    ResultsPeriod,
    StaffTourTotals,
    TourRate,
    TourResultsResponse,
    TourTotals,
)

HAS_SHOWN_UP = Tour.status.in_([TourStatus.ARRIVED, TourStatus.COMPLETED])
COUNT_COLUMNS = (
    func.count().filter(HAS_SHOWN_UP, ~Tour.is_walk_in).label("shown"),
    func.count().filter(HAS_SHOWN_UP, Tour.is_walk_in).label("walk_in"),
    func.count().filter(Tour.status == TourStatus.NO_SHOW).label("no_show"),
    func.count().filter(Tour.status == TourStatus.COMPLETED).label("completed"),
    func.count().filter(Tour.status == TourStatus.CANCELLED).label("cancelled"),
    func.count().filter(Tour.status == TourStatus.SCHEDULED).label("scheduled"),
    func.count().filter(Tour.outcome == TourOutcome.JOINED).label("joined"),
)


def get_date_range(club: Club, period: ResultsPeriod) -> tuple[date, date]:
    today = get_today(club)
    return today - timedelta(days=period - 1), today


def match_period(club: Club, period: ResultsPeriod) -> ColumnElement[bool]:
    start_date, _ = get_date_range(club, period)
    return and_(
        Tour.club_id == club.id, match_local_dates(Tour.starts_at, club, start_date, period)
    )


def sum_totals(rows: Sequence[Row[*tuple[Any, ...]]]) -> TourTotals:
    """Add up rows that have the COUNT_COLUMNS."""
    sums = {column.name: sum(getattr(row, column.name) for row in rows) for column in COUNT_COLUMNS}
    return TourTotals(
        show_rate=TourRate(numerator=sums["shown"], denominator=sums["shown"] + sums["no_show"]),
        join_rate=TourRate(numerator=sums["joined"], denominator=sums["completed"]),
        walk_in_count=sums["walk_in"],
        cancelled_count=sums["cancelled"],
        scheduled_count=sums["scheduled"],
    )


async def get_club_results(
    session: AsyncSession, club: Club, period: ResultsPeriod
) -> TourResultsResponse:
    result = await session.execute(
        select(StaffUser.id, StaffUser.name, *COUNT_COLUMNS)
        .select_from(Tour)
        .outerjoin(StaffUser)
        .where(match_period(club, period))
        .group_by(StaffUser.id)
        .order_by(StaffUser.id.is_(None), func.count().desc(), StaffUser.name)
    )
    rows = result.all()
    start_date, end_date = get_date_range(club, period)
    return TourResultsResponse(
        start_date=start_date,
        end_date=end_date,
        totals=sum_totals(rows),
        by_staff=[
            StaffTourTotals(staff_id=row.id, staff_name=row.name, **dict(sum_totals([row])))
            for row in rows
        ],
    )


async def compare_clubs(
    session: AsyncSession, clubs: Sequence[Club], period: ResultsPeriod
) -> list[ClubTourTotals]:
    if not clubs:
        return []
    result = await session.execute(
        select(Tour.club_id, *COUNT_COLUMNS)
        .where(or_(*(match_period(club, period) for club in clubs)))
        .group_by(Tour.club_id)
    )
    rows_by_club = {row.club_id: [row] for row in result}
    return [
        ClubTourTotals(
            club_id=club.id, club_name=club.name, **dict(sum_totals(rows_by_club.get(club.id, [])))
        )
        for club in clubs
    ]
