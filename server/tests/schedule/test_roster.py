import pytest

from frontrack.members.models import Plan
from tests.schedule.rows import create_attendee, create_item

NAME_ONLY = {"memberName": "Marcus Webb", "memberId": None, "memberStatus": None, "account": None}


@pytest.fixture
async def item(factory, club):
    return await create_item(factory, club)


async def get_roster(client, item):
    return (await client.get(f"/schedule-items/{item.id}/attendees")).json()


async def test_attendee_holds_the_status_plan_and_balance(factory, club, item, staff_client):
    plan = await factory.add(Plan(name="All Access"))
    member = await factory.create_member(
        club, status="past_due", balance_due_cents=2000, plan_id=plan.id
    )
    await create_attendee(factory, item, member)
    [attendee] = await get_roster(staff_client, item)
    expected = {
        "memberId": str(member.id),
        "memberStatus": "past_due",
        "account": {"planName": "All Access", "balanceDueCents": 2000, "currency": "USD"},
    }
    assert attendee.items() >= expected.items()


async def test_roster_is_in_name_order_ignoring_accents(factory, club, item, staff_client):
    for first_name in ("Zoe", "Émile", "Ben"):
        member = await factory.create_member(club, first_name=first_name, last_name="Lin")
        await create_attendee(factory, item, member)
    names = [attendee["memberName"] for attendee in await get_roster(staff_client, item)]
    assert names == ["Ben Lin", "Émile Lin", "Zoe Lin"]


async def test_visitor_appears_by_name_only(factory, other_club, item, staff_client):
    await create_attendee(factory, item, await factory.create_member(other_club))
    [attendee] = await get_roster(staff_client, item)
    assert attendee.items() >= NAME_ONLY.items()


async def test_user_without_members_view_gets_names_only(
    factory, item, member, staff, staff_client
):
    await factory.update(staff, permissions=["schedule.view", "attendance.write"])
    await create_attendee(factory, item, member)
    [attendee] = await get_roster(staff_client, item)
    assert attendee.items() >= NAME_ONLY.items()


async def test_user_without_attendance_write_is_offered_no_check_in(
    factory, item, member, staff, staff_client
):
    await factory.update(staff, permissions=["schedule.view"])
    await create_attendee(factory, item, member)
    [attendee] = await get_roster(staff_client, item)
    assert (attendee["canCheckIn"], attendee["canUndoCheckIn"]) == (False, False)
