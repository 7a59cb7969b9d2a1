"""Add the search text of members and its indexes."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def create_functions() -> None:
    op.execute(
        """
        -- Normalized words, separated by single spaces. Groups of digits join into one word.
        CREATE FUNCTION get_search_words(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN trim(regexp_replace(
            regexp_replace(
                normalize_search_text(value), '([0-9])[[:punct:][:space:]]+(?=[0-9])', '\\1', 'g'
            ),
            '[[:punct:][:space:]]+', ' ', 'g'
        ))
        """
    )
    op.execute(
        """
        -- Every word has a space on both sides, so LIKE can test for word boundaries.
        CREATE FUNCTION build_search_text(
            first_name text, last_name text, member_number text, phone text
        ) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN ' ' || get_search_words(first_name || ' ' || last_name)
            || ' ' || get_search_words(member_number)
            || ' ' || regexp_replace(phone, '[^0-9]', '', 'g') || ' '
        """
    )


def upgrade() -> None:
    create_functions()
    op.add_column(
        "members",
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "build_search_text(first_name, last_name, member_number, phone)", persisted=True
            ),
            nullable=False,
        ),
    )
    op.create_index(None, "members", ["home_club_id", "search_text", "id"])
    op.create_index(None, "members", ["search_text", "id", "home_club_id"])
    op.create_index(
        "members_search_trigram_idx",
        "members",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
