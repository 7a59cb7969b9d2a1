from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.core.settings import Settings


async def provide_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's transaction: committed on return, rolled back on an exception."""
    async with request.app.state.session_factory() as session:
        yield session
        await session.commit()


async def provide_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def provide_client_address(request: Request) -> str:
    """Return the peer's IP address, which uvicorn takes from a trusted proxy's headers."""
    return request.client.host if request.client else "unknown"


# scope="function" commits before the response is sent, so a failed commit is reported.
DatabaseSession = Annotated[AsyncSession, Depends(provide_session, scope="function")]
AppSettings = Annotated[Settings, Depends(provide_settings)]
ClientAddress = Annotated[str, Depends(provide_client_address)]
