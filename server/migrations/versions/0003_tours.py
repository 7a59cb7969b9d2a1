"""Create tours and their history."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "tours",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("prospect_name", sa.Text(), nullable=False),
        sa.Column("prospect_phone", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("assigned_staff_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("scheduled", "arrived", "completed", "no_show", "cancelled", name="tourstatus"),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("walk_in", "phone", "website", "referral", "other", name="toursource"),
            nullable=True,
        ),
        sa.Column("is_walk_in", sa.Boolean(), nullable=False),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "outcome", sa.Enum("joined", "undecided", "declined", name="touroutcome"), nullable=True
        ),
        sa.Column("follow_up_date", sa.Date(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "phone_key",
            sa.Text(),
            sa.Computed("get_phone_key(prospect_phone)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(prospect_name) || ' ' "
                "|| regexp_replace(prospect_phone, '[^0-9]', '', 'g')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(outcome IS NOT DISTINCT FROM 'undecided') = (follow_up_date IS NOT NULL)",
            name=op.f("tours_follow_up_needs_undecided_check"),
        ),
        sa.CheckConstraint(
            "outcome IS NULL OR status = 'completed'",
            name=op.f("tours_outcome_needs_completion_check"),
        ),
        sa.ForeignKeyConstraint(
            ["assigned_staff_id"], ["staff_users.id"], name=op.f("tours_assigned_staff_id_fkey")
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("tours_club_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("tours_pkey")),
    )
    op.create_index(
        op.f("tours_club_id_starts_at_id_idx"),
        "tours",
        ["club_id", "starts_at", "id"],
        unique=False,
        postgresql_include=["search_text"],
    )
    op.create_index(
        "tours_follow_up_idx",
        "tours",
        ["club_id", "follow_up_date", "id"],
        unique=False,
        postgresql_where=sa.text("follow_up_date IS NOT NULL"),
    )
    op.create_index(
        "tours_open_idx",
        "tours",
        ["club_id", "starts_at", "id"],
        unique=False,
        postgresql_where=sa.text("status IN ('scheduled', 'arrived')"),
    )
    op.create_index(op.f("tours_phone_key_idx"), "tours", ["phone_key"], unique=False)
    op.create_table(
        "tour_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tour_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "created",
                "status_changed",
                "status_reverted",
                "outcome_changed",
                "rescheduled",
                "assigned",
                "edited",
                "note_added",
                name="toureventkind",
            ),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("old_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("new_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("reverted_event_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["staff_users.id"], name=op.f("tour_events_author_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["reverted_event_id"],
            ["tour_events.id"],
            name=op.f("tour_events_reverted_event_id_fkey"),
        ),
        sa.ForeignKeyConstraint(["tour_id"], ["tours.id"], name=op.f("tour_events_tour_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("tour_events_pkey")),
        sa.UniqueConstraint("reverted_event_id", name=op.f("tour_events_reverted_event_id_key")),
    )
    op.create_index(
        op.f("tour_events_tour_id_sequence_number_idx"),
        "tour_events",
        ["tour_id", "sequence_number"],
        unique=False,
    )
    op.execute(
        "CREATE TRIGGER tour_events_append_only BEFORE UPDATE OR DELETE ON tour_events "
        "FOR EACH ROW EXECUTE FUNCTION refuse_row_change()"
    )
