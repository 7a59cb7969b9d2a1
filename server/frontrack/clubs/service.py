from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.clubs.models import Club
from frontrack.core.rows import get_row


async def list_clubs(session: AsyncSession) -> list[Club]:
    """Return every club of the franchise. For admins; app users have `Principal.clubs`."""
    return list(await session.scalars(select(Club).order_by(Club.name)))


async def get_club(session: AsyncSession, club_id: UUID) -> Club:
    return await get_row(session, Club, club_id)
