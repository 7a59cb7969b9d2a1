from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from frontrack.clubs.models import Club
from frontrack.core.errors import ErrorCode, ForbiddenError
from frontrack.staff.models import StaffUser
from frontrack.staff.permissions import Permission, Role


@dataclass(frozen=True)
class Principal:
    """An approved, active user with a valid session, as read for the current request."""

    user: StaffUser
    session_id: UUID
    expires_at: datetime

    @property
    def id(self) -> UUID:
        return self.user.id

    @property
    def club_ids(self) -> list[UUID]:
        return [club.id for club in self.user.clubs]

    @property
    def is_manager(self) -> bool:
        """True for managers and operators."""
        return self.user.role in (Role.MANAGER, Role.OPERATOR)

    def has_permission(self, permission: Permission) -> bool:
        return permission in self.user.permissions

    def require_permission(self, permission: Permission) -> None:
        if not self.has_permission(permission):
            raise ForbiddenError(f"Permission {permission} is required")

    def get_club(self, club_id: UUID) -> Club:
        for club in self.user.clubs:
            if club.id == club_id:
                return club
        raise ForbiddenError(
            f"Club {club_id} is not assigned to this user", code=ErrorCode.CLUB_NOT_ASSIGNED
        )
