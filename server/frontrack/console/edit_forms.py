"""Forms over a stored row, which keep the changes that others make while they are open."""

from collections.abc import Mapping
from enum import StrEnum
from uuid import UUID

from fastapi import Request

from frontrack.console.filters import format_identifier
from frontrack.console.forms import Form, ModelT, read_form, validate_form


def format_input(value: object) -> str:
    """Return the text of a stored or submitted value, by which the two are compared."""
    if isinstance(value, list):
        return " ".join(sorted(map(str, value)))
    return "" if value is None else str(value)


def create_edit_form(stored_values: Mapping[str, object]) -> Form:
    loaded_values = {name: format_input(value) for name, value in stored_values.items()}
    return Form(dict(stored_values), loaded_values=loaded_values)


def describe_concurrent_change(stored_value: object) -> str:
    text = format_input(stored_value)
    if isinstance(stored_value, StrEnum):
        text = format_identifier(text)
    change = (
        f"changed to {text}" if text and not isinstance(stored_value, UUID | list) else "changed"
    )
    return (
        f"This {change} while the form was open. Check your value, then save again to replace it."
    )


async def parse_edit_form(
    request: Request, model_type: type[ModelT], stored_values: Mapping[str, object]
) -> tuple[Form, ModelT | None]:
    """Like `parse_form`, after a three-way merge with the row's current `stored_values`.

    A field that the admin left alone takes the stored value. A field that both the admin and
    someone else changed gets an error, and the next submission overwrites it.
    """
    submitted = await request.form()
    form = await read_form(request, model_type)
    for name, stored_value in stored_values.items():
        stored_text = form.loaded_values[name] = format_input(stored_value)
        submitted_text = format_input(submitted.getlist(name))
        loaded_text = submitted.get(f"loaded_{name}", stored_text)
        if submitted_text == loaded_text and stored_text:
            form.values[name] = stored_value
        elif submitted_text == loaded_text:
            form.values.pop(name, None)
        elif stored_text not in (loaded_text, submitted_text):
            form.errors[name] = describe_concurrent_change(stored_value)
    model = validate_form(form, model_type)
    return form, None if form.errors else model
