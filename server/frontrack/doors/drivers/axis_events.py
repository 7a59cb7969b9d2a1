"""Reads an Axis controller's event log. A cursor is the rowid and the key of the last row read."""

from frontrack.doors.drivers.axis_client import call_operation, iterate_pages
from frontrack.doors.drivers.axis_replies import (
    AccessPointList,
    LogEvent,
    LogPage,
    LogRow,
    UserList,
)
from frontrack.doors.drivers.connection import Connection
from frontrack.doors.drivers.interface import BadgeEvent, ControllerError, EventBatch
from frontrack.doors.models import DoorFailureReason

BATCH_SIZE = 200
START_CURSOR = "0:"
ACCESS_CONTROL_FILTER = [{"Key": "topic0", "Value": "AccessControl"}]

DENIAL_REASONS = {
    "CredentialNotFound": "Badge not recognized",
    "CredentialNotEnabled": "Badge disabled",
    "CredentialNotActive": "Badge not active yet",
    "CredentialExpired": "Badge expired",
    "InvalidPIN": "Wrong PIN",
    "NotPermittedAtThisTime": "Outside allowed hours",
    "Unauthorized": "No access to this door",
}
# Any other reason is free text, which may hold a card number.
OTHER_DENIAL_REASON = "Refused by the door"


def encode_cursor(row: LogRow) -> str:
    return f"{row.rowid}:{row.key}"


async def fetch_log_page(connection: Connection, **arguments: object) -> LogPage:
    return await call_operation(
        connection, "axlog:FetchEvents", LogPage, Filters=ACCESS_CONTROL_FILTER, **arguments
    )


async def fetch_event_batch(connection: Connection, cursor: str | None) -> EventBatch:
    if cursor is None:
        page = await fetch_log_page(connection, Descending=True, Limit=1)
        return EventBatch([], encode_cursor(page.event[0]) if page.event else START_CURSOR, False)

    # Reading the cursor's own row again detects a cleared log, whose rowids start over.
    last_rowid = int(cursor.partition(":")[0])
    page = await fetch_log_page(connection, RowID=max(last_rowid - 1, 0), Limit=BATCH_SIZE)
    if cursor != START_CURSOR and cursor not in map(encode_cursor, page.event):
        # Left to the next poll, so that no device can keep the caller in a loop of restarts.
        return EventBatch([], START_CURSOR, False)

    new_rows = [row for row in page.event if row.rowid > last_rowid]
    if not new_rows:
        return EventBatch([], cursor, False)
    log_events = [row for row in new_rows if isinstance(row, LogEvent) and is_badge_event(row)]
    events = await convert_events(connection, log_events)
    return EventBatch(events, encode_cursor(new_rows[-1]), page.more)


def is_badge_event(event: LogEvent) -> bool:
    topics = (event.values.get("topic1"), event.values.get("topic2"))
    return topics == ("AccessGranted", "Credential") or topics[0] == "Denied"


def describe_denial(event: LogEvent) -> str | None:
    if event.values["topic1"] != "Denied":
        return None
    reason = event.values.get("Reason") or event.values.get("topic2", "")
    return DENIAL_REASONS.get(reason, OTHER_DENIAL_REASON)


def get_holder_token(event: LogEvent) -> str:
    return event.values.get("CredentialHolderName", "")


async def convert_events(connection: Connection, events: list[LogEvent]) -> list[BadgeEvent]:
    if not events:
        return []
    door_tokens = {
        access_point.token: access_point.entity
        async for page in iterate_pages(connection, "pacsaxis:GetAccessPointList", AccessPointList)
        for access_point in page.access_point
    }
    holder_names = await fetch_user_names(connection, {*map(get_holder_token, events)} - {""})
    return [
        BadgeEvent(
            key=event.key,
            door_token=door_token,
            occurred_at=event.utc_time,
            denial_reason=describe_denial(event),
            holder_token=get_holder_token(event) or None,
            holder_name=holder_names.get(get_holder_token(event)) or None,
        )
        for event in events
        if (door_token := door_tokens.get(event.values.get("AccessPointToken", "")))
    ]


async def fetch_user_names(connection: Connection, user_tokens: set[str]) -> dict[str, str]:
    """Map tokens to names. One deleted user faults a whole request, which is then bisected."""
    tokens = sorted(user_tokens)
    if not tokens:
        return {}
    try:
        reply = await call_operation(connection, "axudb:GetUser", UserList, Token=tokens)
    except ControllerError as error:
        if error.reason is not DoorFailureReason.REFUSED:
            raise
        if len(tokens) == 1:
            return {}
        first_half = await fetch_user_names(connection, set(tokens[::2]))
        return first_half | await fetch_user_names(connection, set(tokens[1::2]))
    return {user.token: user.name for user in reply.user}
