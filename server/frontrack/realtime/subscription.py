import asyncio
from uuid import UUID

from frontrack.auth.principal import Principal
from frontrack.core.notifications import ClubChange, Topic
from frontrack.staff.permissions import Permission

# Any one of a topic's permissions is enough.
TOPIC_PERMISSIONS = {
    Topic.TOURS: [Permission.TOURS_VIEW],
    Topic.MEMBERS: [Permission.MEMBERS_VIEW],
    Topic.SCHEDULE: [Permission.SCHEDULE_VIEW],
    Topic.BOOKINGS: [Permission.BOOKINGS_VIEW],
    Topic.DOORS: [Permission.ACCESS_VIEW, Permission.DOORS_UNLOCK],
    Topic.ACCESS_EVENTS: [Permission.ACCESS_VIEW],
}


class Subscription:
    """One socket's unsent changes. Repeats are merged, so a slow client takes bounded memory."""

    def __init__(self, staff_id: UUID) -> None:
        self.staff_id = staff_id
        self.ended = asyncio.Event()
        self._topics: set[Topic] = set()
        self._club_ids: set[UUID] = set()
        self._pending_changes: dict[tuple[Topic, UUID], ClubChange] = {}
        self._has_changes = asyncio.Event()

    def authorize(self, principal: Principal) -> None:
        """Accept the changes that `principal` may see. Until this call, none is accepted."""
        self._club_ids = set(principal.club_ids)
        self._topics = {
            topic
            for topic, permissions in TOPIC_PERMISSIONS.items()
            if any(map(principal.has_permission, permissions))
        }

    def offer_change(self, change: ClubChange) -> None:
        if change.topic in self._topics and change.club_id in self._club_ids:
            self._pending_changes[change.topic, change.club_id] = change
            self._has_changes.set()

    async def wait_for_changes(self) -> list[ClubChange]:
        await self._has_changes.wait()
        self._has_changes.clear()
        changes = list(self._pending_changes.values())
        self._pending_changes.clear()
        return changes
