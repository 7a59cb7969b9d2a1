import asyncio
from datetime import datetime, timedelta

import pytest

from frontrack.auth.models import StaffSession
from frontrack.auth.passwords import hash_password
from frontrack.core.clock import get_now
from frontrack.reservations.service import lock_calendar
from tests.support.api import get_error, sign_in
from tests.support.factory import PASSWORD


async def test_token_opens_me_with_clubs(anonymous, staff):
    token = (await sign_in(anonymous, staff.email)).json()["token"]
    me = (await anonymous.get("/me", headers={"Authorization": f"Bearer {token}"})).json()
    assert (me["name"], [club["name"] for club in me["clubs"]]) == ("Luis Ortega", ["Riverside"])


async def test_session_lasts_twelve_hours(anonymous, staff):
    expires_at = datetime.fromisoformat((await sign_in(anonymous, staff.email)).json()["expiresAt"])
    assert abs(expires_at - get_now() - timedelta(hours=12)) < timedelta(minutes=1)


async def test_email_ignores_case_and_outer_spaces(anonymous, staff):
    assert (await sign_in(anonymous, f"  {staff.email.upper()} ")).status_code == 200


async def test_unknown_email_and_wrong_password_get_the_same_response(anonymous, staff):
    unknown_email = await sign_in(anonymous, "nobody@example.com")
    wrong_password = await sign_in(anonymous, staff.email, "wrong password")
    assert unknown_email.status_code == wrong_password.status_code == 401
    assert unknown_email.json() == wrong_password.json()


async def test_wrong_multibyte_password_is_401(anonymous, staff):
    response = await sign_in(anonymous, staff.email, "密" * 100)
    assert get_error(response) == (401, "invalid_credentials")


async def test_password_is_compared_past_72_bytes(anonymous, factory):
    user = await factory.create_user(password_hash=await hash_password("a" * 80 + "b"))
    assert (await sign_in(anonymous, user.email, "a" * 80 + "c")).status_code == 401


async def test_account_without_password_cannot_sign_in(anonymous, factory):
    user = await factory.create_user(password_hash=None)
    assert (await sign_in(anonymous, user.email)).status_code == 401


@pytest.mark.parametrize("flag", ["approved", "active"])
async def test_account_without_access_gets_no_session(anonymous, factory, flag):
    user = await factory.create_user(**{flag: False})
    response = await sign_in(anonymous, user.email)
    assert get_error(response) == (403, "account_not_approved")
    assert await factory.list_rows(StaffSession) == []


async def test_wrong_password_does_not_reveal_an_unapproved_account(anonymous, factory):
    user = await factory.create_user(approved=False)
    assert (await sign_in(anonymous, user.email, "wrong password")).status_code == 401


async def test_email_does_not_name_another_lock(anonymous, session_factory, club):
    async with session_factory.begin() as session, asyncio.timeout(30):
        await lock_calendar(session, club.id)
        credentials = {"email": f"calendar:{club.id}", "password": PASSWORD}
        response = await anonymous.post("/auth/sign-in", json=credentials)

    assert response.status_code == 401
