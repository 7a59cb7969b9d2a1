import pytest

from frontrack.mail.messages import PdfAttachment, PermanentMailError
from tests.members.rows import PDF_CONTENT, create_plan, get_profile, post_action
from tests.support.mail import deliver_to_outbox, deliver_with_error


@pytest.fixture(autouse=True)
async def plan(factory, member):
    plan = await create_plan(factory)
    await factory.update(member, plan_id=plan.id)
    return plan


async def get_action_result(client, member):
    [action] = (await get_profile(client, member))["accountActions"]
    return action["status"], action["failureReason"]


async def test_action_is_pending_before_delivery(staff_client, member):
    await post_action(staff_client, member, "resend_agreement")
    assert await get_action_result(staff_client, member) == ("pending", None)


async def test_action_is_done_after_delivery(factory, staff_client, member):
    await post_action(staff_client, member, "resend_agreement")
    await deliver_to_outbox(factory)
    assert await get_action_result(staff_client, member) == ("done", None)


async def test_member_receives_the_pdf_of_their_plan(factory, staff_client, member):
    await post_action(staff_client, member, "resend_agreement")
    [message] = await deliver_to_outbox(factory)
    assert message.recipient == "marcus@example.com"
    assert message.content.attachment == PdfAttachment("Terms.pdf", PDF_CONTENT)


@pytest.mark.parametrize(
    ("member_values", "expected_failure"),
    [({"email": ""}, "no_email_address"), ({"plan_id": None}, "no_agreement_pdf")],
)
async def test_action_fails_at_once_when_it_cannot_be_sent(
    factory, staff_client, member, member_values, expected_failure
):
    await factory.update(member, **member_values)
    await post_action(staff_client, member, "resend_agreement")
    assert await get_action_result(staff_client, member) == ("failed", expected_failure)


async def test_action_fails_when_the_pdf_is_removed_before_delivery(
    factory, staff_client, member, plan
):
    await post_action(staff_client, member, "resend_agreement")
    await factory.update(plan, agreement_filename=None, agreement_pdf=None)
    await deliver_to_outbox(factory)
    assert await get_action_result(staff_client, member) == ("failed", "no_agreement_pdf")


async def test_action_fails_after_a_permanent_delivery_error(factory, staff_client, member):
    await post_action(staff_client, member, "resend_agreement")
    await deliver_with_error(factory, PermanentMailError("550 No such user"))
    assert await get_action_result(staff_client, member) == ("failed", "delivery_failed")


async def test_mail_is_not_sent_to_a_previous_address(factory, staff_client, member):
    await post_action(staff_client, member, "resend_agreement")
    await factory.update(member, email="marcus.webb@example.com")
    assert await deliver_to_outbox(factory) == []
    assert await get_action_result(staff_client, member) == ("failed", "delivery_failed")
