from tests.support.route_case import RouteCase, RouteRequest


async def prepare_me(factory, club, user):
    return RouteRequest("/me")


async def prepare_sign_out(factory, club, user):
    return RouteRequest("/auth/sign-out")


CASES = [
    RouteCase("GET", "/me", None, None, prepare_me),
    RouteCase("POST", "/auth/sign-out", None, None, prepare_sign_out),
]
