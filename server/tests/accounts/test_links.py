import asyncio
from datetime import timedelta

import pytest

from frontrack.auth.models import SignInFailure
from frontrack.core.clock import get_now
from frontrack.jobs import JobContext, deliver_mail
from frontrack.staff_administration.links import hash_token
from frontrack.staff_administration.models import PasswordLink
from tests.accounts.steps import (
    NEW_PASSWORD,
    create_reset_link,
    edit_account,
    get_token,
    invite,
    receive_link,
    request_access,
    request_reset,
    run_action,
    set_password,
)
from tests.support.api import get_status_codes, sign_in
from tests.support.console import get_field_error, get_text
from tests.support.mail import deliver_to_outbox


@pytest.fixture
async def link(anonymous, factory, staff):
    return await create_reset_link(anonymous, factory, staff)


async def test_reset_replaces_the_password(anonymous, anonymous_console, staff, link):
    await set_password(anonymous_console, link)
    assert (await sign_in(anonymous, staff.email)).status_code == 401
    assert (await sign_in(anonymous, staff.email, NEW_PASSWORD)).status_code == 200


async def test_reset_ends_all_sessions(anonymous_console, staff_client, link):
    await set_password(anonymous_console, link)
    assert (await staff_client.get("/me")).status_code == 401


async def test_reset_clears_sign_in_failures(anonymous, anonymous_console, factory, staff, link):
    await sign_in(anonymous, staff.email, "wrong password")
    await set_password(anonymous_console, link)
    assert await factory.list_rows(SignInFailure) == []


async def test_asking_for_a_reset_changes_nothing(anonymous, staff, staff_client, link):
    assert (await staff_client.get("/me")).status_code == 200
    assert (await sign_in(anonymous, staff.email)).status_code == 200


async def test_reset_does_not_reveal_an_existing_email(anonymous, staff):
    responses = [await request_reset(anonymous, email) for email in (staff.email, "x@example.com")]
    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


async def test_deactivated_account_is_mailed_no_reset(anonymous, factory):
    await request_reset(anonymous, (await factory.create_user(active=False)).email)
    assert await deliver_to_outbox(factory) == []


async def test_console_form_mails_a_reset(anonymous_console, factory, admin):
    await anonymous_console.submit("/admin/forgot-password", {"email": admin.email})
    assert [message.recipient for message in await deliver_to_outbox(factory)] == [admin.email]


async def test_admin_mails_a_reset(console, factory, staff):
    await run_action(console, staff, "send-link")
    (message,) = await deliver_to_outbox(factory)
    assert message.content.subject == "Reset your Frontrack password"


async def test_link_does_not_exist_before_its_mail_is_sent(anonymous, factory, staff):
    await request_reset(anonymous, staff.email)
    assert await factory.list_rows(PasswordLink) == []


async def test_only_the_hash_of_the_token_is_stored(factory, link):
    (stored,) = await factory.list_rows(PasswordLink)
    assert stored.token_hash == hash_token(get_token(link))


async def test_link_ignores_the_host_header(anonymous, factory, staff):
    anonymous.headers["Host"] = "other.example"
    link = await create_reset_link(anonymous, factory, staff)
    assert link.startswith("http://localhost/admin/set-password?")


async def test_page_sends_no_referrer_and_is_not_cached(anonymous_console, link):
    headers = (await anonymous_console.get(link)).headers
    assert (headers["Referrer-Policy"], headers["Cache-Control"]) == ("no-referrer", "no-store")


async def test_opening_a_link_does_not_consume_it(anonymous_console, link):
    await anonymous_console.get(link)
    assert "Your password is set" in get_text(await set_password(anonymous_console, link))


async def test_reused_link_is_refused(anonymous, anonymous_console, staff, link):
    await set_password(anonymous_console, link)
    response = await set_password(anonymous_console, link, "a second password")
    assert "already been used" in get_text(response)
    assert (await sign_in(anonymous, staff.email, NEW_PASSWORD)).status_code == 200


async def test_link_is_consumed_once_by_simultaneous_posts(anonymous_console, link):
    await anonymous_console.get(link)
    responses = await asyncio.gather(*(set_password(anonymous_console, link) for _ in range(4)))
    assert get_status_codes(responses) == [200, 410, 410, 410]


@pytest.mark.parametrize("token", ["", "unknown", "\0", "é" * 500])
async def test_unknown_token_is_refused(anonymous_console, token):
    response = await anonymous_console.get("/admin/set-password", params={"token": token})
    assert "no longer works" in get_text(response)


async def assert_link_expires_after(console, link, time_machine, lifetime):
    expires_at = get_now() + lifetime
    time_machine.move_to(expires_at - timedelta(minutes=1))
    assert (await console.get(link)).status_code == 200
    time_machine.move_to(expires_at)
    assert "has expired" in get_text(await set_password(console, link))


async def test_reset_link_expires_after_1_hour(anonymous_console, link, time_machine):
    await assert_link_expires_after(anonymous_console, link, time_machine, timedelta(hours=1))


async def test_invitation_link_expires_after_72_hours(console, factory, club, time_machine):
    await invite(console, club)
    link = await receive_link(factory)
    await assert_link_expires_after(console, link, time_machine, timedelta(hours=72))


async def test_request_link_expires_after_72_hours(anonymous, console, factory, time_machine):
    await request_access(anonymous)
    link = await receive_link(factory)
    await assert_link_expires_after(console, link, time_machine, timedelta(hours=72))


async def test_setting_a_password_revokes_other_links(anonymous, console, factory, staff, link):
    await set_password(console, await create_reset_link(anonymous, factory, staff))
    assert (await set_password(console, link)).status_code == 410


async def test_changing_the_email_revokes_links(console, staff, link):
    await edit_account(console, staff, email="new@example.com")
    assert (await set_password(console, link)).status_code == 410


async def test_link_stays_revoked_after_reactivation(console, staff, link):
    await run_action(console, staff, "deactivate")
    await run_action(console, staff, "reactivate")
    assert (await set_password(console, link)).status_code == 410


async def test_email_change_during_delivery_revokes_the_link(anonymous, console, factory, staff):
    links = []

    class EditingSender:
        async def send(self, recipient, content):
            await edit_account(console, staff, email="new@example.com")
            links.append(content.button.url)

    await request_reset(anonymous, staff.email)
    await deliver_mail(JobContext(factory.session_factory, factory.settings, EditingSender()))
    assert (await set_password(console, links[0])).status_code == 410


@pytest.mark.parametrize(
    ("password", "expected_error"),
    [("x" * 9, "Enter at least 10 characters."), ("x" * 129, "Enter at most 128 characters.")],
)
async def test_password_length_is_limited(anonymous_console, link, password, expected_error):
    response = await set_password(anonymous_console, link, password)
    assert get_field_error(response, "password") == expected_error


async def test_mismatched_confirmation_keeps_the_link(anonymous_console, link):
    response = await set_password(anonymous_console, link, confirmation="something else")
    assert get_field_error(response, "confirmation") == "The two passwords don’t match."
    assert (await anonymous_console.get(link)).status_code == 200
