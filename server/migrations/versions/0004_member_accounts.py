"""Create member notes and account actions."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    create_member_notes()
    create_account_actions()


def create_member_notes() -> None:
    category = sa.Enum("general", "billing", "service", "incident", name="notecategory")
    op.create_table(
        "member_notes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("member_id", sa.Uuid(), sa.ForeignKey("members.id"), nullable=False),
        sa.Column("author_id", sa.Uuid(), sa.ForeignKey("staff_users.id"), nullable=False),
        sa.Column("category", category, nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True)),
        sa.Column("deleted_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("char_length(body) BETWEEN 1 AND 1000", name="body_length"),
        sa.Index("member_notes_member_id_created_at_id_idx", "member_id", "created_at", "id"),
    )


def create_account_actions() -> None:
    action_type = sa.Enum(
        "freeze", "unfreeze", "waive_fee", "resend_agreement", "cancel", name="accountactiontype"
    )
    status = sa.Enum("pending", "done", "failed", name="accountactionstatus")
    failure = sa.Enum(
        "member_not_active",
        "member_not_frozen",
        "member_already_cancelled",
        "no_email_address",
        "no_agreement_pdf",
        "delivery_failed",
        name="accountactionfailure",
    )
    op.create_table(
        "account_actions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("member_id", sa.Uuid(), sa.ForeignKey("members.id"), nullable=False),
        sa.Column("staff_id", sa.Uuid(), sa.ForeignKey("staff_users.id"), nullable=False),
        sa.Column("type", action_type, nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger()),
        sa.Column("status", status, nullable=False),
        sa.Column("failure_reason", failure),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(reason) >= 5", name="reason_length"),
        sa.CheckConstraint("amount_cents > 0", name="amount_positive"),
        sa.CheckConstraint(
            "(type = 'waive_fee') = (amount_cents IS NOT NULL)", name="waiver_amount"
        ),
        sa.CheckConstraint("(status = 'failed') = (failure_reason IS NOT NULL)", name="failure"),
        sa.Index("account_actions_member_id_created_at_id_idx", "member_id", "created_at", "id"),
    )
