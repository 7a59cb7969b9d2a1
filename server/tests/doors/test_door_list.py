import pytest

from frontrack.core.clock import get_now
from tests.doors.support import create_door


async def fetch_doors(client, club):
    return (await client.get(f"/clubs/{club.id}/doors")).json()


async def test_club_without_doors_has_an_empty_list(factory, create_client, other_club, door):
    client = await create_client(await factory.create_user(clubs=[other_club]))
    assert await fetch_doors(client, other_club) == []


async def test_doors_are_ordered_by_position(factory, staff_client, club, controller):
    await create_door(factory, controller, "Annex", position=2)
    await create_door(factory, controller, "Main entrance", position=1)
    names = [door["name"] for door in await fetch_doors(staff_client, club)]
    assert names == ["Main entrance", "Annex"]


async def test_removed_door_is_not_listed(factory, staff_client, club, door):
    await factory.update(door, controller_id=None)
    assert await fetch_doors(staff_client, club) == []


@pytest.mark.parametrize(
    ("permission", "expected_status"),
    [("access.view", 200), ("doors.unlock", 200), ("members.view", 403)],
)
async def test_either_permission_opens_the_list(
    factory, staff, staff_client, club, permission, expected_status
):
    await factory.update(staff, permissions=[permission])
    assert (await staff_client.get(f"/clubs/{club.id}/doors")).status_code == expected_status


@pytest.mark.parametrize(
    ("permissions", "allowed_roles", "expected"),
    [
        (["doors.unlock"], ["staff"], (True, False)),
        (["doors.unlock"], ["manager"], (False, False)),
        (["access.view"], ["staff"], (False, False)),
        (["access.view", "doors.mode"], ["staff"], (False, True)),
    ],
)
async def test_door_states_what_the_user_may_do(
    factory, staff, staff_client, club, door, permissions, allowed_roles, expected
):
    await factory.update(staff, permissions=permissions)
    await factory.update(door, allowed_roles=allowed_roles)
    [item] = await fetch_doors(staff_client, club)
    assert (item["canUnlock"], item["canChangeMode"]) == expected


async def test_offline_door_keeps_can_unlock_and_loses_can_change_mode(
    factory, manager_client, club, door
):
    await factory.update(door, offline_since=get_now())
    [item] = await fetch_doors(manager_client, club)
    assert (item["online"], item["canUnlock"], item["canChangeMode"]) == (False, True, False)
    assert item["offlineSince"]
