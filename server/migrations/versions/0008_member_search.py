"""Add the search columns of members and their indexes."""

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
    op.execute(
        """
        -- One key for each pair of adjacent characters, a word's leading space included.
        -- The club is part of the key, so a search reads no index entry of another club.
        CREATE FUNCTION get_search_keys(club_id uuid, texts text[]) RETURNS integer[]
        LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
        DECLARE
            club_hash integer := hashtext(club_id::text);
            keys integer[] := '{}';
            value text;
        BEGIN
            FOREACH value IN ARRAY texts LOOP
                FOR start IN 1 .. length(value) - 1 LOOP
                    CONTINUE WHEN substr(value, start + 1, 1) = ' ';
                    keys := keys || (club_hash # hashtext(substr(value, start, 2)));
                END LOOP;
            END LOOP;
            RETURN keys;
        END $$
        """
    )


def upgrade() -> None:
    create_functions()
    search_text = "build_search_text(first_name, last_name, member_number, phone)"
    search_keys = f"get_search_keys(home_club_id, ARRAY[{search_text}])"
    for name, column_type, expression in (
        ("search_text", sa.Text(collation="C"), search_text),
        ("search_keys", sa.ARRAY(sa.Integer()), search_keys),
    ):
        computed = sa.Computed(expression, persisted=True)
        op.add_column("members", sa.Column(name, column_type, computed, nullable=False))
    op.create_index(None, "members", ["home_club_id", "search_text", "id"])
    op.create_index(
        None,
        "members",
        ["search_keys"],
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 256},
    )
