"""Create the schedule, attendees and bookings."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    create_schedule_tables()
    create_bookings_table()


def create_schedule_tables() -> None:
    op.create_table(
        "schedule_items",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("club_id", sa.Uuid(), sa.ForeignKey("clubs.id"), nullable=False),
        sa.Column("series_id", sa.Uuid(), index=True),
        sa.Column("kind", sa.Enum("class", "appointment", name="schedulekind"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("trainer_name", sa.Text(), nullable=False),
        sa.Column("room", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        sa.CheckConstraint("capacity > 0", name="capacity_positive"),
        sa.Index(None, "club_id", "starts_at"),
    )
    op.create_table(
        "attendees",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "schedule_item_id",
            sa.Uuid(),
            sa.ForeignKey("schedule_items.id", ondelete="CASCADE"),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), sa.ForeignKey("members.id"), nullable=False),
        sa.Column("checked_in_at", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("schedule_item_id", "member_id"),
        sa.Index(None, "member_id", "checked_in_at"),
    )


def create_bookings_table() -> None:
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("club_id", sa.Uuid(), sa.ForeignKey("clubs.id"), nullable=False),
        sa.Column(
            "category", sa.Enum("service", "facility", name="bookingcategory"), nullable=False
        ),
        sa.Column("resource_name", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), sa.ForeignKey("members.id"), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("booked", "checked_in", "cancelled", name="bookingstatus"),
            nullable=False,
        ),
        sa.Column("checked_in_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        sa.CheckConstraint(
            "(status = 'checked_in') = (checked_in_at IS NOT NULL)", name="check_in_has_time"
        ),
        sa.Index(None, "club_id", "starts_at"),
        sa.Index(None, "member_id", "checked_in_at"),
    )
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute(
        """
        ALTER TABLE bookings ADD CONSTRAINT bookings_resource_overlap_excl EXCLUDE USING gist (
            club_id WITH =, lower(resource_name) WITH =, tstzrange(starts_at, ends_at) WITH &&
        ) WHERE (status <> 'cancelled')
        """
    )
