from datetime import date, timedelta

from pydantic import BaseModel, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from frontrack.clubs.local_time import convert_to_local, get_local_date
from frontrack.clubs.models import Club
from frontrack.console.filters import format_date
from frontrack.console.forms import Form
from frontrack.console.pages.calendar_pages import PeriodForm, format_period
from frontrack.core.schemas import Date, Name
from frontrack.schedule.editing import (
    CapacityTooLowError,
    ItemDetails,
    ItemOverlapError,
    SeriesScope,
)
from frontrack.schedule.models import ScheduleItem, ScheduleKind

MAX_CAPACITY = 500
MAX_SERIES_LENGTH = timedelta(days=366)


class ScopeForm(BaseModel):
    scope: SeriesScope = SeriesScope.SINGLE


class ItemForm(PeriodForm):
    kind: ScheduleKind
    title: Name
    trainer_name: Name
    room: Name
    capacity: int = Field(ge=1, le=MAX_CAPACITY)

    @property
    def details(self) -> ItemDetails:
        return ItemDetails(self.kind, self.title, self.trainer_name, self.room, self.capacity)


class NewItemForm(ItemForm):
    repeat_until: Date | None = None

    @field_validator("repeat_until")
    @classmethod
    def validate_series_length(cls, repeat_until: date, info: ValidationInfo) -> date:
        length = repeat_until - info.data.get("start_date", repeat_until)
        if not timedelta(0) <= length <= MAX_SERIES_LENGTH:
            raise PydanticCustomError("form", "Choose a date within a year after the first one.")
        return repeat_until


class EditItemForm(ItemForm, ScopeForm):
    pass


def create_edit_form(club: Club, item: ScheduleItem) -> Form:
    start = convert_to_local(club, item.starts_at)
    return Form(
        {
            "kind": item.kind,
            "title": item.title,
            "trainer_name": item.trainer_name,
            "room": item.room,
            "capacity": item.capacity,
            "start_date": start.date(),
            "start_time": f"{start:%H:%M}",
            "duration_minutes": (item.ends_at - item.starts_at) // timedelta(minutes=1),
            "scope": SeriesScope.SINGLE,
        }
    )


def describe_conflict(club: Club, error: ItemOverlapError | CapacityTooLowError) -> dict[str, str]:
    """Return the form error that names the other item, keyed by the field to change."""
    item = error.item
    if isinstance(error, CapacityTooLowError):
        day = format_date(get_local_date(club, item.starts_at))
        return {
            "capacity": f"{error.booked_count} members are booked on {day}. "
            f"Enter {error.booked_count} or more, or remove attendees first."
        }
    period = format_period(club, item.starts_at, item.ends_at)
    if error.is_same_trainer:
        return {"trainer_name": f"{item.trainer_name} already has {item.title} on {period}."}
    return {"room": f"{item.room} is taken by {item.title} on {period}."}
