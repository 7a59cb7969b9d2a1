import random
from collections.abc import Iterator
from datetime import datetime, timedelta

from sqlalchemy import func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.accounts import ACCOUNTS
from dev.server.seed.doors import DOORS_BY_CLUB, get_door_id
from dev.server.seed.identifiers import create_seed_id
from frontrack.clubs.local_time import convert_to_local
from frontrack.clubs.models import Club
from frontrack.core.clock import get_now
from frontrack.doors.drivers.axis_events import DENIAL_REASONS
from frontrack.doors.models import AccessEvent, AccessEventKind, AccessResult, DoorMode
from frontrack.members.models import Member, MemberStatus

Row = dict[str, object]

HISTORY_DURATION = timedelta(days=7)
# For each local hour from midnight. The clubs are open to badge holders all night.
BADGES_PER_HOUR = (1, 1, 1, 1, 1, 3, 6, 7, 5, 4, 3, 3, 5, 4, 3, 3, 5, 8, 8, 6, 4, 3, 2, 1)
BADGE_DENIALS = {
    MemberStatus.FROZEN: "CredentialNotEnabled",
    MemberStatus.CANCELLED: "CredentialExpired",
}

UNLOCK = {"kind": AccessEventKind.QUICK_UNLOCK, "result": AccessResult.GRANTED}
FAILED_UNLOCK = UNLOCK | {"result": AccessResult.FAILED, "detail": "Door did not respond"}
MODE_CHANGE = {"kind": AccessEventKind.MODE_CHANGE, "result": AccessResult.GRANTED}
# (minutes ago, login, door, values)
STAFF_EVENTS: dict[str, list[tuple[int, str, str, Row]]] = {
    "Riverside": [
        (15, "manager", "Main entrance", {**UNLOCK}),
        (26, "manager", "Pool deck", {**MODE_CHANGE, "mode": DoorMode.UNLOCKED}),
        (43, "staff", "Studio B", {**FAILED_UNLOCK}),
        (190, "multi-club-staff", "Main entrance", {**UNLOCK}),
        (1020, "manager", "Pool deck", {**MODE_CHANGE, "mode": DoorMode.LOCKED}),
        (1530, "manager", "Office", {**UNLOCK}),
        (2950, "staff", "Loading dock", {**FAILED_UNLOCK}),
        (4400, "operator", "Studio B", {**MODE_CHANGE, "mode": DoorMode.SCHEDULED}),
    ],
    "Northgate": [
        (34, "operator", "Garage entrance", {**UNLOCK}),
        (1490, "multi-club-staff", "Front doors", {**UNLOCK}),
        (2900, "operator", "Recovery lounge", {**MODE_CHANGE, "mode": DoorMode.SCHEDULED}),
    ],
}
# (minutes ago, index among the club's seeded members): an entry and a denial at any hour.
RECENT_BADGES = {"Riverside": [(2, 4), (7, 3), (95, 0), (1600, 0)], "Northgate": [(4, 1), (21, 0)]}


def choose_door_name(generator: random.Random, club_name: str) -> str:
    templates = DOORS_BY_CLUB[club_name]
    return generator.choices(templates, [door.traffic_weight for door in templates])[0].name


def choose_member(generator: random.Random, members: list[Member]) -> Member:
    weights = [1 if member.status in BADGE_DENIALS else 3 for member in members]
    return generator.choices(members, weights)[0]


def generate_badge_times(
    generator: random.Random, club: Club, start: datetime, end: datetime
) -> Iterator[datetime]:
    instant = start
    while True:
        mean_hours = 1 / BADGES_PER_HOUR[convert_to_local(club, instant).hour]
        instant += timedelta(hours=mean_hours * generator.uniform(0.2, 1.8))
        if instant >= end:
            return
        yield instant


def create_badge_row(club_name: str, door_name: str, member: Member, instant: datetime) -> Row:
    denial = BADGE_DENIALS.get(member.status)
    return {
        "door_id": get_door_id(club_name, door_name),
        "occurred_at": instant,
        "kind": AccessEventKind.DENIED if denial else AccessEventKind.MEMBER_ENTRY,
        "result": AccessResult.DENIED if denial else AccessResult.GRANTED,
        "detail": DENIAL_REASONS[denial] if denial else None,
        "actor_label": member.full_name,
        "member_id": member.id,
    }


def create_first_run_rows(club_name: str, members: list[Member], now: datetime) -> Iterator[Row]:
    for minutes, login, door_name, values in STAFF_EVENTS[club_name]:
        yield values | {
            "door_id": get_door_id(club_name, door_name),
            "occurred_at": now - timedelta(minutes=minutes),
            "actor_label": ACCOUNTS[login].name,
            "staff_id": create_seed_id("staff", login),
        }
    members_by_id = {member.id: member for member in members}
    entrance_name = DOORS_BY_CLUB[club_name][0].name
    for minutes, index in RECENT_BADGES[club_name]:
        member = members_by_id[create_seed_id("member", club_name, index)]
        yield create_badge_row(club_name, entrance_name, member, now - timedelta(minutes=minutes))


async def seed_access_events(session: AsyncSession, club_name: str, members: list[Member]) -> None:
    """Add badge events from the club's latest event until now."""
    club = await session.get_one(Club, create_seed_id("club", club_name))
    latest_time = await session.scalar(
        select(func.max(AccessEvent.occurred_at)).where(AccessEvent.club_id == club.id)
    )
    now = get_now()
    start = max(latest_time or now - HISTORY_DURATION, now - HISTORY_DURATION)
    end = now if latest_time else now - timedelta(minutes=30)
    generator = random.Random(f"{club_name} {latest_time}")
    rows = [
        create_badge_row(
            club_name,
            choose_door_name(generator, club_name),
            choose_member(generator, members),
            instant,
        )
        for instant in generate_badge_times(generator, club, start, end)
    ]
    if latest_time is None:
        rows += create_first_run_rows(club_name, members, now)
    if rows:
        await session.execute(
            insert(AccessEvent).values(club_id=club.id).execution_options(render_nulls=True), rows
        )
