from tests.support.factory import PASSWORD
from tests.support.route_case import RouteCase, RouteRequest


async def prepare_password_change(factory, club, user):
    body = {"currentPassword": PASSWORD, "newPassword": "a brand new password"}
    return RouteRequest("/auth/change-password", body)


CASES = [RouteCase("POST", "/auth/change-password", None, None, prepare_password_change)]
