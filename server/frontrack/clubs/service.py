from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.clubs.models import Club
from frontrack.core.errors import NotFoundError


async def list_clubs(session: AsyncSession) -> list[Club]:
    """Return every club of the franchise. For admins; app users have `Principal.clubs`."""
    return list(await session.scalars(select(Club).order_by(Club.name)))


async def get_club(session: AsyncSession, club_id: UUID) -> Club:
    club = await session.get(Club, club_id)
    if club is None:
        raise NotFoundError(f"No club has id {club_id}")
    return club
