from fastapi import APIRouter

from frontrack.auth import sign_in as sign_in_service
from frontrack.auth.dependencies import CurrentPrincipal
from frontrack.auth.models import Audience
from frontrack.auth.schemas import SignInRequest, SignInResponse
from frontrack.auth.sessions import revoke_session
from frontrack.core.dependencies import AppSettings, ClientAddress, DatabaseSession
from frontrack.core.errors import ApiError, describe_errors
from frontrack.staff.schemas import StaffUserResponse

public_router = APIRouter(tags=["auth"])
router = APIRouter(tags=["auth"])


@public_router.post("/auth/sign-in", responses=describe_errors(401, 403, 429))
async def sign_in(
    body: SignInRequest, session: DatabaseSession, settings: AppSettings, ip_address: ClientAddress
) -> SignInResponse:
    result = await sign_in_service.sign_in(session, settings, body, ip_address, Audience.APP)
    if isinstance(result, ApiError):
        await session.commit()
        raise result
    return SignInResponse.model_validate(result)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(principal: CurrentPrincipal, session: DatabaseSession) -> None:
    await revoke_session(session, principal)


@router.get("/me")
async def get_me(principal: CurrentPrincipal) -> StaffUserResponse:
    return StaffUserResponse.model_validate(principal.user)
