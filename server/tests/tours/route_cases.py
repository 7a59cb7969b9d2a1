from frontrack.tours.models import TourEvent
from tests.support.route_case import RouteCase, RouteRequest
from tests.tours.support import create_tour


def create_club_case(suffix, permission, params=None):
    async def prepare(factory, club, user):
        return RouteRequest(f"/clubs/{club.id}/tours{suffix}", params=params or {})

    return RouteCase("GET", f"/clubs/{{club_id}}/tours{suffix}", permission, 403, prepare)


async def prepare_create(factory, club, user):
    return RouteRequest(f"/clubs/{club.id}/tours", {"prospectName": "Ben Carter"})


async def prepare_get(factory, club, user):
    return RouteRequest(f"/tours/{(await create_tour(factory, club)).id}")


async def prepare_update(factory, club, user):
    return RouteRequest(f"/tours/{(await create_tour(factory, club)).id}", {"status": "no_show"})


async def prepare_undo(factory, club, user):
    tour = await create_tour(factory, club, status="no_show")
    event = await factory.add(
        TourEvent(
            tour_id=tour.id,
            kind="status_changed",
            author_id=user.id,
            old_values={"status": "scheduled"},
            new_values={"status": "no_show"},
        )
    )
    return RouteRequest(f"/tours/{tour.id}/undo", {"eventId": str(event.id)})


async def prepare_comparison(factory, club, user):
    return RouteRequest("/tour-results")


async def prepare_phone_matches(factory, club, user):
    return RouteRequest("/tour-phone-matches", params={"phone": "512-555-0142"})


CASES = [
    create_club_case("", "tours.view"),
    create_club_case("/follow-ups", "tours.view"),
    create_club_case("/unresolved", "tours.view"),
    create_club_case("/pending-counts", "tours.view"),
    create_club_case("/search", "tours.view", {"q": "pri"}),
    create_club_case("/assignees", "tours.manage"),
    create_club_case("/results", "tours.view"),
    RouteCase("POST", "/clubs/{club_id}/tours", "tours.manage", 403, prepare_create),
    RouteCase("GET", "/tours/{tour_id}", "tours.view", 404, prepare_get),
    RouteCase("PATCH", "/tours/{tour_id}", "tours.manage", 404, prepare_update),
    RouteCase("POST", "/tours/{tour_id}/undo", "tours.manage", 404, prepare_undo),
    RouteCase("GET", "/tour-results", "tours.view", None, prepare_comparison),
    RouteCase("GET", "/tour-phone-matches", "tours.manage", None, prepare_phone_matches),
]
