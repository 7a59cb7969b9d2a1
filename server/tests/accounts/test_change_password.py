import pytest

from tests.accounts.steps import NEW_PASSWORD, create_reset_link, set_password
from tests.support.api import sign_in
from tests.support.factory import PASSWORD


async def change_password(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return await client.post("/auth/change-password", json=body)


@pytest.mark.parametrize("new_password", [NEW_PASSWORD, " outer spaces ", "密" * 128])
async def test_new_password_signs_in(anonymous, staff, staff_client, new_password):
    await change_password(staff_client, new_password=new_password)
    assert (await sign_in(anonymous, staff.email, new_password)).status_code == 200


async def test_this_session_continues(staff_client):
    await change_password(staff_client)
    assert (await staff_client.get("/me")).status_code == 200


async def test_other_sessions_end(staff, staff_client, create_client):
    other_client = await create_client(staff)
    await change_password(staff_client)
    assert (await other_client.get("/me")).status_code == 401


async def test_links_are_revoked(anonymous, anonymous_console, factory, staff, staff_client):
    link = await create_reset_link(anonymous, factory, staff)
    await change_password(staff_client)
    assert (await set_password(anonymous_console, link)).status_code == 410


async def test_wrong_current_password_is_a_field_error(staff_client):
    response = await change_password(staff_client, "wrong password")
    assert (response.status_code, *response.json()["fieldErrors"]) == (422, "currentPassword")


async def test_short_new_password_is_a_field_error(staff_client):
    response = await change_password(staff_client, new_password="x" * 9)
    assert (response.status_code, *response.json()["fieldErrors"]) == (422, "newPassword")


async def test_guesses_have_the_sign_in_limit(staff_client):
    for _ in range(10):
        await change_password(staff_client, "wrong password")
    assert (await change_password(staff_client)).status_code == 429
