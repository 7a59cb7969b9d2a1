import asyncio

import pytest

from frontrack.schedule.models import Attendee
from tests.schedule.rows import create_attendee, create_item
from tests.support.api import get_status_codes
from tests.support.console import get_text, parse_html


@pytest.fixture
async def item(factory, club):
    return await create_item(factory, club, capacity=2)


@pytest.fixture
def item_url(club, item):
    return f"/admin/schedule/{club.id}/items/{item.id}"


@pytest.fixture
def add_attendee(console, item_url):
    return lambda member: console.submit(f"{item_url}/members/{member.id}/add")


async def test_no_member_is_listed_before_a_search(console, item_url, member):
    assert member.full_name not in get_text(await console.get(item_url))


async def test_search_offers_a_member_of_another_club(factory, other_club, console, item_url):
    await factory.create_member(other_club, first_name="Søren", last_name="Holm")
    page = parse_html(await console.get(item_url, params={"q": "soren"}))
    assert page.select_one("button[aria-label='Add Søren Holm']")


async def test_added_member_is_on_the_roster(add_attendee, member):
    page = parse_html(await add_attendee(member))
    assert "Marcus Webb" in page.select_one("[aria-label=Attendees]").text


async def test_member_is_added_only_once(add_attendee, member):
    await add_attendee(member)
    assert "Marcus Webb is already on this list." in get_text(await add_attendee(member))


async def test_cancelled_member_is_refused(factory, club, add_attendee):
    member = await factory.create_member(club, status="cancelled")
    assert "membership is cancelled" in get_text(await add_attendee(member))


async def test_full_class_is_named_in_the_refusal(factory, club, item, member, add_attendee):
    for _ in range(item.capacity):
        await create_attendee(factory, item, await factory.create_member(club))
    assert "Power Yoga is full (2 of 2)" in get_text(await add_attendee(member))


async def test_simultaneous_requests_do_not_overfill(factory, club, member, add_attendee):
    await add_attendee(member)
    members = [await factory.create_member(club) for _ in range(8)]
    responses = await asyncio.gather(*map(add_attendee, members))
    assert get_status_codes(responses) == [200] + [409] * 7
    assert len(await factory.list_rows(Attendee)) == 2


async def test_removed_attendee_is_deleted(factory, item, member, console, item_url):
    attendee = await create_attendee(factory, item, member)
    await console.submit(f"{item_url}/attendees/{attendee.id}/remove")
    assert await factory.reload(attendee) is None


async def test_item_under_another_club_is_not_found(other_club, item, console):
    response = await console.get(f"/admin/schedule/{other_club.id}/items/{item.id}")
    assert response.status_code == 404
