from datetime import time, timedelta

import pytest

from dev.server.seed.accounts import seed_accounts
from dev.server.seed.tours import seed_tours
from frontrack.clubs.local_time import (
    convert_to_instant,
    get_today,
    match_local_dates,
)
from frontrack.core.clock import get_now
from frontrack.tours.models import Tour, TourEvent
from tests.tours.support import TODAY


@pytest.fixture
async def accounts(session_factory):
    async with session_factory.begin() as session:
        return await seed_accounts(session)


@pytest.fixture
def run_seed(session_factory, accounts):
    async def run():
        async with session_factory.begin() as session:
            await seed_tours(session, accounts)

    return run


async def count_scheduled_today(factory, club):
    is_today = match_local_dates(Tour.starts_at, club, get_today(club))
    return len(
        await factory.list_rows(Tour, Tour.status == "scheduled", Tour.club_id == club.id, is_today)
    )


@pytest.mark.parametrize("local_time", [time(0, 5), time(9, 10), time(23, 59)])
async def test_today_is_plausible_at_any_hour(local_time, factory, accounts, run_seed, clock):
    clock.move_to(convert_to_instant(accounts.clubs["Riverside"], TODAY, local_time))
    await run_seed()
    assert min([await count_scheduled_today(factory, club) for club in accounts.busy_clubs]) >= 3
    assert await factory.list_rows(TourEvent, TourEvent.occurred_at > get_now()) == []


async def test_restart_adds_the_missing_days(factory, accounts, run_seed, clock):
    await run_seed()
    clock.shift(timedelta(days=10))
    await run_seed()
    assert await count_scheduled_today(factory, accounts.clubs["Riverside"]) >= 3
