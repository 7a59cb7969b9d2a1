import pytest


@pytest.mark.parametrize(
    "path",
    ["schedule?date=", "tours?date=", "bookings?date=&category=", "access-events?doorId=&result="],
)
async def test_empty_filter_counts_as_omitted(club, staff_client, path):
    assert (await staff_client.get(f"/clubs/{club.id}/{path}")).status_code == 200
