from tests.tours.support import create_follow_up, create_tour, get_names

STORED_PHONE = "+1 512-555-0142"


async def find_matches(client, phone="(512) 555 0142"):
    return (await client.get("/tour-phone-matches", params={"phone": phone})).json()


async def test_open_tours_and_follow_ups_match(factory, club, staff_client):
    for status in ("scheduled", "no_show", "cancelled", "completed"):
        await create_tour(
            factory, club, prospect_name=status, status=status, prospect_phone=STORED_PHONE
        )
    await create_follow_up(factory, club, prospect_name="follow-up", prospect_phone=STORED_PHONE)
    matches = await find_matches(staff_client)
    assert sorted(get_names(matches["tours"])) == ["follow-up", "scheduled"]


async def test_member_matches(factory, club, staff_client):
    await factory.create_member(club, phone=STORED_PHONE)
    [member] = (await find_matches(staff_client))["members"]
    assert (member["fullName"], member["status"]) == ("Marcus Webb", "active")


async def test_member_is_hidden_without_members_view(factory, club, staff, staff_client):
    await factory.create_member(club, phone=STORED_PHONE)
    await factory.update(staff, permissions=["tours.view", "tours.manage"])
    assert (await find_matches(staff_client))["members"] == []


async def test_other_clubs_rows_are_hidden(factory, other_club, staff_client):
    await factory.create_member(other_club, phone=STORED_PHONE)
    await create_tour(factory, other_club, prospect_phone=STORED_PHONE)
    assert await find_matches(staff_client) == {"tours": [], "members": []}


async def test_empty_phone_matches_nobody(factory, club, tour, staff_client):
    await factory.create_member(club)
    assert await find_matches(staff_client, "") == {"tours": [], "members": []}
