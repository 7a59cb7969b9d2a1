from datetime import timedelta

import jwt

from frontrack.auth.models import Audience
from frontrack.auth.sessions import revoke_all_sessions
from frontrack.core.clock import get_now


async def get_me_status(client, token):
    return (await client.get("/me", headers={"Authorization": f"Bearer {token}"})).status_code


async def create_claims(factory, user):
    return jwt.decode(await factory.create_token(user), options={"verify_signature": False})


async def test_token_signed_with_another_key_is_refused(anonymous, factory, staff):
    token = jwt.encode(
        await create_claims(factory, staff), jwt.Key.load("another key" * 4, "HS256"), "HS256"
    )
    assert await get_me_status(anonymous, token) == 401


async def test_unsigned_token_is_refused(anonymous, factory, staff):
    token = jwt.encode(await create_claims(factory, staff), None, "none")
    assert await get_me_status(anonymous, token) == 401


async def test_expired_token_is_refused(staff_client, time_machine):
    time_machine.move_to(get_now() + timedelta(hours=12, seconds=1))
    assert (await staff_client.get("/me")).status_code == 401


async def test_signed_out_token_is_refused(staff_client):
    await staff_client.post("/auth/sign-out")
    assert (await staff_client.get("/me")).status_code == 401


async def test_sign_out_keeps_other_sessions(staff_client, create_client, staff):
    other_client = await create_client(staff)
    await staff_client.post("/auth/sign-out")
    assert (await other_client.get("/me")).status_code == 200


async def test_console_token_does_not_open_the_api(anonymous, factory, admin):
    token = await factory.create_token(admin, Audience.CONSOLE)
    assert await get_me_status(anonymous, token) == 401


async def test_revoked_token_of_a_deactivated_account_is_403(staff_client, factory, staff):
    await factory.update(staff, active=False)
    async with factory.session_factory.begin() as session:
        await revoke_all_sessions(session, staff.id)
    assert (await staff_client.get("/me")).json()["code"] == "account_not_approved"


async def test_permission_change_applies_to_the_next_request(staff_client, factory, staff):
    await factory.update(staff, permissions=["tours.view"])
    assert (await staff_client.get("/me")).json()["permissions"] == ["tours.view"]
