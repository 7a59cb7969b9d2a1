import pytest

from tests.support.api import get_error
from tests.tours.support import create_follow_up, create_tour, get_start


@pytest.fixture
async def week_of_tours(factory, club, staff, colleague):
    """
    Luis: 3 of 4 booked tours showed up; 2 of 3 completed joined, one of them a walk-in.
    Kim: 1 of 2 showed up; 0 of 1 joined.
    Unassigned: one cancelled, one still scheduled.
    """
    luis, kim = {"assigned_staff_id": staff.id}, {"assigned_staff_id": colleague.id}
    await create_tour(factory, club, **luis, status="completed", outcome="joined")
    await create_tour(factory, club, **luis, status="completed", outcome="joined", is_walk_in=True)
    await create_tour(factory, club, **luis, status="completed")
    await create_tour(factory, club, **luis, status="arrived")
    await create_tour(factory, club, **luis, status="no_show")
    await create_follow_up(factory, club, **kim)
    await create_tour(factory, club, **kim, status="no_show")
    await create_tour(factory, club, status="cancelled", is_walk_in=True)
    await create_tour(factory, club)


async def get_results(client, club, days=7):
    return await client.get(f"/clubs/{club.id}/tours/results", params={"days": days})


def format_rates(totals):
    return ["{numerator}/{denominator}".format(**totals[name]) for name in ("showRate", "joinRate")]


async def test_totals_match_the_worked_example(week_of_tours, club, manager_client):
    assert (await get_results(manager_client, club)).json()["totals"] == {
        "showRate": {"numerator": 4, "denominator": 6},
        "joinRate": {"numerator": 2, "denominator": 4},
        "walkInCount": 1,
        "cancelledCount": 1,
        "scheduledCount": 1,
    }


async def test_staff_rates_match_the_worked_example(week_of_tours, club, manager_client):
    rows = (await get_results(manager_client, club)).json()["byStaff"]
    assert [(row["staffName"], *format_rates(row)) for row in rows] == [
        ("Luis Ortega", "3/4", "2/3"),
        ("Kim Novak", "1/2", "0/1"),
        (None, "0/0", "0/0"),
    ]


@pytest.mark.parametrize("days", [7, 30, 90])
async def test_period_is_whole_club_days_up_to_today(days, factory, club, manager_client):
    for day_offset, hour, status in [
        (-days, 23, "no_show"),
        (1 - days, 0, "completed"),
        (0, 23, "completed"),
        (1, 0, "no_show"),
    ]:
        await create_tour(factory, club, status=status, starts_at=get_start(club, day_offset, hour))
    totals = (await get_results(manager_client, club, days)).json()["totals"]
    assert totals["showRate"] == {"numerator": 2, "denominator": 2}


async def test_other_period_is_refused(club, manager_client):
    assert get_error(await get_results(manager_client, club, 14)) == (422, "invalid_input")


async def test_staff_role_is_refused_the_results(club, staff_client):
    assert get_error(await get_results(staff_client, club)) == (403, "permission_denied")


async def test_staff_role_is_refused_the_comparison(staff_client):
    assert get_error(await staff_client.get("/tour-results")) == (403, "permission_denied")


async def test_operator_compares_only_their_clubs(
    week_of_tours, factory, club, other_club, create_client
):
    await create_tour(factory, await factory.create_club(), status="completed")
    operator = await factory.create_user(role="operator", clubs=[club, other_club])
    rows = (await (await create_client(operator)).get("/tour-results")).json()
    assert [(row["clubName"], *format_rates(row)) for row in rows] == [
        ("Northgate", "0/0", "0/0"),
        ("Riverside", "4/6", "2/4"),
    ]


async def test_comparison_without_clubs_is_empty(factory, tour, create_client):
    client = await create_client(await factory.create_user(role="operator"))
    assert (await client.get("/tour-results")).json() == []
