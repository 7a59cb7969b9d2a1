from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from frontrack.core.dependencies import DatabaseSession
from frontrack.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]
    database: Literal["ok"]


@router.get("/health")
async def get_health(session: DatabaseSession) -> Health:
    """Answer 200 when the database answers, and 503 `database_unavailable` otherwise."""
    await session.execute(select(1))
    return Health(status="ok", database="ok")
