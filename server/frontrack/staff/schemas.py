from datetime import datetime
from uuid import UUID

from frontrack.clubs.schemas import ClubResponse
from frontrack.core.schemas import ApiModel
from frontrack.staff.permissions import Permission, Role


class StaffUserResponse(ApiModel):
    id: UUID
    auth_subject: str
    name: str
    email: str
    approved: bool
    active: bool
    role: Role
    permissions: list[Permission]
    created_at: datetime
    clubs: list[ClubResponse]
