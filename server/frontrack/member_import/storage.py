"""Reads and writes a club's members in bulk."""

from collections.abc import Iterable, Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Subquery, cast, func, insert, literal, select, update
from sqlalchemy.dialects import postgresql
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.bookings.cancellation import cancel_future_bookings
from frontrack.bookings.models import Booking
from frontrack.core.clock import get_now
from frontrack.core.database import acquire_advisory_lock
from frontrack.member_import.changes import MemberValues
from frontrack.member_import.columns import ImportField
from frontrack.members.models import Member, MemberStatus, Plan
from frontrack.schedule.cancellation import cancel_future_attendance
from frontrack.schedule.models import Attendee, ScheduleItem

MEMBER_COLUMNS = {
    ImportField.MEMBER_NUMBER: Member.member_number,
    ImportField.FIRST_NAME: Member.first_name,
    ImportField.LAST_NAME: Member.last_name,
    ImportField.EMAIL: Member.email,
    ImportField.PHONE: Member.phone,
    ImportField.STATUS: Member.status,
    ImportField.PLAN: Member.plan_id,
    ImportField.JOIN_DATE: Member.join_date,
    ImportField.BALANCE: Member.balance_due_cents,
}

PlanIds = dict[str, UUID]


async def lock_imports(session: AsyncSession) -> None:
    """Make imports write one at a time, so that none inserts what another just has."""
    await acquire_advisory_lock(session, "member_import")


async def load_plan_ids(session: AsyncSession) -> PlanIds:
    return {plan.name: plan.id for plan in await session.execute(select(Plan.name, Plan.id))}


async def load_members(session: AsyncSession, club_id: UUID) -> dict[UUID, MemberValues]:
    columns = {**MEMBER_COLUMNS, ImportField.PLAN: func.coalesce(Plan.name, "")}
    query = select(Member.id, *columns.values()).outerjoin(Plan)
    result = await session.stream(query.where(Member.home_club_id == club_id))
    return {
        member_id: dict(zip(columns, values, strict=True))
        async for batch in result.partitions(5000)
        for member_id, *values in batch
    }


async def create_plans(session: AsyncSession, names: Iterable[str]) -> PlanIds:
    """Create each plan, or take the one that an admin has just created under that name."""
    plan_ids = {}
    for name in names:
        result = await session.execute(
            postgresql.insert(Plan)
            .values(name=name)
            .on_conflict_do_update(index_elements=[func.lower(Plan.name)], set_={"name": Plan.name})
            .returning(Plan.id)
        )
        plan_ids[name] = result.scalar_one()
    return plan_ids


def build_row_source(members: dict[UUID, MemberValues], plan_ids: PlanIds) -> Subquery:
    """Select `members`, which all have the same fields, from one array parameter a column."""
    arrays: list[tuple[Any, Sequence[object]]] = [(Member.id, list(members))]
    for import_field in next(iter(members.values())):
        values = [member[import_field] for member in members.values()]
        if import_field is ImportField.PLAN:
            values = [plan_ids[name] if name else None for name in values]
        arrays.append((MEMBER_COLUMNS[import_field], values))
    return select(
        *(
            func.unnest(cast(values, ARRAY(column.type))).label(column.key)
            for column, values in arrays
        )
    ).subquery()


async def insert_members(
    session: AsyncSession, club_id: UUID, members: Sequence[MemberValues], plan_ids: PlanIds
) -> None:
    source = build_row_source({uuid4(): values for values in members}, plan_ids)
    await session.execute(
        insert(Member).from_select(
            ["home_club_id", *source.c.keys()], select(literal(club_id), source)
        )
    )


async def update_members(
    session: AsyncSession, members: Sequence[tuple[UUID, MemberValues]], plan_ids: PlanIds
) -> None:
    """Write only each member's changed fields, so a simultaneous edit of another one stays."""
    groups: dict[frozenset[ImportField], dict[UUID, MemberValues]] = {}
    for member_id, values in members:
        groups.setdefault(frozenset(values), {})[member_id] = values
    for group in groups.values():
        source = build_row_source(group, plan_ids)
        await session.execute(
            update(Member)
            .where(Member.id == source.c.id)
            .values({column.key: column for column in source.c if column.key != "id"})
            .execution_options(synchronize_session=False)
        )
    cancelled_ids = [
        member_id
        for member_id, values in members
        if values.get(ImportField.STATUS) is MemberStatus.CANCELLED
    ]
    if cancelled_ids:
        await cancel_reservations(session, cancelled_ids)


async def cancel_reservations(session: AsyncSession, member_ids: list[UUID]) -> None:
    """Cancel future bookings and class places, with statements only for members who have any."""
    with_bookings = select(Booking.member_id).where(
        Booking.member_id.in_(member_ids), Booking.starts_at > get_now()
    )
    with_classes = (
        select(Attendee.member_id)
        .join(ScheduleItem)
        .where(Attendee.member_id.in_(member_ids), ScheduleItem.starts_at > get_now())
    )
    for member_id in await session.scalars(with_bookings.union(with_classes)):
        await cancel_future_bookings(session, member_id)
        await cancel_future_attendance(session, member_id)
