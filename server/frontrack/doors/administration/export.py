"""The CSV export of access events."""

import asyncio
from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.service import AuditSubject, SubjectType, record_audit_entry
from frontrack.clubs.local_time import convert_to_local, match_local_dates
from frontrack.clubs.models import Club
from frontrack.clubs.service import get_club
from frontrack.core.csv_export import build_csv
from frontrack.doors.administration.forms import EventExportRequest
from frontrack.doors.events import DOOR_NAME, build_scope_condition
from frontrack.doors.models import AccessEvent, Door
from frontrack.members.models import Member
from frontrack.staff.models import StaffUser

MAX_EXPORTED_EVENTS = 100_000
HEADINGS = ("Time", "Club", "Door", "Kind", "Result", "Person", "Member number", "Mode", "Detail")


class TooManyEventsError(Exception):
    """The range holds more than MAX_EXPORTED_EVENTS events."""


async def list_exportable_doors(session: AsyncSession) -> list[Door]:
    """List every door, also removed ones, which still have events."""
    return list(await session.scalars(select(Door).order_by(Door.position, Door.name)))


def render_csv(club: Club, rows: Sequence[Row[*tuple[Any, ...]]]) -> bytes:
    return build_csv(
        HEADINGS,
        (
            (convert_to_local(club, instant).isoformat(" ", "seconds"), club.name, *values)
            for instant, *values in rows
        ),
    )


async def export_events(
    session: AsyncSession, admin: StaffUser, request: EventExportRequest
) -> bytes:
    """Return the events of the club's local dates, oldest first, and audit the export."""
    door = await session.get(Door, request.scope_id)
    club = await get_club(session, door.club_id if door else request.scope_id)
    day_count = (request.last_date - request.first_date).days + 1
    conditions = (
        await build_scope_condition(session, club, door.id if door else None),
        match_local_dates(AccessEvent.occurred_at, club, request.first_date, day_count),
    )
    if await session.scalar(
        select(AccessEvent.id).where(*conditions).offset(MAX_EXPORTED_EVENTS).limit(1)
    ):
        raise TooManyEventsError

    result = await session.execute(
        select(
            AccessEvent.occurred_at,
            DOOR_NAME,
            AccessEvent.kind,
            AccessEvent.result,
            AccessEvent.actor_label,
            Member.member_number,
            AccessEvent.mode,
            AccessEvent.detail,
        )
        .outerjoin(Member, Member.id == AccessEvent.member_id)
        .where(*conditions)
        .order_by(AccessEvent.occurred_at, AccessEvent.id)
    )
    rows = result.all()
    values = request.model_dump(exclude={"scope_id"})
    values |= {"door": door.name if door else "All doors", "event_count": len(rows)}
    subject = AuditSubject(SubjectType.CLUB, club.id, club.name)
    record_audit_entry(session, admin, subject, "door_events_exported", new=values)
    return await asyncio.to_thread(render_csv, club, rows)
