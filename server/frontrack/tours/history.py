"""Writes a tour's changes together with their history, so that the two cannot disagree."""

from collections.abc import Mapping
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.staff.models import StaffUser
from frontrack.tours.models import Tour, TourEvent, TourEventKind


def add_event(
    session: AsyncSession,
    tour: Tour,
    author: StaffUser,
    kind: TourEventKind,
    *,
    new_values: Mapping[str, object],
    old_values: Mapping[str, object] | None = None,
    reverted_event_id: UUID | None = None,
) -> None:
    session.add(
        TourEvent(
            tour_id=tour.id,
            kind=kind,
            author_id=author.id,
            old_values=to_jsonable_python(old_values or {}),
            new_values=to_jsonable_python(new_values),
            reverted_event_id=reverted_event_id,
        )
    )


def get_changed_values(tour: Tour, values: Mapping[str, object]) -> dict[str, object]:
    return {name: value for name, value in values.items() if getattr(tour, name) != value}


def apply_change(
    session: AsyncSession,
    tour: Tour,
    author: StaffUser,
    kind: TourEventKind,
    values: Mapping[str, object],
    *,
    reverted_event_id: UUID | None = None,
) -> None:
    """Set `values` on the locked `tour`, and append one event with those that differed."""
    new_values = get_changed_values(tour, values)
    if not new_values:
        return
    add_event(
        session,
        tour,
        author,
        kind,
        old_values={name: getattr(tour, name) for name in new_values},
        new_values=new_values,
        reverted_event_id=reverted_event_id,
    )
    for name, value in new_values.items():
        setattr(tour, name, value)


def append_note(session: AsyncSession, tour: Tour, author: StaffUser, note: str) -> None:
    add_event(session, tour, author, TourEventKind.NOTE_ADDED, new_values={"note": note})
    tour.note = note
