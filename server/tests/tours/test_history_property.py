"""Any sequence of changes and undos leaves the tour equal to a replay of its history."""

from datetime import timedelta
from random import Random

import pytest

from frontrack.tours.models import TourStatus
from tests.tours.support import NOW, get_date

STEP_COUNT = 25
REPLAYED_FIELDS = ("status", "outcome", "followUpDate", "startsAt", "note")


def create_random_change(random):
    outcome = random.choice(
        [
            {"outcome": "joined"},
            {"outcome": "declined"},
            {"outcome": "undecided", "followUpDate": str(get_date(random.randrange(5)))},
        ]
    )
    return random.choice(
        [
            {"status": random.choice(list(TourStatus))},
            {"status": "arrived", "startsAt": NOW.isoformat()},
            {"status": "completed", **outcome},
            {"startsAt": (NOW + timedelta(days=random.randint(-1, 1))).isoformat()},
            {"note": f"Note {random.random()}"},
            outcome,
        ]
    )


def replay_history(history):
    state = dict.fromkeys(REPLAYED_FIELDS)
    undo_stack = []
    for event in reversed(history):
        if event["kind"] == "status_reverted":
            event_id, earlier_state = undo_stack.pop()
            assert event["revertedEventId"] == event_id
            state = earlier_state | {"note": state["note"]}
            continue
        if event["kind"] == "status_changed":
            assert event["oldValues"]["status"] == state["status"]
            undo_stack.append((event["id"], dict(state)))
        for field in REPLAYED_FIELDS:
            if event["oldValues"][field] != event["newValues"][field]:
                state[field] = event["newValues"][field]
    return state


@pytest.mark.parametrize("seed", range(6))
async def test_tour_agrees_with_its_history(
    seed, club, staff_client, colleague_client, manager_client, clock
):
    random = Random(seed)
    booking = {"prospectName": "Ben Carter", "startsAt": NOW.isoformat()}
    detail = (await staff_client.post(f"/clubs/{club.id}/tours", json=booking)).json()
    url = f"/tours/{detail['id']}"

    for _ in range(STEP_COUNT):
        clock.shift(timedelta(seconds=random.randrange(120)))
        client = random.choice([staff_client, colleague_client, manager_client, manager_client])
        change_ids = [event["id"] for event in detail["history"] if event["newValues"]["status"]]
        if random.random() < 0.4:
            body = {"eventId": random.choice([change_ids[0], random.choice(change_ids)])}
            response = await client.post(f"{url}/undo", json=body)
        else:
            response = await client.patch(url, json=create_random_change(random))

        assert response.status_code in (200, 409)
        detail = (await client.get(url)).json()
        assert replay_history(detail["history"]) == {name: detail[name] for name in REPLAYED_FIELDS}
