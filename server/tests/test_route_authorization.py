"""Every API route against no token, a lost approval, a missing permission and another club."""

import pytest

from frontrack.app import create_api
from frontrack.staff.permissions import Permission
from tests.accounts.route_cases import CASES as ACCOUNT_CASES
from tests.auth.route_cases import CASES as AUTH_CASES
from tests.doors.route_cases import CASES as DOOR_CASES
from tests.members.route_cases import CASES as MEMBER_CASES
from tests.schedule.route_cases import CASES as SCHEDULE_CASES
from tests.support.api import get_error
from tests.tours.route_cases import CASES as TOUR_CASES

CASES = [*AUTH_CASES, *ACCOUNT_CASES, *TOUR_CASES, *MEMBER_CASES, *DOOR_CASES, *SCHEDULE_CASES]
PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("POST", "/auth/sign-in"),
    ("POST", "/auth/request-access"),
    ("POST", "/auth/forgot-password"),
}


def parametrize_cases(cases):
    return pytest.mark.parametrize("case", cases, ids=lambda case: f"{case.method} {case.path}")


async def send_request(client, case, factory, club, user):
    request = await case.prepare(factory, club, user)
    return await client.request(case.method, request.url, json=request.json, params=request.params)


def test_every_route_is_in_the_table():
    routes = {
        (method.upper(), path)
        for path, operations in create_api().openapi()["paths"].items()
        for method in operations
    }
    assert routes == {(case.method, case.path) for case in CASES} | PUBLIC_ROUTES


@parametrize_cases(CASES)
async def test_manager_of_the_club_is_allowed(case, factory, club, manager, manager_client):
    response = await send_request(manager_client, case, factory, club, manager)
    assert response.is_success, response.text


@parametrize_cases(CASES)
async def test_request_without_token_is_refused(case, factory, club, manager, anonymous):
    response = await send_request(anonymous, case, factory, club, manager)
    assert get_error(response) == (401, "invalid_session")


@parametrize_cases(CASES)
@pytest.mark.parametrize("flag", ["approved", "active"])
async def test_account_without_access_is_refused(
    case, flag, factory, club, manager, manager_client
):
    await factory.update(manager, **{flag: False})
    response = await send_request(manager_client, case, factory, club, manager)
    assert get_error(response) == (403, "account_not_approved")


@parametrize_cases([case for case in CASES if case.permission])
async def test_missing_permission_is_refused(case, factory, club, manager, manager_client):
    await factory.update(manager, permissions=list(set(Permission) - {case.permission}))
    response = await send_request(manager_client, case, factory, club, manager)
    assert get_error(response) == (403, "permission_denied")


@parametrize_cases([case for case in CASES if case.other_club_status])
async def test_other_club_is_refused(case, factory, other_club, manager, manager_client):
    response = await send_request(manager_client, case, factory, other_club, manager)
    assert response.status_code == case.other_club_status


@parametrize_cases([case for case in CASES if case.other_club_status])
async def test_user_without_clubs_is_refused(case, factory, club, create_client):
    user = await factory.create_user(role="operator", clubs=[])
    response = await send_request(await create_client(user), case, factory, club, user)
    assert response.status_code == case.other_club_status
