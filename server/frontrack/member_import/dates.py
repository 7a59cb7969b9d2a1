"""Parses join dates, given the order of day, month and year."""

import re
from datetime import date, timedelta

from frontrack.core.clock import get_now
from frontrack.member_import.cells import CellError

DATE_ORDERS = {"mdy": "Month, day, year", "dmy": "Day, month, year", "ymd": "Year, month, day"}

MIN_JOIN_YEAR = 1950
SPREADSHEET_EPOCH = date(1899, 12, 30)
MONTH_NAMES = (
    "january", "february", "march", "april", "may", "june",
    "july", "august", "september", "october", "november", "december",
)  # fmt: skip
MONTH_NUMBERS = {
    name[:length]: number
    for number, name in enumerate(MONTH_NAMES, start=1)
    for length in (3, 4, len(name))
}
TIME_OF_DAY = re.compile(r"(,? at |,? |T)\d{1,2}:\d\d.*", re.IGNORECASE)
WEEKDAY_OR_ORDINAL = re.compile(r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b")


def remove_time_of_day(text: str) -> str:
    return TIME_OF_DAY.sub("", text)


def expand_year(digits: str, max_year: int) -> int:
    if len(digits) != 2:
        return int(digits)
    year = max_year // 100 * 100 + int(digits)
    return year if year <= max_year else year - 100


def build_date(text: str, order: str, max_year: int) -> date:
    if re.fullmatch(r"[0-9]{5}(\.[0-9]+)?", text):
        return SPREADSHEET_EPOCH + timedelta(days=int(text[:5]))
    if re.fullmatch("[0-9]{8}", text):
        return date.fromisoformat(text)

    tokens = re.findall(r"[0-9]+|[^\W0-9]+", WEEKDAY_OR_ORDINAL.sub("", text.lower()))
    first, second, _ = tokens
    if first in MONTH_NUMBERS:
        order = "mdy"
    elif len(first) == 4:
        order = "ymd"
    elif second in MONTH_NUMBERS:
        order = "dmy"
    parts = dict(zip(order, tokens, strict=True))
    month = MONTH_NUMBERS.get(parts["m"]) or int(parts["m"])
    return date(expand_year(parts["y"], max_year), month, int(parts["d"]))


def parse_join_date(text: str, order: str) -> date:
    """`order`, a key of DATE_ORDERS, applies only where `text` does not show its own."""
    max_year = get_now().year + 1
    try:
        join_date = build_date(text, order, max_year)
    except (ValueError, OverflowError):
        raise CellError("isn’t a date, or isn’t in the order of the other dates.") from None
    if not MIN_JOIN_YEAR <= join_date.year <= max_year:
        raise CellError(f"isn’t a date between {MIN_JOIN_YEAR} and {max_year}.")
    return join_date
