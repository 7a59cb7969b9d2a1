"""Door rows that point at a fake controller, and the listener that serves it."""

import asyncio
from functools import cache

from dev.server.fake_controller.application import FakeController
from dev.server.fake_controller.device import Device, FakeDoor
from dev.server.loopback_listener import LoopbackListener
from dev.server.processes import wait_until
from frontrack.doors.deadline import COMMAND_TIMEOUT_SECONDS
from frontrack.doors.models import AccessEvent, AuthScheme, Controller, Door
from frontrack.doors.passwords import encrypt_password

USERNAME = "root"
PASSWORD = "controller pässword"


class SharedListener(LoopbackListener):
    """Serves each test's `application` in turn, because stopping a listener takes 0.2 s."""

    def __init__(self):
        self.application = None
        super().__init__(self.forward_request)

    async def forward_request(self, scope, receive, send):
        await self.application(scope, receive, send)


@cache
def get_shared_listener():
    return SharedListener()


def serve_application(application):
    get_shared_listener().application = application


def serve_fake(*door_names):
    fake = FakeController(Device([FakeDoor(name) for name in door_names]), USERNAME, PASSWORD)
    serve_application(fake)
    return fake


async def create_controller(factory, club, password=PASSWORD, **values):
    defaults = {
        "name": "Lobby A1601",
        "url": get_shared_listener().url,
        "auth_scheme": AuthScheme.DIGEST,
        "username": USERNAME,
        "encrypted_password": encrypt_password(factory.settings, password),
    }
    return await factory.add(Controller(club_id=club.id, **defaults | values))


async def create_door(factory, controller, name="Main entrance", **values):
    defaults = {
        "club_id": controller.club_id,
        "controller_id": controller.id,
        "controller_token": FakeDoor(name).token,
        "allowed_roles": ["staff", "manager", "operator"],
    }
    return await factory.add(Door(name=name, **defaults | values))


async def create_event(factory, door, **values):
    defaults = {"kind": "member_entry", "result": "granted", "actor_label": "Marcus Webb"}
    return await factory.add(
        AccessEvent(door_id=door.id, club_id=door.club_id, **defaults | values)
    )


async def list_events(factory):
    return await factory.list_rows(AccessEvent, order_by=AccessEvent.occurred_at)


def request_unlock(client, door, club_id=None):
    return client.post(f"/doors/{door.id}/unlock", json={"clubId": str(club_id or door.club_id)})


def request_mode(client, door, mode):
    return client.patch(f"/doors/{door.id}/mode", json={"mode": mode})


def advance_event_loop_clock(seconds):
    """Fire the timers of the next `seconds` now. Permanent, so that the clock stays monotonic."""
    loop = asyncio.get_running_loop()
    get_time = loop.time
    loop.time = lambda: get_time() + seconds


async def await_after_deadline(request, has_reached_controller):
    """Send `request`, skip the wait for its deadline, and return its response."""
    task = asyncio.create_task(request)
    await wait_until(has_reached_controller)
    advance_event_loop_clock(COMMAND_TIMEOUT_SECONDS)
    return await task


async def poll_once(poller):
    await poller.start_polls()
    await asyncio.gather(*poller.tasks.values())
