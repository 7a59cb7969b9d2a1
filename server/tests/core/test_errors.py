import httpx
import pytest

from frontrack.app import create_app
from tests.support.api import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    "content",
    [
        b"{",
        b"[]",
        rb'{"email": "a\u0000b", "password": "x"}',
        rb'{"email": "a@example.com", "password": "\ud800"}',
        b'{"email": NaN, "password": 1}',
    ],
)
async def test_invalid_body_is_422_with_field_errors(anonymous, content):
    response = await anonymous.post("/auth/sign-in", content=content, headers=JSON_HEADERS)
    assert get_error(response) == (422, "invalid_input")
    assert response.json()["fieldErrors"]


@pytest.mark.parametrize("content", [b"\xff\xfe\xfa", b"[" * 100_000], ids=["binary", "nested"])
async def test_unparsable_body_is_400(anonymous, content):
    response = await anonymous.post("/auth/sign-in", content=content, headers=JSON_HEADERS)
    assert get_error(response) == (400, "bad_request")


async def test_body_over_one_megabyte_is_413(anonymous):
    response = await anonymous.post("/auth/sign-in", json={"email": "a" * 1024 * 1024})
    assert get_error(response) == (413, "payload_too_large")


async def test_chunked_body_over_one_megabyte_is_413(anonymous):
    async def generate_chunks():
        for _ in range(20):
            yield b" " * 100_000

    response = await anonymous.post(
        "/auth/sign-in", content=generate_chunks(), headers=JSON_HEADERS
    )
    assert response.status_code == 413


@pytest.mark.parametrize("path", ["/unknown", "/clubs/a%0Ab/tours"])
async def test_unknown_path_has_an_error_code(anonymous, path):
    assert (await anonymous.get(path)).json()["code"] == "not_found"


async def test_health_reports_the_database(anonymous):
    assert (await anonymous.get("/health")).json() == {"status": "ok", "database": "ok"}


async def test_health_is_503_without_the_database(settings, unused_tcp_port):
    database_url = f"postgresql://127.0.0.1:{unused_tcp_port}/frontrack"
    app = create_app(settings.model_copy(update={"database_url": database_url}))
    response = await httpx.AsyncClient(transport=httpx.ASGITransport(app)).get(
        "http://localhost/health"
    )
    assert get_error(response) == (503, "database_unavailable")


async def test_health_is_503_when_postgresql_refuses_the_connection(settings, unused_database_url):
    app = create_app(settings.model_copy(update={"database_url": unused_database_url}))
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    response = await httpx.AsyncClient(transport=transport).get("http://localhost/health")
    assert get_error(response) == (503, "database_unavailable")
