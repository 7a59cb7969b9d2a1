from tests.doors.support import create_controller, create_door, serve_fake
from tests.support.route_case import RouteCase, RouteRequest


async def create_online_door(factory, club):
    serve_fake("Main entrance")
    return await create_door(factory, await create_controller(factory, club))


async def prepare_doors(factory, club, user):
    return RouteRequest(f"/clubs/{club.id}/doors")


async def prepare_events(factory, club, user):
    return RouteRequest(f"/clubs/{club.id}/access-events")


async def prepare_unlock(factory, club, user):
    door = await create_online_door(factory, club)
    return RouteRequest(f"/doors/{door.id}/unlock", {"clubId": str(club.id)})


async def prepare_mode(factory, club, user):
    door = await create_online_door(factory, club)
    return RouteRequest(f"/doors/{door.id}/mode", {"mode": "unlocked"})


CASES = [
    # Either of two permissions opens the door list; test_door_list.py covers them.
    RouteCase("GET", "/clubs/{club_id}/doors", None, 403, prepare_doors),
    RouteCase("GET", "/clubs/{club_id}/access-events", "access.view", 403, prepare_events),
    RouteCase("POST", "/doors/{door_id}/unlock", "doors.unlock", 403, prepare_unlock),
    RouteCase("PATCH", "/doors/{door_id}/mode", "doors.mode", 404, prepare_mode),
]
