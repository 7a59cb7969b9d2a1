from functools import cache
from itertools import count

from sqlalchemy import select, update

from frontrack.auth.models import Audience
from frontrack.auth.passwords import password_context
from frontrack.auth.sessions import create_session
from frontrack.clubs.models import Club
from frontrack.members.models import Member
from frontrack.staff.models import ClubAssignment, StaffUser
from frontrack.staff.permissions import ROLE_PRESETS, Role

PASSWORD = "correct horse battery"
sequence = count(1)


@cache
def get_password_hash():
    return password_context.hash(PASSWORD)


class Factory:
    """Writes and reads rows, each call in its own committed transaction."""

    def __init__(self, session_factory, settings):
        self.session_factory = session_factory
        self.settings = settings

    async def add(self, row):
        async with self.session_factory.begin() as session:
            session.add(row)
        return row

    async def update(self, row, **values):
        model = type(row)
        async with self.session_factory.begin() as session:
            await session.execute(update(model).where(model.id == row.id).values(values))

    async def reload(self, row):
        async with self.session_factory() as session:
            return await session.get(type(row), row.id)

    async def list_rows(self, model, *conditions, order_by=None):
        async with self.session_factory() as session:
            return list(await session.scalars(select(model).where(*conditions).order_by(order_by)))

    async def create_club(self, **values):
        defaults = {
            "name": f"Club {next(sequence)}",
            "city": "Austin",
            "timezone": "America/Chicago",
        }
        return await self.add(Club(**defaults | values))

    async def create_user(self, clubs=(), role="staff", **values):
        defaults = {
            "name": "Kim Novak",
            "email": f"user{next(sequence)}@example.com",
            "password_hash": get_password_hash(),
            "approved": True,
            "permissions": list(ROLE_PRESETS[role]),
        }
        user = await self.add(StaffUser(role=Role(role), **defaults | values))
        for club in clubs:
            await self.add(ClubAssignment(staff_id=user.id, club_id=club.id))
        return user

    async def create_member(self, club, **values):
        defaults = {
            "member_number": f"{next(sequence):06}",
            "first_name": "Marcus",
            "last_name": "Webb",
        }
        return await self.add(Member(home_club_id=club.id, **defaults | values))

    async def create_token(self, user, audience=Audience.APP):
        async with self.session_factory.begin() as session:
            return create_session(session, self.settings, user, audience).token
