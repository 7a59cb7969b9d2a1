"""Create member imports."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    statuses = ("uploaded", "checking", "checked", "importing", "done", "failed")
    op.create_table(
        "member_imports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "club_id", sa.Uuid(), sa.ForeignKey("clubs.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column("actor_id", sa.Uuid(), sa.ForeignKey("staff_users.id", ondelete="SET NULL")),
        sa.Column("filename", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.Enum(*statuses, name="importstatus"), nullable=False),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("failure_reason", sa.Text()),
        sa.Column("columns", JSONB(), nullable=False),
        sa.Column("options", JSONB()),
        sa.Column("report", JSONB()),
        sa.Column("details_csv", sa.LargeBinary()),
    )
    op.create_index(None, "member_imports", ["created_at", "id"])
    op.create_index(
        "member_imports_pending_idx",
        "member_imports",
        ["created_at"],
        postgresql_where=sa.text("status IN ('checking', 'importing')"),
    )
    op.create_table(
        "member_import_files",
        sa.Column(
            "import_id",
            sa.Uuid(),
            sa.ForeignKey("member_imports.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("content", sa.LargeBinary(), nullable=False),
    )
