"""Runs the fake controllers and the real poller inside the dev server."""

import asyncio
import random
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, aclosing, asynccontextmanager

import click
from fastapi import Depends, FastAPI, HTTPException
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.routing import Mount

from dev.server.fake_controller.application import FakeController
from dev.server.fake_controller.device import Device, FakeDoor
from dev.server.logins import PASSWORD
from dev.server.loopback_listener import LoopbackListener
from dev.server.outbox import require_loopback_client
from dev.server.seed.access_events import (
    BADGE_DENIALS,
    choose_door_name,
    choose_member,
    seed_access_events,
)
from dev.server.seed.doors import DOORS_BY_CLUB, seed_doors
from dev.server.seed.identifiers import create_seed_id
from dev.server.tasks import run_in_background
from frontrack.core.schemas import ApiModel
from frontrack.doors.drivers.axis import MODES_BY_ACTION
from frontrack.doors.models import Controller, Door
from frontrack.doors.poller import run_poller
from frontrack.members.models import Member

# The username of the fake that the seed leaves for a developer to add through the console.
SPARE_USERNAME = "spare"
BADGE_INTERVAL_SECONDS = (45, 120)
ACTIONS_BY_MODE = {mode: action for action, mode in MODES_BY_ACTION.items()}


class BadgeRequest(ApiModel):
    door: str
    # A member number, or anyone else's name.
    holder: str
    denial_reason: str = ""


def create_devices(*, is_seeded: bool) -> dict[str, Device]:
    """Create the devices, keyed by their usernames."""
    spare_doors = [
        FakeDoor("Lobby"),
        FakeDoor("Side gate"),
        FakeDoor("Plant room", has_timing_override=False),
    ]
    return {SPARE_USERNAME: Device(spare_doors)} | {
        club_name.lower(): Device([FakeDoor(door.name, door.behavior) for door in templates])
        for club_name, templates in DOORS_BY_CLUB.items()
        if is_seeded
    }


async def restore_device(session: AsyncSession, username: str, device: Device, url: str) -> None:
    """Point the fake's controller row at this run's port, and give the fake its stored modes."""
    controller_id = await session.scalar(
        select(Controller.id)
        .where(Controller.username == username, Controller.url.like("http://127.0.0.1:%"))
        .limit(1)
    )
    if controller_id is None:
        return
    await session.execute(update(Controller).where(Controller.id == controller_id).values(url=url))
    for door in await session.scalars(select(Door).where(Door.controller_id == controller_id)):
        device.get_door(door.controller_token).action = ACTIONS_BY_MODE[door.persistent_mode]


async def list_members(session: AsyncSession, club_name: str) -> list[Member]:
    club_id = create_seed_id("club", club_name)
    query = select(Member).where(Member.home_club_id == club_id).order_by(Member.member_number)
    return list(await session.scalars(query))


async def present_random_badges(device: Device, club_name: str, members: list[Member]) -> None:
    generator = random.Random()
    doors_by_name = {door.name: door for door in device.doors}
    while True:
        await asyncio.sleep(generator.uniform(*BADGE_INTERVAL_SECONDS))
        member = choose_member(generator, members)
        device.user_names[member.member_number] = member.full_name
        door = doors_by_name[choose_door_name(generator, club_name)]
        device.present_badge(door, member.member_number, BADGE_DENIALS.get(member.status, ""))


def create_control_app(devices: dict[str, Device], urls: dict[str, str]) -> FastAPI:
    app = FastAPI(openapi_url=None, dependencies=[Depends(require_loopback_client)])

    @app.get("/")
    async def list_urls() -> dict[str, str]:
        return urls

    @app.post("/{username}/badges", status_code=204)
    async def present_badge(username: str, badge: BadgeRequest) -> None:
        device = devices.get(username)
        door = device and device.find_door(FakeDoor(badge.door).token)
        if not device or not door:
            raise HTTPException(404, f"No fake named {username} has the door {badge.door}")
        device.user_names[badge.holder] = badge.holder
        device.present_badge(door, badge.holder, badge.denial_reason)

    return app


@asynccontextmanager
async def run_door_simulation(app: FastAPI, *, is_seeded: bool) -> AsyncIterator[None]:
    session_factory, settings = app.state.session_factory, app.state.settings
    devices = create_devices(is_seeded=is_seeded)
    urls = {}
    coroutines = []
    async with AsyncExitStack() as stack:
        for username, device in devices.items():
            listener = LoopbackListener(FakeController(device, username, PASSWORD))
            await stack.enter_async_context(aclosing(listener))
            urls[username] = listener.url

        async with session_factory.begin() as session:
            for club_name in DOORS_BY_CLUB if is_seeded else ():
                username = club_name.lower()
                members = await list_members(session, club_name)
                await seed_doors(session, settings, club_name, urls[username])
                await seed_access_events(session, club_name, members)
                coroutines.append(present_random_badges(devices[username], club_name, members))
            for username, device in devices.items():
                await restore_device(session, username, device, urls[username])

        # The API is mounted at "/", so only earlier routes are reached.
        app.router.routes.insert(0, Mount("/fake-controllers", create_control_app(devices, urls)))
        click.echo(f"Spare door controller: {urls[SPARE_USERNAME]}, username {SPARE_USERNAME}")
        async with run_in_background([*coroutines, run_poller(session_factory, settings)]):
            yield
