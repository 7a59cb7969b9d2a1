from datetime import date, timedelta

import pytest

from frontrack.core.clock import get_now
from frontrack.doors.models import AccessEvent, Door
from tests.members.rows import create_note, create_plan, get_profile
from tests.schedule.rows import create_attendee, create_booking, create_item


def get_time(hour_offset):
    return get_now() + timedelta(hours=hour_offset)


async def create_door_event(factory, club, member, occurred_at, kind="member_entry"):
    door = Door(club_id=club.id, name="Main entrance", controller_token="1", allowed_roles=[])
    await factory.add(door)
    await factory.add(
        AccessEvent(
            door_id=door.id,
            club_id=club.id,
            member_id=member.id,
            occurred_at=occurred_at,
            kind=kind,
            result="granted" if kind == "member_entry" else "denied",
            actor_label=member.full_name,
        )
    )


async def test_profile_holds_the_membership(factory, staff_client, member):
    plan = await create_plan(factory)
    await factory.update(member, plan_id=plan.id, join_date=date(2024, 3, 4))
    expected = {
        "name": "Marcus Webb",
        "homeClubName": "Riverside",
        "planName": "All Access",
        "joinDate": "2024-03-04",
        "balanceDueCents": 2000,
        "currency": "USD",
    }
    profile = await get_profile(staff_client, member)
    assert {name: profile[name] for name in expected} == expected


@pytest.mark.parametrize(
    ("status", "balance", "expected_actions"),
    [
        ("active", 0, ["freeze", "resend_agreement", "cancel"]),
        ("frozen", 0, ["unfreeze", "resend_agreement", "cancel"]),
        ("past_due", 100, ["waive_fee", "resend_agreement", "cancel"]),
        ("cancelled", 100, ["waive_fee", "resend_agreement"]),
    ],
)
async def test_allowed_actions_follow_the_member_state(
    factory, manager_client, member, status, balance, expected_actions
):
    await factory.update(member, status=status, balance_due_cents=balance)
    assert (await get_profile(manager_client, member))["allowedActions"] == expected_actions


async def test_allowed_actions_follow_the_permissions(staff_client, member):
    assert (await get_profile(staff_client, member))["allowedActions"] == ["resend_agreement"]


async def test_note_count_includes_notes_beyond_the_profile(factory, staff, staff_client, member):
    for _ in range(4):
        await create_note(factory, member, staff)
    profile = await get_profile(staff_client, member)
    assert (len(profile["notes"]), profile["noteCount"]) == (3, 4)


async def test_upcoming_bookings_merge_with_classes_in_time_order(
    factory, staff_client, club, member
):
    await create_booking(factory, club, member, get_time(48), resource_name="Court 1")
    await create_booking(factory, club, member, get_time(2), resource_name="Massage")
    item = await create_item(factory, club, get_time(24), title="Spin")
    await create_attendee(factory, item, member)
    bookings = (await get_profile(staff_client, member))["upcomingBookings"]
    assert [booking["title"] for booking in bookings] == ["Massage", "Spin", "Court 1"]


async def test_past_and_cancelled_bookings_are_not_upcoming(factory, staff_client, club, member):
    await create_booking(factory, club, member, get_time(-2))
    await create_booking(factory, club, member, get_time(2), status="cancelled")
    assert (await get_profile(staff_client, member))["upcomingBookings"] == []


async def test_check_ins_merge_doors_classes_and_bookings_latest_first(
    factory, staff_client, club, member
):
    item = await create_item(factory, club, get_time(-3), title="Spin")
    await create_attendee(factory, item, member, checked_in_at=get_time(-3))
    await create_door_event(factory, club, member, get_time(-2))
    await create_booking(
        factory, club, member, resource_name="Court 1", status="checked_in", checked_in_at=get_now()
    )
    check_ins = (await get_profile(staff_client, member))["recentCheckIns"]
    assert [check_in["title"] for check_in in check_ins] == ["Court 1", "Main entrance", "Spin"]


async def test_denied_entry_is_not_a_check_in(factory, staff_client, club, member):
    await create_door_event(factory, club, member, get_now(), kind="denied")
    assert (await get_profile(staff_client, member))["recentCheckIns"] == []


async def test_activity_at_an_unassigned_club_is_hidden(factory, staff_client, other_club, member):
    await create_door_event(factory, other_club, member, get_now())
    await create_booking(factory, other_club, member, get_time(2))
    await create_attendee(factory, await create_item(factory, other_club, get_time(2)), member)
    profile = await get_profile(staff_client, member)
    assert (profile["recentCheckIns"], profile["upcomingBookings"]) == ([], [])


async def test_profile_stays_out_of_the_http_cache_of_a_phone(staff_client, member):
    response = await staff_client.get(f"/members/{member.id}")
    assert response.headers["Cache-Control"] == "no-store"
