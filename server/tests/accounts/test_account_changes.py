import asyncio

import pytest

from frontrack.auth.models import Audience
from frontrack.console.cookies import SESSION_COOKIE
from frontrack.staff.models import StaffUser
from tests.accounts.steps import (
    edit_account,
    list_entries,
    read_account_form,
    request_access,
    run_action,
)
from tests.support.api import sign_in
from tests.support.console import ConsoleClient, get_field_error, get_text


async def test_edit_applies_to_the_next_request(console, staff, staff_client, other_club):
    await edit_account(
        console, staff, role="manager", permissions=["tours.view"], club_ids=[other_club.id]
    )
    me = (await staff_client.get("/me")).json()
    assert (me["role"], me["permissions"]) == ("manager", ["tours.view"])
    assert [club["name"] for club in me["clubs"]] == ["Northgate"]


async def test_edit_is_audited_with_actor_and_values(console, factory, admin, staff, other_club):
    await edit_account(console, staff, role="manager", club_ids=[other_club.id])
    (entry,) = await list_entries(factory, staff)
    assert (entry.actor_id, entry.old_values, entry.new_values) == (
        admin.id,
        {"role": "staff", "clubs": ["Riverside"]},
        {"role": "manager", "clubs": ["Northgate"]},
    )


async def test_unchanged_form_adds_no_audit_entry(console, factory, staff):
    assert (await edit_account(console, staff)).status_code == 200
    assert await list_entries(factory, staff) == []


async def test_stale_form_does_not_restore_a_removed_permission(console, factory, staff):
    stale_values = await read_account_form(console, staff)
    await edit_account(console, staff, permissions=[])
    assert (await console.submit(f"/admin/staff/{staff.id}", stale_values)).status_code == 409
    assert (await factory.reload(staff)).permissions == []


async def test_email_of_another_account_is_refused(console, staff, manager):
    response = await edit_account(console, staff, email=manager.email)
    assert get_field_error(response, "email") == "Another account already has this email."


async def test_unverified_request_does_not_reserve_an_email(anonymous, console, factory, staff):
    await request_access(anonymous, "luis@example.com")
    await edit_account(console, staff, email="luis@example.com")
    assert (await factory.reload(staff)).email == "luis@example.com"


async def test_edit_does_not_approve_a_request(console, applicant):
    values = {"name": "Sam", "email": applicant.email, "role": "staff"}
    assert (await console.submit(f"/admin/staff/{applicant.id}", values)).status_code == 409


async def test_deactivation_refuses_the_next_request(console, staff, staff_client):
    await run_action(console, staff, "deactivate")
    assert (await staff_client.get("/me")).json()["code"] == "account_not_approved"


async def test_reactivation_allows_a_new_sign_in(anonymous, console, staff):
    await run_action(console, staff, "deactivate")
    await run_action(console, staff, "reactivate")
    assert (await sign_in(anonymous, staff.email)).status_code == 200


async def test_reactivation_does_not_revive_a_token(console, staff, staff_client):
    await run_action(console, staff, "deactivate")
    await run_action(console, staff, "reactivate")
    assert (await staff_client.get("/me")).status_code == 401


async def test_reactivation_does_not_approve_a_rejected_request(console, applicant):
    await run_action(console, applicant, "reject")
    assert (await run_action(console, applicant, "reactivate")).status_code == 409


async def test_ending_sessions_signs_the_app_out(console, staff, staff_client):
    await run_action(console, staff, "end-sessions")
    assert (await staff_client.get("/me")).status_code == 401


async def test_ending_own_sessions_keeps_this_console(console, admin):
    assert (await run_action(console, admin, "end-sessions")).url.path.endswith(str(admin.id))


async def test_each_action_is_audited(console, factory, staff):
    for action in ("end-sessions", "send-link", "deactivate", "reactivate"):
        await run_action(console, staff, action)
    assert [entry.action for entry in await list_entries(factory, staff)] == [
        "sessions_ended",
        "password_reset_sent",
        "deactivated",
        "reactivated",
    ]


async def test_last_admin_cannot_be_deactivated(console, factory, admin):
    assert "last active administrator" in get_text(await run_action(console, admin, "deactivate"))
    assert (await factory.reload(admin)).active


async def test_last_admin_cannot_be_demoted(console, admin):
    response = await edit_account(console, admin, is_admin="")
    assert "last active administrator" in get_field_error(response, "is_admin")


@pytest.mark.parametrize("values", [{"password_hash": None}, {"active": False}])
async def test_admin_who_cannot_sign_in_does_not_count(console, factory, admin, values):
    await factory.create_user(is_admin=True, **values)
    await run_action(console, admin, "deactivate")
    assert (await factory.reload(admin)).active


async def test_admin_steps_down_when_another_remains(console, factory, admin):
    await factory.create_user(is_admin=True)
    assert (await edit_account(console, admin, is_admin="")).url.path == "/admin/sign-in"


async def test_simultaneous_deactivations_leave_one_admin(transport, factory):
    admins = [await factory.create_user(is_admin=True) for _ in range(5)]
    consoles = [
        ConsoleClient(
            transport=transport,
            base_url="http://localhost",
            cookies={SESSION_COOKIE: await factory.create_token(admin, Audience.CONSOLE)},
        )
        for admin in admins
    ]
    await asyncio.gather(*map(run_action, consoles, admins, ["deactivate"] * len(admins)))
    assert len(await factory.list_rows(StaffUser, StaffUser.active)) == 1
