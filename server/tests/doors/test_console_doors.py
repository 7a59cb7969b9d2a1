import pytest

from frontrack.audit.models import AuditEntry
from frontrack.core.clock import get_now
from frontrack.doors.models import Door
from tests.doors.support import list_events, poll_once
from tests.support.console import get_field_error, get_text, parse_html, read_form_values


@pytest.fixture
def selection_path(controller):
    return f"/admin/doors/controllers/{controller.id}/doors"


@pytest.fixture
def select_first_door(console, selection_path, fake_door):
    values = {"tokens": [fake_door.token], "allowed_roles": ["manager"]}
    return lambda: console.submit(selection_path, values)


async def test_list_without_controllers_says_how_to_start(console):
    assert "No doors yet" in get_text(await console.get("/admin/doors"))


async def test_list_shows_state_mode_and_roles(factory, console, door):
    await factory.update(door, offline_since=get_now(), allowed_roles=["manager", "operator"])
    assert "Offline Locked Manager, Operator" in get_text(await console.get("/admin/doors"))


async def test_list_warns_while_no_poller_runs(console, door):
    assert "frontrack poll-controllers" in get_text(await console.get("/admin/doors"))


async def test_chosen_door_is_added_in_its_current_mode(
    factory, club, fake_door, select_first_door
):
    fake_door.action = "Release"
    await select_first_door()
    [door] = await factory.list_rows(Door)
    assert (door.name, door.club_id) == ("Main entrance", club.id)
    assert (door.persistent_mode, door.allowed_roles) == ("scheduled", ["manager"])


async def test_events_start_when_the_first_door_is_added(
    factory, poller, fake, fake_door, select_first_door
):
    fake.device.present_badge(fake_door, "before")
    await select_first_door()
    fake.device.present_badge(fake_door, "after")
    await poll_once(poller)
    assert len(await list_events(factory)) == 1


async def test_door_is_added_only_once(factory, select_first_door):
    await select_first_door()
    await select_first_door()
    assert len(await factory.list_rows(Door)) == 1


async def test_added_door_is_not_offered_again(console, selection_path, door):
    checkboxes = parse_html(await console.get(selection_path)).select("[name=tokens]")
    assert [checkbox.parent.text for checkbox in checkboxes] == ["Pool deck"]


async def test_door_without_a_four_second_pulse_is_refused(factory, fake_door, select_first_door):
    fake_door.has_timing_override = False
    response = await select_first_door()
    assert "Main entrance can’t be opened for exactly 4 seconds" in get_text(response)
    assert await factory.list_rows(Door) == []


async def test_missing_priority_level_is_reported(settings, monkeypatch, select_first_door):
    monkeypatch.setattr(settings, "controller_priority_level", "Override")
    assert "priority level “Override”" in get_text(await select_first_door())


async def test_selection_explains_a_failed_connection(console, selection_path, fake):
    fake.password = "another password"
    assert "Couldn’t connect" in get_text(await console.get(selection_path))


async def test_role_change_is_saved_and_audited(factory, console, door):
    values = {"name": door.name, "position": "1", "allowed_roles": ["operator", "manager"]}
    await console.submit(f"/admin/doors/{door.id}", values)
    assert (await factory.reload(door)).allowed_roles == ["manager", "operator"]
    [entry] = await factory.list_rows(AuditEntry)
    assert entry.new_values == {"allowed_roles": ["manager", "operator"]}


async def test_stale_form_does_not_restore_a_removed_role(factory, console, door):
    path = f"/admin/doors/{door.id}"
    values = read_form_values(await console.get(path))
    await factory.update(door, allowed_roles=["manager"])
    await console.submit(path, values | {"name": "Gate"})
    door = await factory.reload(door)
    assert (door.name, door.allowed_roles) == ("Gate", ["manager"])


async def test_door_needs_a_role(console, door):
    response = await console.submit(f"/admin/doors/{door.id}", {"name": "Gate", "position": "1"})
    assert get_field_error(response, "allowed_roles") == "Choose at least one."


async def test_removed_door_can_be_added_again(factory, console, door, select_first_door):
    await console.submit(f"/admin/doors/{door.id}/remove")
    await select_first_door()
    [current_door] = await factory.list_rows(Door, Door.controller_id.is_not(None))
    assert current_door.id != door.id
