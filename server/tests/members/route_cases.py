from tests.members.rows import create_note
from tests.support.route_case import RouteCase, RouteRequest


async def prepare_search(factory, club, user):
    return RouteRequest("/members", params={"q": "ma"})


def create_member_case(method, suffix, permission, json=None):
    async def prepare_request(factory, club, user):
        member = await factory.create_member(club)
        return RouteRequest(f"/members/{member.id}{suffix}", json)

    return RouteCase(method, "/members/{member_id}" + suffix, permission, 404, prepare_request)


def create_note_case(method, json=None):
    async def prepare_request(factory, club, user):
        note = await create_note(factory, await factory.create_member(club), user)
        return RouteRequest(f"/notes/{note.id}", json)

    return RouteCase(method, "/notes/{note_id}", "notes.write", 404, prepare_request)


CASES = [
    RouteCase("GET", "/members", "members.view", None, prepare_search),
    create_member_case("GET", "", "members.view"),
    create_member_case("GET", "/notes", "members.view"),
    create_member_case("POST", "/notes", "notes.write", {"body": "Asked about lockers"}),
    create_member_case("GET", "/actions", "members.view"),
    create_member_case(
        "POST", "/actions", "account.freeze", {"type": "freeze", "reason": "Travel"}
    ),
    create_note_case("PATCH", {"body": "Asked about towels"}),
    create_note_case("DELETE"),
]
