"""What the schedule and bookings pages share: the club and date choice, and the period fields."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AfterValidator, BaseModel, Field
from pydantic_core import PydanticCustomError
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.clubs.local_time import convert_to_local, get_today
from frontrack.clubs.models import Club
from frontrack.clubs.service import get_club, list_clubs
from frontrack.console.filters import format_date, format_time
from frontrack.console.forms import Form
from frontrack.core.dependencies import DatabaseSession
from frontrack.core.schemas import Date, DateFilter, Text
from frontrack.members.models import Member
from frontrack.members.search import search_members
from frontrack.reservations.periods import MAX_DURATION_MINUTES, MIN_DURATION_MINUTES, LocalPeriod
from frontrack.reservations.service import MemberCancelledError

# Names in use this long before and after today are offered as suggestions.
SUGGESTION_RANGE = timedelta(days=14)
MEMBER_CHOICE_LIMIT = 8

MemberQuery = Annotated[Text, Query(max_length=100)]


@dataclass(frozen=True)
class CalendarView:
    club: Club
    selected_date: date
    today: date


@dataclass(frozen=True)
class MemberChoices:
    query: str
    members: list[Member]
    has_more: bool
    club_names: dict[UUID, str]


async def resolve_calendar_view(
    session: DatabaseSession,
    club_id: UUID | None = None,
    date: DateFilter = None,
) -> CalendarView | None:
    """Default to today at the first club that has members. None when no club exists."""
    has_members = exists().where(Member.home_club_id == Club.id)
    default_query = select(Club).order_by(has_members.desc(), Club.name).limit(1)
    club = await get_club(session, club_id) if club_id else await session.scalar(default_query)
    if club is None:
        return None
    today = get_today(club)
    return CalendarView(club, date or today, today)


async def resolve_path_club(session: DatabaseSession, club_id: UUID) -> Club:
    return await get_club(session, club_id)


SelectedView = Annotated[CalendarView | None, Depends(resolve_calendar_view)]
PathClub = Annotated[Club, Depends(resolve_path_club)]


def require_wall_clock_time(value: time) -> time:
    if value != time(value.hour, value.minute):
        raise PydanticCustomError("form", "Enter hours and minutes.")
    return value


class PeriodForm(BaseModel):
    start_date: Date
    start_time: Annotated[time, AfterValidator(require_wall_clock_time)]
    duration_minutes: int = Field(ge=MIN_DURATION_MINUTES, le=MAX_DURATION_MINUTES)

    @property
    def period(self) -> LocalPeriod:
        duration = timedelta(minutes=self.duration_minutes)
        return LocalPeriod(self.start_date, self.start_time, duration)


def validate_start(form: Form, club: Club, period: LocalPeriod) -> bool:
    """Return False, with an error in `form`, when the start is in a DST gap at the club."""
    if period.is_in_dst_gap(club):
        form.errors["start_time"] = (
            f"The clocks go forward on {format_date(period.start_date)}, so there is no "
            f"{format_time(period.start_time)} at {club.name}. Choose another time."
        )
    return not form.errors


def format_period(club: Club, starts_at: datetime, ends_at: datetime) -> str:
    start, end = convert_to_local(club, starts_at), convert_to_local(club, ends_at)
    return f"{start:%a}, {format_date(start)}, {format_time(start)} to {format_time(end)}"


def describe_cancelled_member(error: MemberCancelledError) -> str:
    return f"{error.member.full_name}’s membership is cancelled, so they can’t be booked."


async def search_member_choices(session: AsyncSession, query: str) -> MemberChoices:
    """Search every club, because a visitor can be booked too. An empty `query` finds nobody."""
    if not query:
        return MemberChoices(query, [], False, {})
    club_names = {club.id: club.name for club in await list_clubs(session)}
    members = (await search_members(session, list(club_names), query)).members
    has_more = len(members) > MEMBER_CHOICE_LIMIT
    return MemberChoices(query, members[:MEMBER_CHOICE_LIMIT], has_more, club_names)
