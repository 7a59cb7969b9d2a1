from sqlalchemy import CheckConstraint, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from frontrack.core.database import Entity


class Club(Entity):
    __tablename__ = "clubs"
    __table_args__ = (CheckConstraint("currency ~ '^[A-Z]{3}$'", name="currency"),)

    name: Mapped[str]
    city: Mapped[str]
    timezone: Mapped[str]
    currency: Mapped[str] = mapped_column(default="USD")


Index("clubs_name_key", func.lower(Club.name), unique=True)
