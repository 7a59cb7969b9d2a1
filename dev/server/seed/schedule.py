import random
from collections.abc import Sequence
from dataclasses import asdict, dataclass, field
from datetime import date, datetime, timedelta
from itertools import cycle, islice
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.accounts import SeedAccounts
from dev.server.seed.identifiers import create_seed_id
from dev.server.seed.members import MEMBERS_PER_CLUB, NAMED_MEMBERS
from dev.server.seed.timetables import BOOKING_TEMPLATES, ITEM_TEMPLATES, ItemTemplate
from frontrack.bookings.models import Booking, BookingStatus
from frontrack.clubs.local_time import get_today
from frontrack.clubs.models import Club
from frontrack.core.clock import get_now
from frontrack.members.models import Member, MemberStatus
from frontrack.reservations.periods import LocalPeriod, Period
from frontrack.schedule.models import Attendee, ScheduleItem, ScheduleKind

DAY_OFFSETS = range(-7, 15)
ATTENDANCE_RATE = 0.85
CANCELLATION_RATE = 0.12
# The named member of each club who is past due.
FEATURED_MEMBER_INDEXES = {"Riverside": 0, "Northgate": 2}


@dataclass
class SeedRows:
    items: list[dict[str, object]] = field(default_factory=list)
    attendees: list[dict[str, object]] = field(default_factory=list)
    bookings: list[dict[str, object]] = field(default_factory=list)


@dataclass(frozen=True)
class ClubMembers:
    named: list[Member]
    others: list[Member]
    featured: Member
    visitor: Member


class DayGenerator:
    """Generates the rows of one date at one club."""

    def __init__(self, club_name: str, club: Club, members: ClubMembers, day_offset: int) -> None:
        self.club_name = club_name
        self.club = club
        self.members = members
        self.day_offset = day_offset
        self.date = get_today(club) + timedelta(days=day_offset)
        self.random = random.Random(f"{club_name}/{self.date}")
        self.next_members = cycle(self.random.sample(members.others, len(members.others)))

    def choose_attendees(self, template: ItemTemplate, period: Period) -> list[Member]:
        if template.is_featured:
            has_started = period.starts_at <= get_now()
            attendees = [
                member
                for member in [*self.members.named, self.members.visitor]
                if has_started or member.status is not MemberStatus.CANCELLED
            ]
            return [*attendees, *islice(self.next_members, template.capacity - len(attendees))]
        # Later dates have had less time to fill.
        fill_rate = self.random.uniform(0.45, 1.05) * 0.9 ** max(self.day_offset, 0)
        booked_count = min(round(template.capacity * fill_rate), template.capacity)
        return list(islice(self.next_members, max(booked_count, 1)))

    def choose_check_in_time(self, member: Member, period: Period) -> datetime | None:
        """Frozen and cancelled members never arrive, and the featured one has not yet today."""
        checked_in_at = period.starts_at - timedelta(minutes=self.random.randint(2, 20))
        has_arrived = (
            checked_in_at < get_now()
            and self.random.random() < ATTENDANCE_RATE
            and member.status in (MemberStatus.ACTIVE, MemberStatus.PAST_DUE)
            and not (self.day_offset == 0 and member is self.members.featured)
        )
        return checked_in_at if has_arrived else None

    def add_items(self, rows: SeedRows) -> None:
        weekday = self.date.weekday()
        for template in ITEM_TEMPLATES[self.club_name]:
            if weekday not in template.weekdays:
                continue
            item_id = create_seed_id("schedule-item", self.club_name, template.title, self.date)
            duration = timedelta(minutes=template.minutes)
            period = LocalPeriod(self.date, template.start_time, duration).resolve(self.club)
            is_class = template.capacity > 1
            series_id = create_seed_id("series", self.club_name, template.title, weekday)
            rows.items.append(
                {
                    "id": item_id,
                    "club_id": self.club.id,
                    "series_id": series_id if is_class else None,
                    "kind": ScheduleKind.CLASS if is_class else ScheduleKind.APPOINTMENT,
                    "title": template.title,
                    "trainer_name": template.trainer_name,
                    "room": template.room,
                    "capacity": template.capacity,
                    **asdict(period),
                }
            )
            rows.attendees += [
                {
                    "schedule_item_id": item_id,
                    "member_id": member.id,
                    "checked_in_at": self.choose_check_in_time(member, period),
                }
                for member in self.choose_attendees(template, period)
            ]

    def add_bookings(self, rows: SeedRows) -> None:
        for index, template in enumerate(BOOKING_TEMPLATES[self.club_name]):
            duration = timedelta(minutes=template.minutes)
            period = LocalPeriod(self.date, template.start_time, duration).resolve(self.club)
            is_featured = template.is_featured and self.day_offset % 7 == 0
            member = self.members.featured if is_featured else next(self.next_members)
            checked_in_at = self.choose_check_in_time(member, period)
            status = BookingStatus.CHECKED_IN if checked_in_at else BookingStatus.BOOKED
            if not is_featured and self.random.random() < CANCELLATION_RATE:
                status, checked_in_at = BookingStatus.CANCELLED, None
            rows.bookings.append(
                {
                    "id": create_booking_id(self.club_name, self.date, index),
                    "club_id": self.club.id,
                    "category": template.category,
                    "resource_name": template.resource_name,
                    "member_id": member.id,
                    "status": status,
                    "checked_in_at": checked_in_at,
                    **asdict(period),
                }
            )


def create_booking_id(club_name: str, local_date: date, index: int) -> UUID:
    return create_seed_id("booking", club_name, local_date, index)


async def list_seeded_members(session: AsyncSession, club_name: str) -> Sequence[Member]:
    member_ids = [create_seed_id("member", club_name, index) for index in range(MEMBERS_PER_CLUB)]
    members = await session.scalars(select(Member).where(Member.id.in_(member_ids)))
    return sorted(members, key=lambda member: member_ids.index(member.id))


async def seed_schedule(session: AsyncSession, accounts: SeedAccounts) -> None:
    members = {name: await list_seeded_members(session, name) for name in ITEM_TEMPLATES}
    # Bookings are never deleted, so a date's first booking marks that date as seeded.
    booking_ids = set(await session.scalars(select(Booking.id)))
    rows = SeedRows()
    for club_name, other_club_name in zip(members, reversed(members), strict=True):
        named_count = len(NAMED_MEMBERS[club_name])
        club_members = ClubMembers(
            named=list(members[club_name][:named_count]),
            others=[
                member
                for member in members[club_name][named_count:]
                if member.status in (MemberStatus.ACTIVE, MemberStatus.PAST_DUE)
            ],
            featured=members[club_name][FEATURED_MEMBER_INDEXES[club_name]],
            visitor=members[other_club_name][1],
        )
        for day_offset in DAY_OFFSETS:
            day = DayGenerator(club_name, accounts.clubs[club_name], club_members, day_offset)
            if create_booking_id(club_name, day.date, 0) not in booking_ids:
                day.add_items(rows)
                day.add_bookings(rows)

    if rows.items:
        # Without render_nulls, rows that differ in their NULL columns go in separate batches.
        for model, values in (
            (ScheduleItem, rows.items),
            (Attendee, rows.attendees),
            (Booking, rows.bookings),
        ):
            statement = insert(model).on_conflict_do_nothing().execution_options(render_nulls=True)
            await session.execute(statement, values)
