"""Tours from 90 days ago to next week, each with the history that led to its state."""

from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any

from pydantic_core import to_jsonable_python
from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.accounts import SeedAccounts
from dev.server.seed.identifiers import create_seed_id
from dev.server.seed.names import FIRST_NAMES, LAST_NAMES
from frontrack.clubs.local_time import convert_to_instant, get_today
from frontrack.clubs.models import Club
from frontrack.core.clock import get_now
from frontrack.staff.models import StaffUser
from frontrack.tours.models import (
    Tour,
    TourEvent,
    TourEventKind,
    TourOutcome,
    TourSource,
    TourStatus,
)

DAY_OFFSETS = range(-89, 8)
START_TIMES = [time(hour, minute) for hour in range(8, 20) for minute in (0, 30)]
QUARTER_HOUR = timedelta(minutes=15)
BOOKING_SOURCES = (TourSource.WEBSITE, TourSource.PHONE, TourSource.REFERRAL, TourSource.OTHER)
NOTES = (
    "Training for a half marathon. Wants to see the pool and ask about early hours.",
    "Moving to the area next month. Asked about the family plan.",
    "Coming back from a knee injury. Interested in personal training.",
    "Works nearby and would come at lunchtime.",
)
FOLLOW_UP_NOTES = (
    "Comparing us with a gym near work. Call after 5 PM.",
    "Liked the classes. Wants to talk it over at home first.",
    "Asked whether the joining fee can be waived.",
)


@dataclass(frozen=True)
class ClubTemplate:
    area_code: int
    logins: tuple[str, ...]
    # Today's prospects: joined, no-show, arrived, and three who are still scheduled.
    todays_names: tuple[str, ...]
    # Prospects whose follow-up is overdue, due today and due today.
    follow_up_names: tuple[str, ...]
    unresolved_name: str


CLUB_TEMPLATES = {
    "Riverside": ClubTemplate(
        737,
        ("staff", "manager", "multi-club-staff"),
        ("Tom Okafor", "Hana Sato", "Ben Carter", "Priya Raman", "Chloe Dubois", "Diego Ferreira"),
        ("Nina Volkov", "Gabe Sullivan", "Leila Karimi"),
        "Owen Pritchard",
    ),
    "Northgate": ClubTemplate(
        720,
        ("multi-club-staff", "operator"),
        ("Ruth Abara", "Cole Winters", "Anya Sorokin", "Miles Tanaka", "Erin Doyle", "Sami Aziz"),
        ("Wes Holloway", "Tara Lindqvist", "Ravi Menon"),
        "June Calloway",
    ),
}


