"""The member form, which reconciles its status and balance with changes made while it was open."""

from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints

from frontrack.console.filters import format_identifier
from frontrack.console.forms import Form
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
    # Hidden inputs: the stored values when the form was rendered.
    loaded_status: MemberStatus | None = None
    loaded_balance: Amount | None = None

    def build_values(self) -> MemberValues:
        fields = self.model_dump(exclude={"balance", "loaded_status", "loaded_balance"})
        return MemberValues(**fields, balance_due_cents=int(self.balance * 100))


def get_account_fields(member: Member) -> dict[str, MemberStatus | Decimal]:
    return {"status": member.status, "balance": get_balance_due(member)}


def create_edit_form(member: Member) -> Form:
    account_fields = get_account_fields(member)
    return Form(
        {name: getattr(member, name) for name in MemberForm.model_fields if hasattr(member, name)}
        | account_fields
        | {f"loaded_{name}": value for name, value in account_fields.items()}
    )


def merge_concurrent_changes(form: Form, submitted: MemberForm, member: Member) -> None:
    """Three-way merge of the status and the balance, into both `form` and `submitted`.

    A field that the admin left alone takes the stored value. A field that both the admin and
    someone else changed gets an error, and the next submission overwrites it.
    """
    for name, stored_value in get_account_fields(member).items():
        submitted_value = getattr(submitted, name)
        loaded_value = getattr(submitted, f"loaded_{name}")
        form.values[f"loaded_{name}"] = stored_value
        if submitted_value == loaded_value:
            form.values[name] = stored_value
            setattr(submitted, name, stored_value)
        elif stored_value not in (loaded_value, submitted_value):
            form.errors[name] = (
                f"This changed to {format_identifier(str(stored_value))} while the form was open. "
                "Check your value, then save again to replace it."
            )
