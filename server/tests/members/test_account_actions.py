import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest

from frontrack.account_actions.models import AccountAction
from frontrack.audit.models import AuditEntry
from frontrack.bookings.models import Booking
from frontrack.core.clock import get_now
from frontrack.schedule.models import Attendee
from frontrack.staff.permissions import Permission
from tests.members.rows import get_profile, post_action
from tests.schedule.rows import create_attendee, create_booking, create_item
from tests.support.api import get_status_codes


@pytest.mark.parametrize(
    ("action_type", "status", "expected_status"),
    [
        ("freeze", "active", "frozen"),
        ("unfreeze", "frozen", "active"),
        ("cancel", "active", "cancelled"),
        ("cancel", "frozen", "cancelled"),
        ("cancel", "past_due", "cancelled"),
    ],
)
async def test_allowed_action_changes_the_status(
    factory, manager_client, member, action_type, status, expected_status
):
    await factory.update(member, status=status)
    response = await post_action(manager_client, member, action_type)
    assert (response.status_code, response.json()["status"]) == (201, "done")
    assert (await factory.reload(member)).status == expected_status


@pytest.mark.parametrize(
    ("action_type", "status", "expected_failure"),
    [
        ("freeze", "frozen", "member_not_active"),
        ("freeze", "past_due", "member_not_active"),
        ("freeze", "cancelled", "member_not_active"),
        ("unfreeze", "active", "member_not_frozen"),
        ("unfreeze", "past_due", "member_not_frozen"),
        ("unfreeze", "cancelled", "member_not_frozen"),
        ("cancel", "cancelled", "member_already_cancelled"),
    ],
)
async def test_forbidden_action_is_stored_as_failed(
    factory, manager_client, member, action_type, status, expected_failure
):
    await factory.update(member, status=status)
    response = await post_action(manager_client, member, action_type)
    profile = await get_profile(manager_client, member)
    assert (response.status_code, response.json()["failureReason"]) == (201, expected_failure)
    assert (profile["status"], profile["accountActions"]) == (status, [response.json()])


@pytest.mark.parametrize(
    ("action_type", "permission"),
    [
        ("unfreeze", "account.freeze"),
        ("cancel", "account.cancel"),
        ("waive_fee", "account.waive"),
        ("resend_agreement", "account.resend_agreement"),
    ],
)
async def test_action_needs_its_permission(
    factory, manager, manager_client, member, action_type, permission
):
    await factory.update(manager, permissions=list(set(Permission) - {permission}))
    assert (await post_action(manager_client, member, action_type)).status_code == 403


@pytest.mark.parametrize("reason", ["  four  ", "a" * 501], ids=["4", "501"])
async def test_reason_of_invalid_length_is_refused(manager_client, member, reason):
    response = await post_action(manager_client, member, "freeze", reason=reason)
    assert "reason" in response.json()["fieldErrors"]


@pytest.mark.parametrize("amount", [2001, 0, -1, 19.5, "500", True, None, 10**30])
async def test_invalid_waiver_amount_is_refused(factory, manager_client, member, amount):
    response = await post_action(manager_client, member, "waive_fee", amountCents=amount)
    assert "amountCents" in response.json()["fieldErrors"]
    assert await factory.list_rows(AccountAction) == []


async def test_amount_on_another_action_is_refused(manager_client, member):
    assert (await post_action(manager_client, member, "freeze", amountCents=5)).status_code == 422


@pytest.mark.parametrize(
    ("status", "amount", "expected_state"),
    [
        ("past_due", 2000, ("active", 0)),
        ("past_due", 1999, ("past_due", 1)),
        ("cancelled", 2000, ("cancelled", 0)),
        ("frozen", 2000, ("frozen", 0)),
    ],
)
async def test_only_clearing_a_past_due_balance_changes_the_status(
    factory, manager_client, member, status, amount, expected_state
):
    await factory.update(member, status=status)
    await post_action(manager_client, member, "waive_fee", amountCents=amount)
    member = await factory.reload(member)
    assert (member.status, member.balance_due_cents) == expected_state


@pytest.mark.parametrize(("amount", "expected_balance"), [(500, 1500), (2000, 0)])
async def test_waiver_sent_twice_with_one_id_is_applied_once(
    factory, manager_client, member, amount, expected_balance
):
    fields = {"id": str(uuid4()), "amountCents": amount}
    first = await post_action(manager_client, member, "waive_fee", **fields)
    second = await post_action(manager_client, member, "waive_fee", **fields)
    assert first.json() == second.json()
    assert (await factory.reload(member)).balance_due_cents == expected_balance
    assert len(await factory.list_rows(AccountAction)) == 1


async def test_one_of_two_simultaneous_full_waivers_succeeds(
    factory, create_client, club, manager_client, member
):
    other_client = await create_client(await factory.create_user(role="manager", clubs=[club]))
    responses = await asyncio.gather(
        post_action(manager_client, member, "waive_fee", amountCents=2000),
        post_action(other_client, member, "waive_fee", amountCents=2000),
    )
    assert get_status_codes(responses) == [201, 422]
    assert (await factory.reload(member)).balance_due_cents == 0


async def test_cancel_keeps_the_balance(factory, manager_client, member):
    await post_action(manager_client, member, "cancel")
    assert (await factory.reload(member)).balance_due_cents == 2000


async def test_cancel_cancels_only_future_bookings(factory, manager_client, club, member):
    for day_offset in (-1, 1):
        await create_booking(factory, club, member, get_now() + timedelta(days=day_offset))
    await post_action(manager_client, member, "cancel")
    bookings = await factory.list_rows(Booking, order_by=Booking.starts_at)
    assert [booking.status for booking in bookings] == ["booked", "cancelled"]


async def test_cancel_removes_only_future_attendance(factory, manager_client, club, member):
    past_item = await create_item(factory, club, get_now() - timedelta(days=1))
    for item in (past_item, await create_item(factory, club, get_now() + timedelta(days=1))):
        await create_attendee(factory, item, member)
    await post_action(manager_client, member, "cancel")
    assert [row.schedule_item_id for row in await factory.list_rows(Attendee)] == [past_item.id]


async def test_waiver_is_audited_with_both_balances(factory, manager_client, member):
    await post_action(manager_client, member, "waive_fee", amountCents=500, reason="Goodwill")
    [entry] = await factory.list_rows(AuditEntry)
    assert (entry.actor_name, entry.old_values, entry.new_values) == (
        "Dana Reyes",
        {"balance_due": "20.00"},
        {"balance_due": "15.00", "reason": "Goodwill"},
    )


async def test_history_lists_the_latest_action_first(manager_client, member):
    for action_type in ("freeze", "unfreeze"):
        await post_action(manager_client, member, action_type)
    page = (await manager_client.get(f"/members/{member.id}/actions")).json()
    assert [action["type"] for action in page["items"]] == ["unfreeze", "freeze"]
