"""Change notifications. PostgreSQL delivers them when the transaction commits."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.schemas import ApiModel

CLUB_CHANNEL = "club_changes"
ACCOUNT_CHANNEL = "account_changes"


class Topic(StrEnum):
    TOURS = "tours"
    MEMBERS = "members"
    SCHEDULE = "schedule"
    BOOKINGS = "bookings"
    DOORS = "doors"
    ACCESS_EVENTS = "accessEvents"


class ClubChange(ApiModel):
    topic: Topic
    club_id: UUID


async def publish_club_change(session: AsyncSession, topic: Topic, club_id: UUID) -> None:
    """Make open apps refetch the data of `topic` at `club_id`."""
    payload = ClubChange(topic=topic, club_id=club_id).model_dump_json()
    await session.execute(select(func.pg_notify(CLUB_CHANNEL, payload)))


async def publish_account_change(session: AsyncSession, staff_id: UUID) -> None:
    """Close the WebSockets of `staff_id`, which makes their apps reload /me."""
    await session.execute(select(func.pg_notify(ACCOUNT_CHANNEL, str(staff_id))))
