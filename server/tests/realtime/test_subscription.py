from uuid import uuid4

from frontrack.auth.principal import Principal
from frontrack.clubs.models import Club
from frontrack.core.clock import get_now
from frontrack.core.notifications import ClubChange, Topic
from frontrack.realtime.subscription import TOPIC_PERMISSIONS, Subscription
from frontrack.staff.models import StaffUser


def test_every_topic_has_permissions():
    assert set(TOPIC_PERMISSIONS) == set(Topic)


async def test_unsent_repeats_are_merged():
    club = Club(id=uuid4())
    user = StaffUser(id=uuid4(), clubs=[club], permissions=["tours.view"])
    subscription = Subscription(user.id)
    subscription.authorize(Principal(user, uuid4(), get_now()))
    change = ClubChange(topic=Topic.TOURS, club_id=club.id)
    for _ in range(1000):
        subscription.offer_change(change)
    assert await subscription.wait_for_changes() == [change]
