from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, StringConstraints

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


def get_form_values(member: Member) -> dict[str, object]:
    names = MemberForm.model_fields.keys() - {"balance"}
    return {name: getattr(member, name) for name in names} | {"balance": get_balance_due(member)}
