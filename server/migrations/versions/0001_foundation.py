"""Create clubs, staff, sessions, audit, mail and members."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_functions()
    create_tables()
    op.execute(
        "CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE ON audit_entries "
        "FOR EACH ROW EXECUTE FUNCTION refuse_row_change()"
    )


def create_functions() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(
        """
        -- Lower case, without accents and apostrophes. unaccent maps typographic apostrophes to '.
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN translate(lower(unaccent('unaccent'::regdictionary, value)), '''`', '')
        """
    )
    op.execute(
        """
        -- The last 10 digits, which are equal with and without a country code.
        CREATE FUNCTION get_phone_key(phone text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN right(regexp_replace(phone, '[^0-9]', '', 'g'), 10)
        """
    )
    op.execute(
        """
        CREATE FUNCTION refuse_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE EXCEPTION 'Table % is append-only', TG_TABLE_NAME;
        END $$
        """
    )


def create_tables() -> None:
    op.create_table(
        "clubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.CheckConstraint("currency ~ '^[A-Z]{3}$'", name=op.f("clubs_currency_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("clubs_pkey")),
    )
    op.create_index("clubs_name_key", "clubs", [sa.literal_column("lower(name)")], unique=True)
    op.create_table(
        "idempotency_keys",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("idempotency_keys_pkey")),
    )
    op.create_table(
        "mail_jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invitation",
                "access_request",
                "password_reset",
                "approval",
                "agreement",
                name="mailkind",
            ),
            nullable=False,
        ),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("reference_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", "failed", "cancelled", name="mailstatus"),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("mail_jobs_pkey")),
    )
    op.create_index(
        op.f("mail_jobs_created_at_id_idx"), "mail_jobs", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("mail_jobs_next_attempt_at_idx"),
        "mail_jobs",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("mail_jobs_reference_id_idx"), "mail_jobs", ["reference_id"], unique=False)
    op.create_table(
        "plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("agreement_filename", sa.Text(), nullable=True),
        sa.Column("agreement_pdf", sa.LargeBinary(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("plans_pkey")),
    )
    op.create_index("plans_name_key", "plans", [sa.literal_column("lower(name)")], unique=True)
    op.create_table(
        "sign_in_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("ip_address", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("sign_in_failures_pkey")),
    )
    op.create_index(
        op.f("sign_in_failures_email_occurred_at_idx"),
        "sign_in_failures",
        ["email", "occurred_at"],
        unique=False,
    )
    op.create_table(
        "staff_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("approved", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("role", sa.Enum("staff", "manager", "operator", name="role"), nullable=False),
        sa.Column("permissions", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sign_in_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("email !~ '[A-Z]'", name=op.f("staff_users_email_lower_case_check")),
        sa.PrimaryKeyConstraint("id", name=op.f("staff_users_pkey")),
        sa.UniqueConstraint("auth_subject", name=op.f("staff_users_auth_subject_key")),
        sa.UniqueConstraint("email", name=op.f("staff_users_email_key")),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("actor_name", sa.Text(), nullable=True),
        sa.Column("subject_type", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_name", sa.Text(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("old_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("new_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["staff_users.id"], name=op.f("audit_entries_actor_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("audit_entries_pkey")),
    )
    op.create_index(
        op.f("audit_entries_actor_id_occurred_at_id_idx"),
        "audit_entries",
        ["actor_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("audit_entries_occurred_at_id_idx"),
        "audit_entries",
        ["occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("audit_entries_subject_id_occurred_at_id_idx"),
        "audit_entries",
        ["subject_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("audit_entries_subject_type_occurred_at_id_idx"),
        "audit_entries",
        ["subject_type", "occurred_at", "id"],
        unique=False,
    )
    op.create_table(
        "club_assignments",
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("club_assignments_club_id_fkey")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["staff_users.id"],
            name=op.f("club_assignments_staff_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("staff_id", "club_id", name=op.f("club_assignments_pkey")),
    )
    op.create_index(
        op.f("club_assignments_club_id_idx"), "club_assignments", ["club_id"], unique=False
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_club_id", sa.Uuid(), nullable=False),
        sa.Column("member_number", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "phone_key",
            sa.Text(),
            sa.Computed("get_phone_key(phone)", persisted=True),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "frozen", "cancelled", "past_due", name="memberstatus"),
            nullable=False,
        ),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.Column("join_date", sa.Date(), nullable=True),
        sa.Column("balance_due_cents", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "balance_due_cents >= 0", name=op.f("members_balance_not_negative_check")
        ),
        sa.ForeignKeyConstraint(
            ["home_club_id"], ["clubs.id"], name=op.f("members_home_club_id_fkey")
        ),
        sa.ForeignKeyConstraint(["plan_id"], ["plans.id"], name=op.f("members_plan_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("members_pkey")),
        sa.UniqueConstraint(
            "home_club_id", "member_number", name=op.f("members_home_club_id_member_number_key")
        ),
    )
    op.create_index(op.f("members_phone_key_idx"), "members", ["phone_key"], unique=False)
    op.create_table(
        "staff_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("staff_id", sa.Uuid(), nullable=False),
        sa.Column("audience", sa.Enum("app", "console", name="audience"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["staff_id"],
            ["staff_users.id"],
            name=op.f("staff_sessions_staff_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("staff_sessions_pkey")),
    )
    op.create_index(
        op.f("staff_sessions_staff_id_idx"), "staff_sessions", ["staff_id"], unique=False
    )
