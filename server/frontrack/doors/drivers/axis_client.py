from collections.abc import AsyncIterator
from typing import TypeVar

from pydantic import ValidationError

from frontrack.doors.drivers.axis_replies import AccessPointList, DoorInfoList, Envelope, Reply
from frontrack.doors.drivers.connection import Connection
from frontrack.doors.drivers.interface import ControllerError
from frontrack.doors.models import DoorFailureReason

ReplyT = TypeVar("ReplyT", bound=Reply)
PageT = TypeVar("PageT", DoorInfoList, AccessPointList)

PATHS_BY_PREFIX = {
    "tdc": "/vapix/doorcontrol",
    "axtdc": "/vapix/doorcontrol",
    "axlog": "/vapix/eventlogger",
    "pacsaxis": "/vapix/pacs",
    "axudb": "/vapix/pacs",
}


async def call_operation(
    connection: Connection, operation: str, reply_type: type[ReplyT], **arguments: object
) -> ReplyT:
    """Call a VAPIX operation, such as "tdc:GetDoorState". A fault may come with any status."""
    path = PATHS_BY_PREFIX[operation.partition(":")[0]]
    status_code, body = await connection.post_json(path, {operation: arguments})
    try:
        if "fault" in Envelope.model_validate_json(body).model_fields_set:
            raise ControllerError(DoorFailureReason.REFUSED)
        if status_code != 200:
            raise ControllerError(DoorFailureReason.INVALID_REPLY)
        return reply_type.model_validate_json(body)
    except ValidationError:
        raise ControllerError(DoorFailureReason.INVALID_REPLY) from None


async def iterate_pages(
    connection: Connection, operation: str, page_type: type[PageT]
) -> AsyncIterator[PageT]:
    page = await call_operation(connection, operation, page_type)
    yield page
    while page.next_start_reference:
        page = await call_operation(
            connection, operation, page_type, StartReference=page.next_start_reference
        )
        yield page
