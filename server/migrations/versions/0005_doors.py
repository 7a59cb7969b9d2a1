"""Create controllers, doors, access events and unlock commands."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "controllers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("auth_scheme", sa.Enum("digest", "basic", name="authscheme"), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("encrypted_password", sa.LargeBinary(), nullable=False),
        sa.Column("certificate_pem", sa.Text(), nullable=True),
        sa.Column("event_cursor", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("controllers_club_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("controllers_pkey")),
        sa.UniqueConstraint("url", name=op.f("controllers_url_key")),
    )
    op.create_index(op.f("controllers_club_id_idx"), "controllers", ["club_id"], unique=False)
    op.create_table(
        "doors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("controller_id", sa.Uuid(), nullable=True),
        sa.Column("controller_token", sa.Text(), nullable=False),
        sa.Column(
            "persistent_mode",
            sa.Enum("locked", "unlocked", "scheduled", name="doormode"),
            nullable=False,
        ),
        sa.Column("mode_lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("offline_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("allowed_roles", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.CheckConstraint(
            "allowed_roles <@ '{staff,manager,operator}'", name=op.f("doors_allowed_roles_check")
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("doors_club_id_fkey")),
        sa.ForeignKeyConstraint(
            ["controller_id"],
            ["controllers.id"],
            name=op.f("doors_controller_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("doors_pkey")),
        sa.UniqueConstraint(
            "controller_id",
            "controller_token",
            name=op.f("doors_controller_id_controller_token_key"),
        ),
    )
    op.create_index(op.f("doors_club_id_idx"), "doors", ["club_id"], unique=False)
    op.create_table(
        "access_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("door_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "member_entry", "denied", "quick_unlock", "mode_change", name="accesseventkind"
            ),
            nullable=False,
        ),
        sa.Column("actor_label", sa.Text(), nullable=False),
        sa.Column(
            "result", sa.Enum("granted", "denied", "failed", name="accessresult"), nullable=False
        ),
        sa.Column("detail", sa.Text(), nullable=True),
        sa.Column(
            "mode", sa.Enum("locked", "unlocked", "scheduled", name="doormode"), nullable=True
        ),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("staff_id", sa.Uuid(), nullable=True),
        sa.Column("source_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("access_events_club_id_fkey")),
        sa.ForeignKeyConstraint(["door_id"], ["doors.id"], name=op.f("access_events_door_id_fkey")),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("access_events_member_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_users.id"], name=op.f("access_events_staff_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("access_events_pkey")),
        sa.UniqueConstraint(
            "door_id", "source_key", name=op.f("access_events_door_id_source_key_key")
        ),
    )
    op.create_index(
        op.f("access_events_club_id_occurred_at_id_idx"),
        "access_events",
        ["club_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("access_events_club_id_result_occurred_at_id_idx"),
        "access_events",
        ["club_id", "result", "occurred_at", "id"],
        unique=False,
        postgresql_where=sa.text("result <> 'granted'"),
    )
    op.create_index(
        op.f("access_events_door_id_occurred_at_id_idx"),
        "access_events",
        ["door_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("access_events_door_id_result_occurred_at_id_idx"),
        "access_events",
        ["door_id", "result", "occurred_at", "id"],
        unique=False,
        postgresql_where=sa.text("result <> 'granted'"),
    )
    op.create_index(
        op.f("access_events_member_id_occurred_at_idx"),
        "access_events",
        ["member_id", "occurred_at"],
        unique=False,
        postgresql_where=sa.text("member_id IS NOT NULL"),
    )
    op.create_table(
        "unlock_commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("door_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("sent", "confirmed", "failed", "timeout", name="unlockstatus"),
            nullable=False,
        ),
        sa.Column("pulse_sent", sa.Boolean(), nullable=False),
        sa.Column("already_unlocked", sa.Boolean(), nullable=False),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "no_response",
                "refused",
                "blocked",
                "locked_down",
                "invalid_reply",
                "invalid_credentials",
                "untrusted_certificate",
                "address_not_allowed",
                name="doorfailurereason",
            ),
            nullable=True,
        ),
        sa.CheckConstraint("duration_sec = 4", name=op.f("unlock_commands_duration_check")),
        sa.ForeignKeyConstraint(
            ["door_id"], ["doors.id"], name=op.f("unlock_commands_door_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_users.id"], name=op.f("unlock_commands_staff_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("unlock_commands_pkey")),
    )
    op.create_index(
        op.f("unlock_commands_requested_at_idx"),
        "unlock_commands",
        ["requested_at"],
        unique=False,
        postgresql_where=sa.text("status = 'sent'"),
    )
    op.create_table(
        "unlock_rate_limits",
        sa.Column("door_id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["door_id"], ["doors.id"], name=op.f("unlock_rate_limits_door_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_users.id"], name=op.f("unlock_rate_limits_staff_id_fkey")
        ),
        sa.PrimaryKeyConstraint("door_id", "staff_id", name=op.f("unlock_rate_limits_pkey")),
    )
