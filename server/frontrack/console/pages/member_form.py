"""The member form, which keeps the changes that others make while it is open."""

from decimal import Decimal
from typing import Annotated
from uuid import UUID

from fastapi import Request
from pydantic import BaseModel, Field, StringConstraints

from frontrack.console.filters import format_identifier
from frontrack.console.forms import Form, read_form, validate_form
from frontrack.core.schemas import Date, Email, Line, Name
from frontrack.member_profile.editing import MemberValues
from frontrack.members.models import Member, MemberStatus
from frontrack.members.service import get_balance_due

MAX_BALANCE = 1_000_000_000

Amount = Annotated[Decimal, Field(ge=0, le=MAX_BALANCE, decimal_places=2)]


class MemberForm(BaseModel):
    first_name: Name
    last_name: Name = ""
    phone: Annotated[Line, StringConstraints(max_length=50)] = ""
    email: Email = ""
    home_club_id: UUID
    member_number: Annotated[Line, StringConstraints(max_length=50)]
    plan_id: UUID | None = None
    join_date: Date | None = None
    status: MemberStatus = MemberStatus.ACTIVE
    balance: Amount = Decimal(0)

    def build_values(self) -> MemberValues:
        fields = self.model_dump(exclude={"balance"})
        return MemberValues(**fields, balance_due_cents=int(self.balance * 100))


def format_inputs(member: Member) -> dict[str, str]:
    """Return the stored value of each field as the text of its input."""
    values = {name: getattr(member, name, None) for name in MemberForm.model_fields}
    return {name: str(value or "") for name, value in values.items()} | {
        "balance": str(get_balance_due(member))
    }


def create_edit_form(member: Member) -> Form:
    """Each field has a hidden input `loaded_<name>` with its value when the form was rendered."""
    inputs = format_inputs(member)
    return Form({**inputs, **{f"loaded_{name}": text for name, text in inputs.items()}})


def describe_concurrent_change(name: str, stored_text: str) -> str:
    text = format_identifier(stored_text) if name == "status" else stored_text
    change = f"changed to {text}" if text and not name.endswith("_id") else "changed"
    return (
        f"This {change} while the form was open. Check your value, then save again to replace it."
    )


async def parse_edit_form(request: Request, member: Member) -> tuple[Form, MemberForm | None]:
    """Validate the posted form after a three-way merge with the locked `member`.

    A field that the admin left alone takes the stored value. A field that both the admin and
    someone else changed gets an error, and the next submission overwrites it.
    """
    submitted = await request.form()
    form = await read_form(request, MemberForm)
    for name, stored_text in format_inputs(member).items():
        submitted_text = submitted.get(name, "")
        loaded_text = submitted.get(f"loaded_{name}", stored_text)
        form.values[f"loaded_{name}"] = stored_text
        if submitted_text == loaded_text and stored_text:
            form.values[name] = stored_text
        elif submitted_text == loaded_text:
            form.values.pop(name, None)
        elif stored_text not in (loaded_text, submitted_text):
            form.errors[name] = describe_concurrent_change(name, stored_text)
    return form, validate_form(form, MemberForm)
