from tests.support.route_case import RouteCase, RouteRequest


async def prepare_search(factory, club, user):
    return RouteRequest("/members", params={"q": "ma"})


CASES = [RouteCase("GET", "/members", "members.view", None, prepare_search)]
