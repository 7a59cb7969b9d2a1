from contextlib import aclosing

import pytest

from dev.server.fake_controller.device import CARD_NUMBER
from frontrack.core.clock import get_now
from frontrack.doors.drivers.axis_events import BATCH_SIZE, START_CURSOR
from frontrack.doors.poller import Poller
from tests.doors.support import list_events, poll_once


@pytest.fixture
async def present_badge(poller, door, fake, fake_door):
    """Return a function that logs a badge, after the first poll has set the cursor."""
    await poll_once(poller)

    def present(name="Marcus Webb", denial_reason="", token=None):
        fake.device.user_names[token or f"user:{name}"] = name
        fake.device.present_badge(fake_door, token or f"user:{name}", denial_reason)
        return fake.device.event_log[-1]

    return present


async def poll_labels(factory, poller):
    await poll_once(poller)
    return [event.actor_label for event in await list_events(factory)]


async def test_first_poll_starts_at_the_end_of_the_log(factory, poller, door, fake, fake_door):
    fake.device.present_badge(fake_door, "earlier")
    await poll_once(poller)
    assert await poll_labels(factory, poller) == []


@pytest.mark.parametrize("user", [{"token": "000042"}, {"name": "000042"}])
async def test_user_is_linked_by_member_number(factory, poller, club, door, present_badge, user):
    member = await factory.create_member(club, member_number="000042", first_name="José")
    present_badge(**user)
    await poll_once(poller)
    [event] = await list_events(factory)
    assert (event.kind, event.result, event.door_id) == ("member_entry", "granted", door.id)
    assert (event.member_id, event.actor_label) == (member.id, "José Webb")


async def test_member_of_another_club_is_not_linked(factory, poller, other_club, present_badge):
    await factory.create_member(other_club, member_number="000042")
    present_badge("Cleaning crew", token="000042")
    await poll_once(poller)
    [event] = await list_events(factory)
    assert (event.member_id, event.actor_label) == (None, "Cleaning crew")


@pytest.mark.parametrize(
    ("reason", "expected_detail"),
    [("CredentialExpired", "Badge expired"), (f"Card {CARD_NUMBER}", "Refused by the door")],
)
async def test_denial_has_a_reason_and_no_card_number(
    factory, poller, present_badge, reason, expected_detail
):
    present_badge(denial_reason=reason)
    await poll_once(poller)
    [event] = await list_events(factory)
    assert (event.kind, event.result, event.detail) == ("denied", "denied", expected_detail)


async def test_deleted_user_does_not_hide_the_other_names(factory, poller, fake, present_badge):
    for name in ("Ana", "Ben", "Cleo"):
        present_badge(name)
    del fake.device.user_names["user:Ben"]
    assert await poll_labels(factory, poller) == ["Ana", "Unknown badge", "Cleo"]


async def test_other_topics_and_other_doors_are_skipped(factory, poller, fake, present_badge):
    fake.device.log_event({"topic0": "AccessControl", "topic1": "AccessTaken"})
    fake.device.present_badge(fake.device.doors[1], "at a door that was not added")
    present_badge("Ana")
    assert await poll_labels(factory, poller) == ["Ana"]


async def test_malformed_row_does_not_block_the_log(factory, poller, present_badge):
    present_badge("Ana")["UtcTime"] = "yesterday"
    present_badge("B\x00en", token="ben")
    assert await poll_labels(factory, poller) == ["Ben"]


async def test_time_without_a_fraction_is_read(factory, poller, present_badge):
    present_badge()["UtcTime"] = "2020-01-05T09:13:23Z"
    await poll_once(poller)
    [event] = await list_events(factory)
    assert event.occurred_at.isoformat() == "2020-01-05T09:13:23+00:00"


async def test_future_time_is_limited_to_the_present(factory, poller, present_badge):
    present_badge()["UtcTime"] = "2150-01-01T00:00:00Z"
    await poll_once(poller)
    [event] = await list_events(factory)
    assert event.occurred_at <= get_now()


async def test_backlog_of_several_batches_is_read_in_one_poll(factory, poller, present_badge):
    for _ in range(2 * BATCH_SIZE + 1):
        present_badge()
    assert len(await poll_labels(factory, poller)) == 2 * BATCH_SIZE + 1


async def test_restart_loses_and_repeats_no_event(
    factory, session_factory, settings, poller, present_badge
):
    present_badge("Before")
    await poll_once(poller)
    present_badge("While stopped")
    async with aclosing(Poller(session_factory, settings)) as restarted_poller:
        assert await poll_labels(factory, restarted_poller) == ["Before", "While stopped"]


async def test_rows_that_are_read_twice_are_stored_once(factory, poller, controller, present_badge):
    present_badge("Ana")
    await poll_once(poller)
    await factory.update(controller, event_cursor=START_CURSOR)
    assert await poll_labels(factory, poller) == ["Ana"]


@pytest.mark.parametrize("new_names", [["C"], ["C", "D", "E"]], ids=["shorter", "longer"])
async def test_cleared_log_is_read_from_its_start(factory, poller, fake, present_badge, new_names):
    present_badge("A")
    present_badge("B")
    await poll_once(poller)
    fake.device.event_log.clear()
    for name in new_names:
        present_badge(name)
    await poll_once(poller)
    assert await poll_labels(factory, poller) == ["A", "B", *new_names]


async def test_failed_lookup_leaves_the_event_for_the_next_poll(
    factory, poller, fake, present_badge
):
    present_badge("Ana")
    operations = fake.device.operations.copy()
    del fake.device.operations["pacsaxis:GetAccessPointList"]
    await poll_once(poller)
    fake.device.operations = operations
    assert await poll_labels(factory, poller) == ["Ana"]
