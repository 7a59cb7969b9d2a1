from uuid import uuid4

from frontrack.console.permission_titles import PERMISSION_GROUPS
from frontrack.mail.rendering import render_html
from frontrack.staff.models import StaffUser
from frontrack.staff.permissions import Permission
from tests.accounts.steps import (
    NEW_PASSWORD,
    edit_account,
    get_user,
    invite,
    receive_link,
    request_access,
    run_action,
    set_password,
)
from tests.support.api import sign_in
from tests.support.console import get_field_error, parse_html
from tests.support.mail import deliver_to_outbox

HTML_NAME = "<img src=x onerror=alert(1)>"


async def test_invited_person_signs_in_after_setting_a_password(anonymous, console, factory, club):
    await invite(console, club)
    await set_password(console, await receive_link(factory))
    assert (await sign_in(anonymous, "rosa@example.com", NEW_PASSWORD)).status_code == 200


async def test_invitation_requires_a_club(console, club):
    response = await invite(console, club, club_ids=[])
    assert get_field_error(response, "club_ids") == "Choose at least one."


async def test_admin_is_invited_without_a_club(console, factory, club):
    await invite(console, club, club_ids=[], is_admin="on")
    assert (await get_user(factory)).is_admin


async def test_unknown_club_creates_no_account(console, factory, club, admin):
    await invite(console, club, club_ids=[uuid4()])
    assert await factory.list_rows(StaffUser, StaffUser.id != admin.id) == []


async def test_form_keeps_its_values_after_an_error(console, club):
    page = parse_html(await invite(console, club, email="rosa"))
    assert page.select_one("#name")["value"] == "Rosa Delgado"
    assert [box["value"] for box in page.select("[checked]")] == [str(club.id), "schedule.view"]


async def test_email_of_an_approved_account_is_refused(console, club, staff):
    response = await invite(console, club, email=staff.email.upper())
    assert get_field_error(response, "email") == "Another account already has this email."


async def test_invitation_replaces_an_unapproved_account(console, factory, club, applicant):
    await invite(console, club, email=applicant.email)
    stored = await factory.reload(applicant)
    assert (stored.name, stored.approved, stored.password_hash) == ("Rosa Delgado", True, None)


async def test_invitation_revokes_the_link_of_a_request(anonymous, console, factory, club):
    await request_access(anonymous)
    link = await receive_link(factory)
    await invite(console, club)
    assert (await set_password(console, link)).status_code == 410


async def test_copied_link_sets_the_password(anonymous, console, invitee):
    page = parse_html(await run_action(console, invitee, "invitation-link"))
    await set_password(console, page.select_one("#link")["value"])
    assert (await sign_in(anonymous, invitee.email, NEW_PASSWORD)).status_code == 200


async def test_link_cannot_be_copied_for_an_account_with_a_password(console, staff):
    assert (await run_action(console, staff, "invitation-link")).status_code == 409


async def test_invitation_is_sent_again(console, factory, invitee):
    await run_action(console, invitee, "send-link")
    (message,) = await deliver_to_outbox(factory)
    assert message.content.subject == "You’re invited to Frontrack"


async def test_corrected_email_alone_receives_the_invitation(console, factory, club):
    await invite(console, club)
    await edit_account(console, await get_user(factory), email="right@example.com")
    messages = await deliver_to_outbox(factory)
    assert [message.recipient for message in messages] == ["right@example.com"]


async def test_deactivation_cancels_a_pending_invitation(console, factory, club):
    await invite(console, club)
    await run_action(console, await get_user(factory), "deactivate")
    assert await deliver_to_outbox(factory) == []


async def test_html_in_a_name_stays_text_in_mail(console, factory, club):
    await invite(console, club, name=HTML_NAME)
    (message,) = await deliver_to_outbox(factory)
    assert "&lt;img src=x onerror=alert(1)&gt;" in render_html(message.content)


async def test_html_in_a_name_stays_text_in_pages(console, factory, club):
    await invite(console, club, name=HTML_NAME)
    invited = await get_user(factory)
    waiting = await factory.create_user(name=HTML_NAME, approved=False)
    for path in ("staff", f"staff/{invited.id}", f"staff/{waiting.id}/approve", "audit"):
        page = parse_html(await console.get(f"/admin/{path}"))
        assert HTML_NAME in page.text
        assert page.select("[onerror]") == []


def test_form_offers_every_permission():
    assert set().union(*PERMISSION_GROUPS.values()) == set(Permission)
