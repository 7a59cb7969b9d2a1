from fastapi import APIRouter, Depends

from frontrack.auth.dependencies import CurrentPrincipal
from frontrack.core.dependencies import ClientAddress, DatabaseSession
from frontrack.core.errors import describe_errors
from frontrack.staff_administration import credentials, self_service
from frontrack.staff_administration.rate_limit import limit_mail_requests
from frontrack.staff_administration.schemas import (
    AccessRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
)

public_router = APIRouter(
    tags=["accounts"], dependencies=[Depends(limit_mail_requests)], responses=describe_errors(429)
)
router = APIRouter(tags=["accounts"])


@public_router.post("/auth/request-access", status_code=204)
async def request_access(body: AccessRequest, session: DatabaseSession) -> None:
    """Email a set-password link. The response is the same whether or not the email exists."""
    await self_service.request_access(session, body)


@public_router.post("/auth/forgot-password", status_code=204)
async def request_password_reset(body: PasswordResetRequest, session: DatabaseSession) -> None:
    """Email a reset link. The response is the same whether or not the email exists."""
    await self_service.request_password_reset(session, body.email)


@router.post("/auth/change-password", status_code=204, responses=describe_errors(429))
async def change_password(
    body: PasswordChangeRequest,
    principal: CurrentPrincipal,
    session: DatabaseSession,
    ip_address: ClientAddress,
) -> None:
    """Change the password and end every other session. A wrong `currentPassword` is a 422."""
    refusal = await credentials.change_password(session, principal, body, ip_address)
    if refusal is not None:
        await session.commit()
        raise refusal
