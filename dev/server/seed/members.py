import random
from datetime import timedelta

from anyascii import anyascii
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.accounts import SeedAccounts
from dev.server.seed.agreements import create_agreement_pdf
from dev.server.seed.identifiers import create_seed_id
from dev.server.seed.names import FIRST_NAMES, LAST_NAMES
from frontrack.clubs.local_time import get_today
from frontrack.clubs.models import Club
from frontrack.members.models import Member, MemberStatus, Plan

PLAN_NAMES = ("All Access", "Off-Peak", "Student", "Family")
PLAN_WITHOUT_AGREEMENT = "Family"
MEMBERS_PER_CLUB = 90

# The first members of each club, as (first name, last name, status, balance in cents).
NAMED_MEMBERS = {
    "Riverside": [
        ("José", "Álvarez", MemberStatus.PAST_DUE, 2000),
        ("Joanna", "Park", MemberStatus.ACTIVE, 0),
        ("Joel", "Whitaker", MemberStatus.CANCELLED, 0),
        ("Elena", "Fischer", MemberStatus.FROZEN, 0),
        ("Marcus", "Webb", MemberStatus.ACTIVE, 0),
        ("Amir", "Johnson", MemberStatus.ACTIVE, 3500),
        ("Pat", "O'Brien", MemberStatus.ACTIVE, 0),
        ("Maximiliana Alexandrina", "Featherstonehaugh", MemberStatus.PAST_DUE, 123450),
    ],
    "Northgate": [
        ("Jordan", "Lee", MemberStatus.FROZEN, 0),
        ("Maya", "Jones", MemberStatus.ACTIVE, 0),
        ("Søren", "Holm", MemberStatus.PAST_DUE, 4900),
        ("Mei", "Chen", MemberStatus.CANCELLED, 0),
    ],
}
AREA_CODES = {"Riverside": 512, "Northgate": 303}


def create_member_rows(club_name: str, club: Club) -> list[dict[str, object]]:
    generator = random.Random(club_name)
    people = list(NAMED_MEMBERS[club_name])
    all_names = [(first, last) for first in FIRST_NAMES for last in LAST_NAMES]
    for first_name, last_name in generator.sample(all_names, MEMBERS_PER_CLUB - len(people)):
        status = generator.choices(list(MemberStatus), weights=(85, 5, 4, 6))[0]
        balance = generator.choice((2900, 4900, 6400)) if status is MemberStatus.PAST_DUE else 0
        people.append((first_name, last_name, status, balance))
    return [
        {
            "id": create_seed_id("member", club_name, index),
            "home_club_id": club.id,
            "member_number": f"{AREA_CODES[club_name] * 8 + index * 37:06}",
            "first_name": first_name,
            "last_name": last_name,
            "phone": f"({AREA_CODES[club_name]}) 555-01{index:02}",
            "email": anyascii(f"{first_name.split()[0]}.{last_name}@example.com")
            .replace("'", "")
            .lower(),
            "status": status,
            "plan_id": create_seed_id("plan", PLAN_NAMES[index % len(PLAN_NAMES)]),
            "join_date": get_today(club) - timedelta(days=generator.randint(20, 1500)),
            "balance_due_cents": balance,
        }
        for index, (first_name, last_name, status, balance) in enumerate(people)
    ]


def create_plan_row(name: str) -> dict[str, object]:
    has_agreement = name != PLAN_WITHOUT_AGREEMENT
    return {
        "id": create_seed_id("plan", name),
        "name": name,
        "agreement_filename": f"{name} agreement.pdf" if has_agreement else None,
        "agreement_pdf": create_agreement_pdf(name) if has_agreement else None,
    }


async def seed_members(session: AsyncSession, accounts: SeedAccounts) -> None:
    plan_rows = [create_plan_row(name) for name in PLAN_NAMES]
    await session.execute(insert(Plan).on_conflict_do_nothing(), plan_rows)
    for club_name in NAMED_MEMBERS:
        member_rows = create_member_rows(club_name, accounts.clubs[club_name])
        await session.execute(insert(Member).on_conflict_do_nothing(), member_rows)
