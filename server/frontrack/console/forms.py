"""Form parsing that keeps the submitted values and words each error for an admin."""

from dataclasses import dataclass, field
from enum import StrEnum
from typing import TypeVar, get_origin

from fastapi import Request
from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from frontrack.console.filters import format_identifier

ModelT = TypeVar("ModelT", bound=BaseModel)

# Keyed by pydantic error type. A validator words its own with PydanticCustomError("form", text).
ERROR_MESSAGES = {
    "missing": "This is required.",
    "string_too_short": "Enter at least {min_length} characters.",
    "string_too_long": "Enter at most {max_length} characters.",
    "string_pattern_mismatch": "This has a character that isn’t allowed.",
    "too_short": "Choose at least one.",
    "greater_than": "Enter a number above {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "int_parsing": "Enter a whole number.",
    "decimal_parsing": "Enter an amount, such as 19.99.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    "date_from_datetime_parsing": "Enter a date.",
    "time_parsing": "Enter a time.",
    "enum": "Choose one of the options.",
    "uuid_parsing": "Choose one of the options.",
}


@dataclass
class Form:
    """The values and errors that the macros of forms.html show, keyed by field name."""

    values: dict[str, object] = field(default_factory=dict)
    errors: dict[str, str] = field(default_factory=dict)
    # The stored values when an edit form was rendered, which it submits as loaded_<name>.
    loaded_values: dict[str, str] = field(default_factory=dict)

    @property
    def status_code(self) -> int:
        return 422 if self.errors else 200


def list_options(enum_type: type[StrEnum]) -> list[tuple[str, str]]:
    """Return the (value, label) pairs of a select or a group of choices."""
    return [(value, format_identifier(value)) for value in enum_type]


def describe_error(detail: ErrorDetails) -> str:
    if detail["type"] == "form":
        return detail["msg"]
    if "email address" in detail["msg"]:
        return "Enter an email address, such as name@example.com."
    template = ERROR_MESSAGES.get(detail["type"], "This isn’t a valid value.")
    return template.format_map(detail.get("ctx", {}))


async def read_form(request: Request, model_type: type[BaseModel]) -> Form:
    """Read the inputs that are named after the model's Python fields.

    An empty input counts as absent, and a `list` field takes every value of its name.
    """
    submitted = await request.form()
    form = Form()
    for name, model_field in model_type.model_fields.items():
        if get_origin(model_field.annotation) is list:
            form.values[name] = submitted.getlist(name)
        elif str(submitted.get(name, "")).strip():
            form.values[name] = submitted[name]
    return form


def validate_form(form: Form, model_type: type[ModelT]) -> ModelT | None:
    """Return the model, or None after adding the errors to `form`."""
    try:
        return model_type.model_validate(form.values)
    except ValidationError as error:
        names_by_alias = {info.alias: name for name, info in model_type.model_fields.items()}
        for detail in error.errors():
            location = str(detail["loc"][0]) if detail["loc"] else "form"
            form.errors.setdefault(names_by_alias.get(location, location), describe_error(detail))
        return None


async def parse_form(request: Request, model_type: type[ModelT]) -> tuple[Form, ModelT | None]:
    """Read and validate the posted form. The model is None when the form has errors."""
    form = await read_form(request, model_type)
    return form, validate_form(form, model_type)
