"""The base model and the field types that the API and the console forms share."""

import re
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

MIN_YEAR = 1900
MAX_YEAR = 2199


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def require_iso_format(value: object) -> object:
    """Refuse numbers, which pydantic would read as Unix times."""
    if not re.match("[0-9]{4}-", str(value)):
        raise PydanticCustomError("date_from_datetime_parsing", "must be in ISO 8601 format")
    return value


def require_supported_year(value: date) -> date:
    """Keep date arithmetic and timezone conversion away from the limits of `datetime`."""
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# PostgreSQL cannot store NUL, so every string that a client sends derives from one of these.
RawText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Text = Annotated[RawText, StringConstraints(strip_whitespace=True)]
Line = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00-\x1f]*$")]

Name = Annotated[Line, StringConstraints(min_length=1, max_length=100)]
SearchQuery = Annotated[Text, StringConstraints(min_length=2, max_length=100)]
NoteText = Annotated[Text, StringConstraints(min_length=1, max_length=1000)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Date = Annotated[date, BeforeValidator(require_iso_format), AfterValidator(require_supported_year)]
Timestamp = Annotated[
    AwareDatetime,
    BeforeValidator(require_iso_format),
    AfterValidator(require_supported_year),
    AfterValidator(convert_to_utc),
]

# For an optional query parameter, which a client may send as `?date=`.
EMPTY_AS_NONE = BeforeValidator(lambda value: value or None)
DateFilter = Annotated[Date | None, EMPTY_AS_NONE]
