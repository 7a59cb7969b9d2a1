import pytest

from frontrack.core.pagination import PAGE_SIZE
from frontrack.members.search import search_members


async def search_items(client, query):
    response = await client.get("/members", params={"q": query})
    assert response.status_code == 200
    return response.json()["items"]


async def search_names(client, query):
    return [item["name"] for item in await search_items(client, query)]


async def create_named_members(factory, club, names):
    for name in names:
        first_name, last_name = name.split(" ", 1)
        await factory.create_member(club, first_name=first_name, last_name=last_name)


@pytest.fixture
async def members(factory, club):
    rows = [
        ("José", "Díaz", "00417", "+1 312-555-0142"),
        ("Pat", "O'Brien", "A-1002", "(773) 867-5309"),
        ("Søren", "Holm-Strauß", "88-231", ""),
    ]
    keys = ("first_name", "last_name", "member_number", "phone")
    return [await factory.create_member(club, **dict(zip(keys, row, strict=True))) for row in rows]


@pytest.mark.parametrize(
    ("member_index", "queries"),
    [
        (0, ["jose", "DÍ", "diaz jose", "ia", "Díaz, José", "jose\u0301", "j d", "e diaz"]),
        (1, ["O\u2019Br", "obrien", "o'brien", "O'", "rie"]),
        (2, ["soren", "holm-strauss", "strauß", "ør"]),
        (0, ["(312) 555-0142", "5550142", "+13125550142", "jose 555 0142"]),
        (1, ["+1 773 867 5309", "773.867"]),
        (0, ["00417", "417"]),
        (1, ["a-1002", "1002"]),
        (2, ["88-231", "88231"]),
    ],
)
async def test_query_finds_its_member(staff_client, members, member_index, queries):
    for query in queries:
        assert await search_names(staff_client, query) == [members[member_index].full_name], query


@pytest.mark.parametrize("query", ["zz", "%%", "__", "\\\\", "jose holm", "{}", "😀😀"])
async def test_query_matches_nobody(staff_client, members, query):
    assert await search_names(staff_client, query) == []


@pytest.mark.parametrize(
    "params", [{}, {"q": " j "}, {"q": "j" * 101}, {"q": "jo\0"}, {"q": "jo", "cursor": "x"}]
)
async def test_invalid_parameters_are_refused(staff_client, params):
    assert (await staff_client.get("/members", params=params)).status_code == 422


async def test_whole_words_rank_before_prefixes_and_fragments(staff_client, factory, club):
    expected = ["Ann Young", "Zoe Ann", "Anna Bell", "Bo Annis", "Alan Mann", "Joanna Cole"]
    await create_named_members(factory, club, reversed(expected))

    assert await search_names(staff_client, "ann") == expected


async def test_pages_cover_every_rank_once(staff_client, factory, club):
    expected = ["Ann Lee"] * PAGE_SIZE + ["Anna Lee"] * 5 + ["Joanna Lee"] * PAGE_SIZE
    await create_named_members(factory, club, expected)

    items, params = [], {"q": "ann"}
    for _ in range(3):
        page = (await staff_client.get("/members", params=params)).json()
        items += page["items"]
        params["cursor"] = page["nextCursor"]

    assert [item["name"] for item in items] == expected
    assert len({item["id"] for item in items}) == len(expected)
    assert params["cursor"] is None


async def test_results_of_several_clubs_are_merged(create_client, factory, club, other_club):
    await create_named_members(factory, club, ["Ann Young", "Joanna Cole"])
    await create_named_members(factory, other_club, ["Ann Bell", "Anna Bell"])
    client = await create_client(await factory.create_user(clubs=[club, other_club]))

    assert await search_names(client, "ann") == [
        "Ann Bell",
        "Ann Young",
        "Anna Bell",
        "Joanna Cole",
    ]


async def test_search_follows_a_change_of_club(staff_client, factory, club, other_club):
    await factory.update(await factory.create_member(other_club), home_club_id=club.id)

    assert await search_names(staff_client, "webb") == ["Marcus Webb"]


async def test_members_of_other_clubs_are_not_found(staff_client, factory, other_club):
    await factory.create_member(other_club, first_name="Marcus")

    assert await search_names(staff_client, "marcus") == []


async def test_user_without_clubs_finds_nobody(create_client, factory, members):
    client = await create_client(await factory.create_user())

    assert await search_names(client, "jose") == []


async def test_search_follows_an_update(staff_client, factory, members):
    await factory.update(members[0], last_name="Vega")

    assert await search_names(staff_client, "vega") == ["José Vega"]
    assert await search_names(staff_client, "diaz") == []


async def test_result_has_number_status_and_home_club(staff_client, members):
    [item] = await search_items(staff_client, "jose")

    assert (item["memberNumber"], item["status"], item["homeClubName"]) == (
        "00417",
        "active",
        "Riverside",
    )


@pytest.mark.parametrize(
    ("query", "field", "expected"),
    [
        ("di jos", "name", "[Jos]é [Dí]az"),
        ("obr", "name", "Pat [O'Br]ien"),
        ("strauss", "name", "Søren Holm-[Strauß]"),
        ("holm st", "name", "Søren [Holm]-[St]rauß"),
        ("417", "memberNumber", "00[417]"),
        ("5550142", "phone", "+1 312-[555-0142]"),
    ],
)
async def test_match_is_highlighted(staff_client, members, query, field, expected):
    [item] = await search_items(staff_client, query)

    segments = item["highlights"][field]
    assert "".join(f"[{s['text']}]" if s["isMatch"] else s["text"] for s in segments) == expected


async def test_empty_query_lists_the_clubs_in_name_order(session_factory, club, members):
    async with session_factory() as session:
        page = await search_members(session, [club.id], "")

    assert [member.id for member in page.members] == [member.id for member in members]


async def test_result_has_the_first_and_last_name(factory, club, staff_client):
    await factory.create_member(club, first_name="Ximena", last_name="Quiroga")
    [item] = (await staff_client.get("/members", params={"q": "ximena"})).json()["items"]
    assert (item["firstName"], item["lastName"]) == ("Ximena", "Quiroga")
