"""Create set-password links, and the indexes of the console's staff list."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "staff_users", sa.Column("link_version", sa.Integer(), nullable=False, server_default="0")
    )
    op.create_index("staff_users_name_idx", "staff_users", [sa.literal_column("lower(name)"), "id"])
    op.create_index(
        "staff_users_unapproved_idx",
        "staff_users",
        ["created_at"],
        postgresql_where=sa.text("NOT approved AND password_hash IS NOT NULL"),
    )
    op.create_table(
        "password_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("link_version", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["staff_users.id"],
            name=op.f("password_links_staff_id_fkey"),
            ondelete="CASCADE",
            deferrable=True,
            initially="DEFERRED",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("password_links_pkey")),
        sa.UniqueConstraint("token_hash", name=op.f("password_links_token_hash_key")),
    )
    op.create_index(op.f("password_links_staff_id_idx"), "password_links", ["staff_id"])
