import httpx
import pytest
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from frontrack.staff_administration.rate_limit import MAX_REQUESTS_PER_ADDRESS, limiter
from frontrack.staff_administration.self_service import MAX_MAILS_PER_KIND
from tests.accounts.steps import request_access, request_reset
from tests.support.api import get_error
from tests.support.mail import deliver_to_outbox

PROXY_ADDRESS = "127.0.0.2"


@pytest.fixture
def create_forwarded_client(app, session_factory):
    """Return a function that builds an in-process client whose requests carry X-Forwarded-For."""
    limiter.reset()

    def create(forwarded_for, peer_address=PROXY_ADDRESS):
        transport = httpx.ASGITransport(
            ProxyHeadersMiddleware(app, PROXY_ADDRESS), client=(peer_address, 50000)
        )
        headers = {"X-Forwarded-For": forwarded_for}
        return httpx.AsyncClient(transport=transport, base_url="http://localhost", headers=headers)

    return create


async def exhaust_limit(client):
    for _ in range(MAX_REQUESTS_PER_ADDRESS):
        assert (await request_reset(client, "nobody@example.com")).status_code == 204


async def test_request_above_the_limit_says_when_to_retry(anonymous):
    await exhaust_limit(anonymous)
    response = await request_access(anonymous)
    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


async def test_console_form_shares_the_limit(anonymous, anonymous_console):
    await exhaust_limit(anonymous)
    response = await anonymous_console.submit("/admin/forgot-password", {"email": "a@example.com"})
    assert response.status_code == 429


async def test_clients_behind_a_trusted_proxy_have_separate_limits(create_forwarded_client):
    await exhaust_limit(create_forwarded_client("203.0.113.1"))
    assert (await request_access(create_forwarded_client("203.0.113.2"))).status_code == 204


async def test_address_that_the_client_prepends_is_ignored(create_forwarded_client):
    await exhaust_limit(create_forwarded_client("203.0.113.1"))
    client = create_forwarded_client("203.0.113.2, 203.0.113.1")
    assert (await request_access(client)).status_code == 429


async def test_header_from_an_untrusted_peer_is_ignored(create_forwarded_client):
    await exhaust_limit(create_forwarded_client("203.0.113.1", "127.0.0.3"))
    client = create_forwarded_client("203.0.113.2", "127.0.0.3")
    assert (await request_access(client)).status_code == 429


async def test_one_mailbox_cannot_be_flooded(anonymous, factory, staff):
    for _ in range(MAX_MAILS_PER_KIND + 2):
        await request_reset(anonymous, staff.email)
    assert len(await deliver_to_outbox(factory)) == MAX_MAILS_PER_KIND
