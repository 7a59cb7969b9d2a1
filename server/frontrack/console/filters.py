"""Jinja filters."""

from collections.abc import Callable
from datetime import date, datetime, time
from decimal import Decimal

from frontrack.console.permission_titles import get_permission_title

AVATAR_COLOR_COUNT = 6


def get_initials(name: str) -> str:
    words = name.split()
    return "".join(word[0] for word in words[:1] + words[1:][-1:]).upper()


def get_avatar_color_index(name: str) -> int:
    return sum(map(ord, name)) % AVATAR_COLOR_COUNT


def format_date(value: date) -> str:
    return f"{value:%b} {value.day}, {value.year}"


def format_time(value: datetime | time) -> str:
    return f"{value:%I:%M %p}".lstrip("0")


def format_money(cents: int, currency: str) -> str:
    amount = f"{Decimal(cents) / 100:,.2f}"
    return f"${amount}" if currency == "USD" else f"{amount} {currency}"


def format_identifier(identifier: str) -> str:
    """Turn "past_due" into "Past due"."""
    return identifier.replace("_", " ").capitalize()


FILTERS: dict[str, Callable[..., object]] = {
    "initials": get_initials,
    "avatar_color_index": get_avatar_color_index,
    "date": format_date,
    "time": format_time,
    "money": format_money,
    "label": format_identifier,
    "permission_title": get_permission_title,
}
