import asyncio

import pytest

from frontrack.core.clock import get_now
from frontrack.mail.rendering import render_html
from frontrack.retention import MAIL_RETENTION, delete_expired_rows
from frontrack.staff.models import StaffUser
from tests.accounts.steps import (
    NEW_PASSWORD,
    approve,
    get_user,
    list_queue_names,
    receive_link,
    request_access,
    run_action,
    set_password,
)
from tests.support.api import get_status_codes, sign_in
from tests.support.console import get_field_error
from tests.support.mail import deliver_to_outbox


async def test_request_stays_out_of_the_queue_until_the_password_is_set(anonymous, console):
    await request_access(anonymous)
    assert await list_queue_names(console) == []


async def test_request_enters_the_queue_once_the_password_is_set(anonymous, console, factory):
    await request_access(anonymous)
    await set_password(console, await receive_link(factory))
    assert await list_queue_names(console) == ["Rosa Delgado"]


async def test_setting_the_password_does_not_approve(anonymous, anonymous_console, factory):
    await request_access(anonymous)
    await set_password(anonymous_console, await receive_link(factory))
    response = await sign_in(anonymous, "rosa@example.com", NEW_PASSWORD)
    assert response.json()["code"] == "account_not_approved"


async def test_response_does_not_reveal_an_existing_email(anonymous, staff):
    responses = [await request_access(anonymous, staff.email), await request_access(anonymous)]
    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


@pytest.mark.parametrize("approved", [True, False])
async def test_request_does_not_change_an_account_with_a_password(anonymous, factory, approved):
    user = await factory.create_user(name="Original", approved=approved)
    await request_access(anonymous, user.email.upper())
    stored = await factory.reload(user)
    assert (stored.name, stored.password_hash) == ("Original", user.password_hash)


async def test_account_with_a_password_is_mailed_no_link(anonymous, factory, staff):
    await request_access(anonymous, staff.email)
    (message,) = await deliver_to_outbox(factory)
    assert message.content.button is None


async def test_request_for_an_invited_email_resends_the_invitation(anonymous, factory, invitee):
    await request_access(anonymous, invitee.email)
    (message,) = await deliver_to_outbox(factory)
    assert message.content.paragraphs[0] == "Hi Kim Novak,"


async def test_repeated_request_corrects_the_name(anonymous, factory):
    await request_access(anonymous, name="Rsoa")
    await request_access(anonymous, name="Rosa")
    assert (await get_user(factory)).name == "Rosa"


async def test_simultaneous_requests_create_one_account(anonymous, factory):
    responses = await asyncio.gather(*(request_access(anonymous) for _ in range(4)))
    assert {response.status_code for response in responses} == {204}
    assert len(await factory.list_rows(StaffUser)) == 1


async def test_request_mail_does_not_repeat_the_name(anonymous, factory):
    await request_access(anonymous, name="Visit spam.example")
    (message,) = await deliver_to_outbox(factory)
    assert "spam" not in render_html(message.content)


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("name", "x" * 101), ("name", "a\nb"), ("email", "rosa"), ("email", "a\0@b.c")],
)
async def test_invalid_field_is_named(anonymous, field, value):
    response = await request_access(anonymous, **{field: value})
    assert list(response.json()["fieldErrors"]) == [field]


async def test_approval_grants_the_role_permissions_and_clubs(
    console, create_client, applicant, club
):
    await approve(console, applicant, club, role="manager", permissions=["doors.mode"])
    me = (await (await create_client(applicant)).get("/me")).json()
    assert (me["role"], me["permissions"]) == ("manager", ["doors.mode"])
    assert [assigned["name"] for assigned in me["clubs"]] == ["Riverside"]


async def test_approval_is_mailed_without_the_requested_name(console, factory, applicant, club):
    await approve(console, applicant, club)
    (message,) = await deliver_to_outbox(factory)
    assert message.content.subject == "Your Frontrack account is approved"
    assert "Sam" not in render_html(message.content)


async def test_approval_requires_a_club(console, applicant, club):
    response = await approve(console, applicant, club, club_ids=[])
    assert get_field_error(response, "club_ids") == "Choose at least one."


async def test_unverified_request_cannot_be_approved(anonymous, console, factory, club):
    await request_access(anonymous)
    assert (await approve(console, await get_user(factory), club)).status_code == 409


async def test_only_one_of_two_simultaneous_approvals_applies(console, applicant, club):
    await console.get("/admin/staff")
    responses = await asyncio.gather(*(approve(console, applicant, club) for _ in range(2)))
    assert get_status_codes(responses) == [200, 409]


async def test_rejected_account_cannot_sign_in(anonymous, console, applicant):
    await run_action(console, applicant, "reject")
    assert (await sign_in(anonymous, applicant.email)).status_code == 403


async def test_rejected_request_does_not_return_to_the_queue(anonymous, console, applicant):
    await run_action(console, applicant, "reject")
    await request_access(anonymous, applicant.email)
    assert await list_queue_names(console) == []


async def test_rejected_request_can_still_be_approved(anonymous, console, applicant, club):
    await run_action(console, applicant, "reject")
    await approve(console, applicant, club)
    assert (await sign_in(anonymous, applicant.email)).status_code == 200


async def test_approved_account_cannot_be_rejected(console, staff):
    assert (await run_action(console, staff, "reject")).status_code == 409


async def test_only_unverified_requests_are_pruned(
    anonymous, factory, applicant, invitee, time_machine
):
    await request_access(anonymous)
    time_machine.move_to(get_now() + MAIL_RETENTION)
    async with factory.session_factory.begin() as session:
        await delete_expired_rows(session)
    assert {user.id for user in await factory.list_rows(StaffUser)} == {applicant.id, invitee.id}
