from datetime import timedelta
from uuid import uuid4

import pytest

from frontrack.audit.models import AuditEntry
from frontrack.core.clock import get_now
from frontrack.members.models import Member
from tests.members.rows import post_action
from tests.schedule.rows import create_booking
from tests.support.console import get_field_error, get_text, parse_html, read_form_values


@pytest.fixture
def new_values(club):
    return {
        "first_name": "Ada",
        "last_name": "Okafor",
        "member_number": "A-17",
        "home_club_id": str(club.id),
        "balance": "19.99",
    }


@pytest.fixture
def edit_url(member):
    return f"/admin/members/{member.id}"


@pytest.fixture
async def loaded_values(console, edit_url):
    return read_form_values(await console.get(edit_url))


async def test_member_is_created_with_the_balance_in_cents(factory, console, new_values):
    await console.submit("/admin/members/new", new_values)
    [member] = await factory.list_rows(Member)
    assert (member.full_name, member.balance_due_cents) == ("Ada Okafor", 1999)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("first_name", " "),
        ("email", "ada@"),
        ("balance", "-1"),
        ("balance", "0.001"),
        ("balance", "NaN"),
        ("balance", "1e30"),
        ("home_club_id", str(uuid4())),
        ("plan_id", str(uuid4())),
    ],
    ids=["name", "email", "negative", "fraction", "nan", "large", "club", "plan"],
)
async def test_invalid_field_is_named_and_values_are_kept(console, new_values, name, value):
    response = await console.submit("/admin/members/new", new_values | {name: value})
    assert get_field_error(response, name)
    assert read_form_values(response)["last_name"] == "Okafor"


async def test_duplicate_number_is_refused_on_create(console, member, new_values):
    values = new_values | {"member_number": member.member_number}
    response = await console.submit("/admin/members/new", values)
    assert "Another member" in get_field_error(response, "member_number")


async def test_duplicate_number_is_refused_on_edit(factory, console, club, edit_url, loaded_values):
    await factory.create_member(club, member_number="A-17")
    response = await console.submit(edit_url, loaded_values | {"member_number": "A-17"})
    assert "Another member" in get_field_error(response, "member_number")


async def test_edit_is_audited_with_only_the_changed_values(
    factory, console, edit_url, loaded_values
):
    await console.submit(edit_url, loaded_values | {"phone": "555-0100"})
    [entry] = await factory.list_rows(AuditEntry)
    assert (entry.old_values, entry.new_values) == ({"phone": ""}, {"phone": "555-0100"})


async def test_stale_form_keeps_a_waiver_and_a_status_change(
    factory, console, manager_client, member, edit_url, loaded_values
):
    await post_action(manager_client, member, "waive_fee", amountCents=500)
    await post_action(manager_client, member, "freeze")
    await console.submit(edit_url, loaded_values | {"phone": "555-0100"})
    member = await factory.reload(member)
    assert (member.phone, member.status, member.balance_due_cents) == ("555-0100", "frozen", 1500)


async def test_stale_form_keeps_contact_details_that_were_changed_or_cleared(
    factory, console, member, edit_url, loaded_values
):
    await factory.update(member, phone="555-0199", email="")
    await console.submit(edit_url, loaded_values | {"last_name": "Weber"})
    member = await factory.reload(member)
    assert (member.last_name, member.phone, member.email) == ("Weber", "555-0199", "")


async def test_stale_form_keeps_a_move_to_another_club(
    factory, console, other_club, member, edit_url, loaded_values
):
    await factory.update(member, home_club_id=other_club.id)
    await console.submit(edit_url, loaded_values | {"last_name": "Weber"})
    member = await factory.reload(member)
    assert (member.last_name, member.home_club_id) == ("Weber", other_club.id)


async def test_stale_balance_edit_names_the_stored_balance(
    factory, console, manager_client, member, edit_url, loaded_values
):
    await post_action(manager_client, member, "waive_fee", amountCents=500)
    response = await console.submit(edit_url, loaded_values | {"balance": "30"})
    assert "changed to 15.00" in get_field_error(response, "balance")
    assert (await factory.reload(member)).balance_due_cents == 1500


async def test_second_submission_overwrites_the_reported_change(
    factory, console, manager_client, member, edit_url, loaded_values
):
    await post_action(manager_client, member, "freeze")
    response = await console.submit(edit_url, loaded_values | {"status": "past_due"})
    await console.submit(edit_url, read_form_values(response))
    assert (await factory.reload(member)).status == "past_due"


async def test_cancelled_status_cancels_future_bookings(
    factory, console, club, member, edit_url, loaded_values
):
    booking = await create_booking(factory, club, member, get_now() + timedelta(days=1))
    await console.submit(edit_url, loaded_values | {"status": "cancelled"})
    assert (await factory.reload(booking)).status == "cancelled"


async def list_names(console, **params):
    page = parse_html(await console.get("/admin/members", params=params))
    return [link.text for link in page.select(".row-link")]


async def test_list_is_searched(factory, console, club, member):
    await factory.create_member(club, first_name="<b>José</b>", last_name="Díaz")
    assert await list_names(console, q="diaz") == ["<b>José</b> Díaz"]


async def test_list_is_filtered_by_club(factory, console, other_club, member):
    await factory.create_member(other_club, first_name="Maya")
    assert await list_names(console, club=str(other_club.id)) == ["Maya Webb"]


async def test_form_asks_for_a_club_when_there_is_none(console):
    assert "Add a club first" in get_text(await console.get("/admin/members/new"))
