from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.logins import PASSWORD, get_email
from dev.server.seed.identifiers import create_seed_id
from frontrack.auth.passwords import hash_password
from frontrack.clubs.models import Club
from frontrack.staff.models import StaffUser
from frontrack.staff.permissions import ROLE_PRESETS, Permission, Role

CLUBS = (
    ("Riverside", "Austin", "America/Chicago"),
    ("Northgate", "Denver", "America/Denver"),
    ("Harbor Point", "San Diego", "America/Los_Angeles"),
)


@dataclass(frozen=True)
class AccountTemplate:
    name: str
    club_names: tuple[str, ...] = ()
    role: Role = Role.STAFF
    permissions: tuple[Permission, ...] | None = None
    approved: bool = True
    active: bool = True
    is_admin: bool = False


ACCOUNTS = {
    "staff": AccountTemplate("Luis Ortega", ("Riverside",)),
    "multi-club-staff": AccountTemplate("Kim Novak", ("Riverside", "Northgate")),
    "trainer": AccountTemplate(
        "Theo Brandt", ("Riverside",), permissions=(Permission.SCHEDULE_VIEW, Permission.TOURS_VIEW)
    ),
    "manager": AccountTemplate("Dana Reyes", ("Riverside",), Role.MANAGER),
    "operator": AccountTemplate(
        "Asha Patel", ("Riverside", "Northgate", "Harbor Point"), Role.OPERATOR
    ),
    "pending": AccountTemplate("Sam Whitfield", permissions=(), approved=False),
    "inactive": AccountTemplate("Pete Larsen", ("Riverside",), active=False),
    "admin": AccountTemplate("Morgan Ellis", permissions=(), is_admin=True),
}


@dataclass(frozen=True)
class SeedAccounts:
    """Clubs by their seeded name, and users by their login."""

    clubs: dict[str, Club]
    users: dict[str, StaffUser]

    @property
    def busy_clubs(self) -> list[Club]:
        return [self.clubs["Riverside"], self.clubs["Northgate"]]


async def seed_accounts(session: AsyncSession) -> SeedAccounts:
    clubs = {}
    for name, city, timezone in CLUBS:
        club_id = create_seed_id("club", name)
        clubs[name] = await session.get(Club, club_id) or Club(
            id=club_id, name=name, city=city, timezone=timezone
        )

    password_hash = await hash_password(PASSWORD)
    users = {}
    for login, template in ACCOUNTS.items():
        user_id = create_seed_id("staff", login)
        permissions = template.permissions
        users[login] = await session.get(StaffUser, user_id) or StaffUser(
            id=user_id,
            name=template.name,
            email=get_email(login),
            password_hash=password_hash,
            approved=template.approved,
            active=template.active,
            is_admin=template.is_admin,
            role=template.role,
            permissions=list(ROLE_PRESETS[template.role] if permissions is None else permissions),
            clubs=[clubs[name] for name in template.club_names],
        )

    session.add_all([*clubs.values(), *users.values()])
    await session.flush()
    return SeedAccounts(clubs, users)
