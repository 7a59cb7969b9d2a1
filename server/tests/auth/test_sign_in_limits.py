import asyncio
from collections import Counter
from datetime import timedelta

from frontrack.auth.models import SignInFailure
from frontrack.auth.sign_in import lock_email
from frontrack.core.clock import get_now
from frontrack.core.database import POOL_SIZE
from tests.support.api import get_error, sign_in
from tests.support.locks import wait_until_blocked


async def fail_sign_in(client, email, attempt_count):
    for _ in range(attempt_count):
        await sign_in(client, email, "wrong password")


async def test_eleventh_attempt_is_limited_even_with_the_right_password(anonymous, staff):
    await fail_sign_in(anonymous, staff.email, 10)
    response = await sign_in(anonymous, staff.email)
    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


async def test_limit_ends_after_fifteen_minutes(anonymous, staff, time_machine):
    await fail_sign_in(anonymous, staff.email, 10)
    time_machine.move_to(get_now() + timedelta(minutes=15, seconds=1))
    assert (await sign_in(anonymous, staff.email)).status_code == 200


async def test_colleague_on_the_same_address_is_not_limited(anonymous, staff, manager):
    await fail_sign_in(anonymous, staff.email, 10)
    assert (await sign_in(anonymous, manager.email)).status_code == 200


async def test_failures_from_another_address_do_not_lock_the_user_out(anonymous, factory, staff):
    for _ in range(10):
        await factory.add(SignInFailure(email=staff.email, ip_address="192.0.2.1"))
    assert (await sign_in(anonymous, staff.email)).status_code == 200


async def test_email_has_a_ceiling_across_addresses(anonymous, factory, staff):
    for index in range(100):
        await factory.add(SignInFailure(email=staff.email, ip_address=f"192.0.2.{index}"))
    assert (await sign_in(anonymous, staff.email)).status_code == 429


async def test_simultaneous_guesses_do_not_exceed_the_limit(anonymous, staff):
    responses = await asyncio.gather(*(sign_in(anonymous, staff.email, "wrong") for _ in range(20)))
    assert Counter(response.status_code for response in responses) == {401: 10, 429: 10}


async def test_waiting_sign_ins_leave_connections_for_other_requests(anonymous, factory, staff):
    async with factory.session_factory.begin() as session:
        await lock_email(session, staff.email)
        sign_ins = asyncio.gather(*(sign_in(anonymous, staff.email) for _ in range(2 * POOL_SIZE)))
        await wait_until_blocked(factory, 1)
        response = await anonymous.get("/health")
    await sign_ins
    assert response.status_code == 200
