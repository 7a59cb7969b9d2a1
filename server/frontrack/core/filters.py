"""The query parameters of a filtered console list."""

from typing import Annotated

from pydantic import BaseModel, StringConstraints, model_validator

from frontrack.core.schemas import Text

SearchText = Annotated[Text, StringConstraints(max_length=100)]


class ListFilter(BaseModel):
    cursor: Annotated[str, StringConstraints(max_length=2000)] | None = None

    @model_validator(mode="before")
    @classmethod
    def drop_empty_values(cls, values: dict[str, object]) -> dict[str, object]:
        """A GET form submits an empty string for each filter that is not set."""
        return {name: value for name, value in values.items() if value != ""}
