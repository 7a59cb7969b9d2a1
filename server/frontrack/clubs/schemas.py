from uuid import UUID

from frontrack.core.schemas import ApiModel


class ClubResponse(ApiModel):
    id: UUID
    name: str
    city: str
    timezone: str
    currency: str
