from uuid import uuid4

import pytest

from frontrack.core.pagination import PAGE_SIZE
from frontrack.staff_administration.directory import APPROVAL_QUEUE_PREVIEW_SIZE
from tests.accounts.steps import list_row_names
from tests.support.console import get_text, parse_html


@pytest.fixture
async def team(factory, club, other_club):
    await factory.create_user(name="José O’Brien", email="jo@gym.example", clubs=[club])
    await factory.create_user(name="dana Reyes", role="manager", clubs=[other_club])
    await factory.create_user(name="Invited", password_hash=None)
    await factory.create_user(name="Deactivated", active=False)
    await factory.create_user(name="Waiting", approved=False)
    await factory.create_user(name="Rejected", approved=False, active=False)
    await factory.create_user(name="Unverified", approved=False, password_hash=None)


async def list_names(console, **params):
    return list_row_names(await console.get("/admin/staff", params=params))


async def test_empty_filters_list_the_team_by_name(console, team):
    names = await list_names(console, q="", role="", club_id="", status="")
    assert names == ["dana Reyes", "Deactivated", "Invited", "José O’Brien", "Morgan Ellis"]


@pytest.mark.parametrize("name", ["Invited", "Deactivated", "Waiting", "Rejected"])
async def test_status_filter_agrees_with_the_badge(console, team, name):
    response = await console.get("/admin/staff", params={"status": name.lower()})
    assert list_row_names(response) == [name]
    assert parse_html(response).select_one("tbody .badge").text == name


async def test_unverified_request_is_never_listed(console, team):
    assert await list_names(console, status="unverified") == []


@pytest.mark.parametrize("query", ["jose", "OBRIEN josé", "@gym."])
async def test_search_matches_name_and_email(console, team, query):
    assert await list_names(console, q=query) == ["José O’Brien"]


async def test_wildcard_matches_nobody(console, team):
    assert "No staff match" in get_text(await console.get("/admin/staff", params={"q": "%"}))


async def test_role_filter(console, team):
    assert await list_names(console, role="manager") == ["dana Reyes"]


async def test_club_filter(console, team, club):
    assert await list_names(console, club_id=str(club.id)) == ["José O’Brien"]


async def test_next_page_continues_within_equal_names(console, factory):
    for _ in range(PAGE_SIZE + 1):
        await factory.create_user(name="Alex")
    first_page = parse_html(await console.get("/admin/staff"))
    next_query = first_page.select_one("[aria-label=Pages] a")["href"]
    assert list_row_names(await console.get(f"/admin/staff{next_query}")) == [
        "Alex",
        "Morgan Ellis",
    ]


async def test_long_queue_links_to_the_rest(console, factory):
    for _ in range(APPROVAL_QUEUE_PREVIEW_SIZE + 1):
        await factory.create_user(approved=False)
    assert "See all 11" in get_text(await console.get("/admin/staff"))


@pytest.mark.parametrize("params", [{"q": "\0"}, {"role": "owner"}, {"cursor": "x"}])
async def test_invalid_filter_is_refused(console, params):
    assert (await console.get("/admin/staff", params=params)).status_code == 422


async def test_unknown_account_is_not_found(console):
    assert (await console.get(f"/admin/staff/{uuid4()}")).status_code == 404
