from frontrack.core.clock import get_now
from tests.doors.support import poll_once, request_mode, request_unlock


async def test_unlock_publishes_the_events_topic(staff_client, club, door, collect_changes):
    await request_unlock(staff_client, door)
    assert await collect_changes() == {("accessEvents", club.id)}


async def test_mode_change_publishes_both_topics(manager_client, club, door, collect_changes):
    await request_mode(manager_client, door, "unlocked")
    assert await collect_changes() == {("accessEvents", club.id), ("doors", club.id)}


async def test_polled_badge_publishes_the_events_topic(
    poller, club, door, fake, fake_door, collect_changes
):
    await poll_once(poller)
    fake.device.present_badge(fake_door, "visitor")
    await poll_once(poller)
    assert await collect_changes() == {("accessEvents", club.id)}


async def test_door_coming_online_publishes_the_doors_topic(
    factory, poller, club, door, collect_changes
):
    await factory.update(door, offline_since=get_now())
    await poll_once(poller)
    assert await collect_changes() == {("doors", club.id)}


async def test_poll_without_a_change_publishes_nothing(poller, door, collect_changes):
    await poll_once(poller)
    assert await collect_changes() == set()
