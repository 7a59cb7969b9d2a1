import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from frontrack.console.app import PUBLIC_ROUTERS, create_console
from frontrack.console.cookies import SESSION_COOKIE
from tests.support.console import get_text
from tests.support.factory import PASSWORD


def list_routes(routes):
    return {
        (method, "/admin" + route.path)
        for route in iter_route_contexts(routes)
        for method in route.methods or ()
    }


ALL_ROUTES = list_routes(create_console().routes)
PUBLIC_ROUTES = list_routes([route for router in PUBLIC_ROUTERS for route in router.routes])


def fill_path(path):
    return re.sub(r"\{[^}]+\}", str(uuid4()), path)


async def sign_in(client, user, password=PASSWORD):
    data = {"email": user.email, "password": password}
    return await client.submit("/admin/sign-in", data)


@pytest.mark.parametrize(("method", "path"), sorted(ALL_ROUTES - PUBLIC_ROUTES))
async def test_route_redirects_to_sign_in_without_a_session(anonymous_console, method, path):
    response = await anonymous_console.request(method, fill_path(path))
    assert response.headers["Location"] == "/admin/sign-in"


@pytest.mark.parametrize("path", sorted(path for method, path in ALL_ROUTES if method == "POST"))
async def test_post_without_csrf_token_is_refused(console, path):
    await console.get("/admin/sign-in")
    assert (await console.post(fill_path(path))).status_code == 403


async def test_admin_signs_in(anonymous_console, admin):
    assert (await sign_in(anonymous_console, admin)).url.path == "/admin/staff"


async def test_non_admin_cannot_sign_in(anonymous_console, manager):
    response = await sign_in(anonymous_console, manager)
    assert response.status_code == 403
    assert SESSION_COOKIE not in anonymous_console.cookies


async def test_deactivated_admin_cannot_sign_in(anonymous_console, factory, admin):
    await factory.update(admin, active=False)
    assert "not approved" in get_text(await sign_in(anonymous_console, admin))


async def test_sign_in_has_the_failure_limit(anonymous_console, admin):
    for _ in range(10):
        await sign_in(anonymous_console, admin, "wrong password")
    assert "Try again in 15 min" in get_text(await sign_in(anonymous_console, admin))


async def test_app_token_does_not_open_the_console(anonymous_console, factory, admin):
    anonymous_console.cookies.set(SESSION_COOKIE, await factory.create_token(admin))
    assert (await anonymous_console.get("/admin/")).headers["Location"] == "/admin/sign-in"


async def test_former_admin_is_signed_out(console, factory, admin):
    await factory.update(admin, is_admin=False)
    assert (await console.get("/admin/")).headers["Location"] == "/admin/sign-in"


async def test_sign_out_revokes_the_session(console):
    await console.submit("/admin/sign-out")
    assert (await console.get("/admin/")).headers["Location"] == "/admin/sign-in"
