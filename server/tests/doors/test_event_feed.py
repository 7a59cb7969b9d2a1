from datetime import datetime, timedelta

import pytest

from frontrack.clubs.local_time import get_local_date
from frontrack.core.clock import get_now
from tests.doors.support import create_door, create_event


@pytest.fixture
def request_events(club):
    return lambda client, **params: client.get(f"/clubs/{club.id}/access-events", params=params)


@pytest.fixture
async def old_event(factory, door):
    await create_event(factory, door, actor_label="Recent", occurred_at=get_past_time(hours=23))
    return await create_event(factory, door, actor_label="Old", occurred_at=get_past_time(hours=25))


def get_past_time(hours):
    return get_now() - timedelta(hours=hours)


def get_labels(response):
    return [item["actorLabel"] for item in response.json()["items"]]


async def test_event_names_its_door(factory, staff_client, request_events, door):
    await create_event(factory, door, kind="denied", result="denied", detail="Badge expired")
    [item] = (await request_events(staff_client)).json()["items"]
    assert (item["doorName"], item["detail"]) == ("Main entrance", "Badge expired")


async def test_staff_role_sees_24_hours(staff_client, request_events, old_event):
    response = await request_events(staff_client)
    assert (get_labels(response), response.json()["historyLimitHours"]) == (["Recent"], 24)


async def test_manager_sees_all_history(manager_client, request_events, old_event):
    response = await request_events(manager_client)
    assert (get_labels(response), response.json()["historyLimitHours"]) == (["Recent", "Old"], None)


async def test_date_does_not_extend_the_staff_history(
    staff_client, request_events, club, old_event
):
    local_date = get_local_date(club, old_event.occurred_at)
    assert "Old" not in get_labels(await request_events(staff_client, date=str(local_date)))


async def test_cursor_does_not_extend_the_staff_history(
    staff_client, manager_client, request_events, old_event
):
    cursor = (await request_events(manager_client, limit=1)).json()["nextCursor"]
    assert get_labels(await request_events(staff_client, cursor=cursor)) == []


async def test_pages_cover_simultaneous_events_once(factory, staff_client, request_events, door):
    instant = get_now()
    for index in range(5):
        await create_event(factory, door, actor_label=str(index), occurred_at=instant)
    first = await request_events(staff_client, limit=3)
    await create_event(factory, door, actor_label="Newer")
    second = await request_events(staff_client, limit=3, cursor=first.json()["nextCursor"])
    assert sorted(get_labels(first) + get_labels(second)) == list("01234")
    assert second.json()["nextCursor"] is None


async def test_door_and_result_filters_combine(
    factory, staff_client, request_events, controller, door
):
    other_door = await create_door(factory, controller, "Pool deck")
    await create_event(factory, door, actor_label="Match", result="denied")
    await create_event(factory, door, actor_label="Other result")
    await create_event(factory, other_door, actor_label="Other door", result="denied")
    response = await request_events(staff_client, doorId=str(door.id), result="denied")
    assert get_labels(response) == ["Match"]


async def test_date_is_the_local_date_of_the_club(factory, manager_client, request_events, door):
    # Daylight saving time ends in Chicago on this date, which has 25 hours.
    instants = {"Before": "01T04:59Z", "First": "01T05:00Z", "Last": "02T05:59Z", "After": "02T06Z"}
    for label, instant in instants.items():
        occurred_at = datetime.fromisoformat(f"2026-11-{instant}")
        await create_event(factory, door, actor_label=label, occurred_at=occurred_at)
    assert get_labels(await request_events(manager_client, date="2026-11-01")) == ["Last", "First"]


async def test_door_of_another_club_is_not_found(
    factory, staff_client, request_events, controller, other_club
):
    other_door = await create_door(factory, controller, club_id=other_club.id)
    assert (await request_events(staff_client, doorId=str(other_door.id))).status_code == 404


async def test_events_of_another_club_are_not_listed(
    factory, staff_client, request_events, controller, other_club
):
    await create_event(factory, await create_door(factory, controller, club_id=other_club.id))
    assert get_labels(await request_events(staff_client)) == []


@pytest.mark.parametrize(
    ("can_view_members", "is_same_club"), [(True, True), (True, False), (False, True)]
)
async def test_member_is_linked_only_when_the_user_may_open_the_profile(
    factory,
    staff,
    staff_client,
    request_events,
    club,
    other_club,
    door,
    can_view_members,
    is_same_club,
):
    if not can_view_members:
        await factory.update(staff, permissions=["access.view"])
    member = await factory.create_member(club if is_same_club else other_club)
    await create_event(factory, door, member_id=member.id)
    [item] = (await request_events(staff_client)).json()["items"]
    assert item["memberId"] == (str(member.id) if can_view_members and is_same_club else None)


@pytest.mark.parametrize(
    "params", [{"cursor": "x"}, {"result": "ok"}, {"date": "9999-12-31"}, {"limit": 101}]
)
async def test_invalid_parameter_is_named(staff_client, request_events, params):
    response = await request_events(staff_client, **params)
    assert (response.status_code, response.json()["fieldErrors"].keys()) == (422, params.keys())