@dataclass
class DayBuilder:
    """Builds the rows of one club's date. The same date always gives the same prospects."""

    club: Club
    template: ClubTemplate
    team: list[StaffUser]
    local_date: date
    random: Random
    tours: list[dict[str, Any]] = field(default_factory=list)
    events: list[dict[str, Any]] = field(default_factory=list)

    def get_instant(self, local_time: time) -> datetime:
        return convert_to_instant(self.club, self.local_date, local_time)

    def record_change(self, kind: TourEventKind, occurred_at: datetime, **values: object) -> None:
        """Apply `values` to the tour that was added last."""
        tour = self.tours[-1]
        has_old_values = kind not in (TourEventKind.CREATED, TourEventKind.NOTE_ADDED)
        old_values = {name: tour.get(name) for name in values if has_old_values}
        self.events.append(
            {
                "tour_id": tour["id"],
                "kind": kind,
                "author_id": tour.get("assigned_staff_id") or self.team[0].id,
                "occurred_at": occurred_at,
                "old_values": to_jsonable_python(old_values),
                "new_values": to_jsonable_python(values),
            }
        )
        tour.update(values)

    def add_tour(
        self,
        starts_at: datetime,
        assignee: StaffUser | None,
        name: str | None = None,
        *,
        is_walk_in: bool = False,
    ) -> None:
        random = self.random
        tour_id = create_seed_id("tour", self.club.id, self.local_date, len(self.tours))
        self.tours.append(
            {"id": tour_id, "club_id": self.club.id, "is_walk_in": is_walk_in}
            | dict.fromkeys(("outcome", "follow_up_date", "note"))
            | {"arrived_at": starts_at if is_walk_in else None}
        )
        booking_date = min(self.local_date, get_today(self.club)) - timedelta(random.randint(1, 4))
        booked_at = convert_to_instant(self.club, booking_date, random.choice(START_TIMES))
        created_at = starts_at if is_walk_in else booked_at
        self.record_change(
            TourEventKind.CREATED,
            created_at,
            prospect_name=name or f"{random.choice(FIRST_NAMES)} {random.choice(LAST_NAMES)}",
            prospect_phone=f"({self.template.area_code}) 555-{random.randrange(10_000):04}",
            starts_at=starts_at,
            assigned_staff_id=assignee.id if assignee else None,
            status=TourStatus.ARRIVED if is_walk_in else TourStatus.SCHEDULED,
            source=TourSource.WALK_IN if is_walk_in else random.choice(BOOKING_SOURCES),
        )
        if random.random() < 0.3:
            self.record_change(TourEventKind.NOTE_ADDED, created_at, note=random.choice(NOTES))

    def change_status(self, status: TourStatus, minutes: int, **values: object) -> None:
        """Change the last tour's status `minutes` after its start."""
        occurred_at = self.tours[-1]["starts_at"] + timedelta(minutes=minutes)
        if status is TourStatus.ARRIVED:
            values["arrived_at"] = occurred_at
        self.record_change(TourEventKind.STATUS_CHANGED, occurred_at, status=status, **values)

    def complete_tour(self, outcome: TourOutcome, follow_up_date: date | None = None) -> None:
        if self.tours[-1]["status"] is TourStatus.SCHEDULED:
            self.change_status(TourStatus.ARRIVED, self.random.randint(-5, 8))
        self.change_status(TourStatus.COMPLETED, 28, outcome=outcome, follow_up_date=follow_up_date)

    def add_past_tours(self) -> None:
        random = self.random
        for start_time in random.sample(START_TIMES, random.randint(2, 5)):
            is_walk_in = random.random() < 0.15
            self.add_tour(
                self.get_instant(start_time), random.choice(self.team), is_walk_in=is_walk_in
            )
            draw = random.random()
            if not is_walk_in and draw < 0.2:
                self.change_status(TourStatus.NO_SHOW, 20)
            elif not is_walk_in and draw < 0.27:
                self.change_status(TourStatus.CANCELLED, -90)
            else:
                self.complete_tour(random.choice((TourOutcome.JOINED, TourOutcome.DECLINED)))

    def add_follow_up(self, index: int, follow_up_date: date) -> None:
        starts_at = self.get_instant(time(17, 15))
        name = self.template.follow_up_names[index]
        self.add_tour(starts_at, self.team[index % len(self.team)], name)
        self.complete_tour(TourOutcome.UNDECIDED, follow_up_date)
        noted_at = starts_at + 2 * QUARTER_HOUR
        self.record_change(TourEventKind.NOTE_ADDED, noted_at, note=FOLLOW_UP_NOTES[index])

    def add_todays_tours(self) -> None:
        joined, no_show, arrived, *scheduled = self.template.todays_names
        first, second = self.team[:2]
        midnight = self.get_instant(time.min)
        last_quarter = midnight + (get_now() - midnight) // QUARTER_HOUR * QUARTER_HOUR
        opening = self.get_instant(START_TIMES[0])

        self.add_tour(opening, first, joined)
        if last_quarter >= opening + 2 * QUARTER_HOUR:
            self.complete_tour(TourOutcome.JOINED)
        self.add_tour(opening + 2 * QUARTER_HOUR, first, no_show)
        if last_quarter >= opening + 4 * QUARTER_HOUR:
            self.change_status(TourStatus.NO_SHOW, 20)

        arrival = max(last_quarter - QUARTER_HOUR, opening + 4 * QUARTER_HOUR)
        arrival = min(arrival, self.get_instant(time(22, 45)))
        self.add_tour(arrival, second, arrived)
        if arrival < last_quarter:
            self.change_status(TourStatus.ARRIVED, 6)
            self.record_change(TourEventKind.NOTE_ADDED, arrival + QUARTER_HOUR, note=NOTES[0])

        # The gaps shrink in the evening, so that all three still start today.
        next_start = arrival + 2 * QUARTER_HOUR
        quarters_left = (self.get_instant(time(23, 45)) - next_start) // QUARTER_HOUR
        gap = min(5, quarters_left // 2) * QUARTER_HOUR
        for index, assignee in enumerate((first, None, second)):
            self.add_tour(next_start + index * gap, assignee, scheduled[index])

    def add_future_tours(self) -> None:
        for start_time in self.random.sample(START_TIMES, self.random.randint(3, 4)):
            self.add_tour(self.get_instant(start_time), self.random.choice([*self.team, None]))

    def add_tours(self, day_offset: int) -> None:
        if day_offset > 0:
            self.add_future_tours()
        elif day_offset == 0:
            self.add_todays_tours()
        else:
            self.add_past_tours()

        today = self.local_date - timedelta(day_offset)
        match day_offset:
            case -5:
                self.add_follow_up(0, today - timedelta(2))
            case -3:
                self.add_follow_up(1, today)
            case -2:
                self.add_follow_up(2, today)
            case -1:
                starts_at = self.get_instant(time(18, 45))
                self.add_tour(starts_at, self.team[0], self.template.unresolved_name)


async def seed_tours(session: AsyncSession, accounts: SeedAccounts) -> None:
    existing_ids = set(await session.scalars(select(Tour.id)))
    tours, events = [], []
    for club_name, template in CLUB_TEMPLATES.items():
        club = accounts.clubs[club_name]
        team = [accounts.users[login] for login in template.logins]
        for day_offset in DAY_OFFSETS:
            local_date = get_today(club) + timedelta(day_offset)
            if create_seed_id("tour", club.id, local_date, 0) in existing_ids:
                continue
            day = DayBuilder(club, template, team, local_date, Random(f"{club_name} {local_date}"))
            day.add_tours(day_offset)
            tours += day.tours
            events += day.events
    if tours:
        # Without render_nulls, rows that differ in their null columns are separate statements.
        await session.execute(insert(Tour).execution_options(render_nulls=True), tours)
        await session.execute(insert(TourEvent), events)
