from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from frontrack.auth.passwords import NewPassword
from frontrack.auth.schemas import EnteredPassword
from frontrack.core.schemas import ApiModel, Email, Line, Name
from frontrack.staff.permissions import Permission, Role


class AccessRequest(ApiModel):
    name: Name
    email: Email


class PasswordResetRequest(ApiModel):
    email: Email


class PasswordChangeRequest(ApiModel):
    current_password: EnteredPassword
    new_password: NewPassword


class AdminCredentials(BaseModel):
    name: Name
    email: Email
    password: NewPassword


class AccessGrant(BaseModel):
    """What an admin sets on every account."""

    name: Name
    role: Role
    permissions: list[Permission]
    club_ids: list[UUID]


class Approval(AccessGrant):
    club_ids: Annotated[list[UUID], Field(min_length=1)]


class AccountIdentity(BaseModel):
    email: Email
    is_admin: bool = False


class AccountDetails(AccessGrant, AccountIdentity):
    """`is_admin` precedes `club_ids` in field order, so a validator of the latter can read it."""


class Invitation(AccountDetails):
    @field_validator("club_ids")
    @classmethod
    def require_club_unless_admin(cls, club_ids: list[UUID], info: ValidationInfo) -> list[UUID]:
        if not club_ids and not info.data.get("is_admin"):
            raise PydanticCustomError("form", "Choose at least one.")
        return club_ids


class AccountUpdate(AccountDetails):
    # The result of compute_revision when the form was opened.
    revision: Line | None = None
