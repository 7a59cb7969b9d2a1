from datetime import UTC, date, datetime, time, timedelta

from frontrack.clubs.local_time import convert_to_instant
from frontrack.core.clock import get_now
from frontrack.tours.models import Tour

# The time of every test in this package: Tuesday 10:24 in Chicago.
NOW = datetime(2027, 1, 12, 16, 24, tzinfo=UTC)
TODAY = date(2027, 1, 12)


def get_date(day_offset):
    return TODAY + timedelta(days=day_offset)


def get_start(club, day_offset, hour=10):
    return convert_to_instant(club, get_date(day_offset), time(hour))


async def create_tour(factory, club, **values):
    defaults = {"prospect_name": "Priya Raman", "starts_at": get_now()}
    return await factory.add(Tour(club_id=club.id, **defaults | values))


async def create_follow_up(factory, club, day_offset=0, **values):
    follow_up = {"outcome": "undecided", "follow_up_date": get_date(day_offset)}
    return await create_tour(factory, club, status="completed", **follow_up | values)


async def patch_tour(client, tour, **body):
    return await client.patch(f"/tours/{tour.id}", json=body)


async def get_detail(client, tour):
    return (await client.get(f"/tours/{tour.id}")).json()


async def change_status(client, tour, status, **body):
    """Change the status, and return the id of the event."""
    response = await patch_tour(client, tour, status=status, **body)
    return response.json()["undoableChange"]["eventId"]


async def undo_change(client, tour, event_id):
    return await client.post(f"/tours/{tour.id}/undo", json={"eventId": event_id})


def get_names(tours):
    return [tour["prospectName"] for tour in tours]


def get_event_kinds(detail):
    return [event["kind"] for event in detail["history"]]
