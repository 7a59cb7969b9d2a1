from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.fake_controller.device import Behavior, FakeDoor
from dev.server.logins import PASSWORD
from dev.server.seed.identifiers import create_seed_id
from frontrack.core.clock import get_now
from frontrack.core.settings import Settings
from frontrack.doors.drivers.axis_events import START_CURSOR
from frontrack.doors.models import AuthScheme, Controller, Door, DoorMode
from frontrack.doors.passwords import encrypt_password
from frontrack.staff.permissions import Role

OFFLINE_DURATION = timedelta(minutes=43)


@dataclass(frozen=True)
class DoorTemplate:
    name: str
    mode: DoorMode = DoorMode.LOCKED
    behavior: Behavior = Behavior.ANSWERS
    allowed_roles: tuple[Role, ...] = tuple(Role)
    # The door's share of members' badges.
    traffic_weight: int = 0


DOORS_BY_CLUB = {
    "Riverside": (
        DoorTemplate("Main entrance", traffic_weight=6),
        DoorTemplate("Pool deck", DoorMode.UNLOCKED, traffic_weight=1),
        DoorTemplate("Studio B", DoorMode.SCHEDULED, Behavior.IGNORES_EVERYTHING),
        DoorTemplate("Loading dock", behavior=Behavior.IGNORES_COMMANDS),
        DoorTemplate("Storage room", behavior=Behavior.REFUSES_COMMANDS),
        DoorTemplate("Office", allowed_roles=(Role.MANAGER, Role.OPERATOR)),
    ),
    "Northgate": (
        DoorTemplate("Front doors", traffic_weight=5),
        DoorTemplate("Garage entrance", traffic_weight=2),
        DoorTemplate("Recovery lounge", DoorMode.SCHEDULED, traffic_weight=1),
    ),
}


def get_door_id(club_name: str, door_name: str) -> UUID:
    return create_seed_id("door", club_name, door_name)


async def seed_doors(session: AsyncSession, settings: Settings, club_name: str, url: str) -> None:
    """Add the club's controller, which is the fake at `url`, and its doors."""
    club_id = create_seed_id("club", club_name)
    controller_id = create_seed_id("controller", club_name)
    templates = DOORS_BY_CLUB[club_name]
    # A removed door keeps its row, so this also respects a controller that was removed.
    if await session.get(Door, get_door_id(club_name, templates[0].name)):
        return
    session.add(
        Controller(
            id=controller_id,
            club_id=club_id,
            name=f"{club_name} A1601",
            url=url,
            auth_scheme=AuthScheme.DIGEST,
            username=club_name.lower(),
            encrypted_password=encrypt_password(settings, PASSWORD),
            event_cursor=START_CURSOR,
        )
    )
    for position, template in enumerate(templates, start=1):
        is_offline = template.behavior is Behavior.IGNORES_EVERYTHING
        session.add(
            Door(
                id=get_door_id(club_name, template.name),
                club_id=club_id,
                name=template.name,
                position=position,
                controller_id=controller_id,
                controller_token=FakeDoor(template.name).token,
                persistent_mode=template.mode,
                offline_since=get_now() - OFFLINE_DURATION if is_offline else None,
                allowed_roles=list(template.allowed_roles),
            )
        )
