"""The base model and the field types that the API and the console forms share."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 1900
MAX_YEAR = 2199


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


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
Date = Annotated[date, AfterValidator(require_supported_year)]
Timestamp = Annotated[
    AwareDatetime, AfterValidator(require_supported_year), AfterValidator(convert_to_utc)
]
