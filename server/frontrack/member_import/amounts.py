"""Parses amounts of money, given the decimal mark."""

import re
from decimal import Decimal

from frontrack.member_import.cells import CellError

DECIMAL_MARKS = {"point": "A point, as in 1,234.50", "comma": "A comma, as in 1.234,50"}
NEGATIVE_MEANINGS = {
    "credit": "The member has credit: import a balance of 0",
    "owed": "The member owes it, and positive balances are credit",
}

MAX_AMOUNT = 1_000_000
CURRENCY = re.compile(r"[A-Z]{0,2}\$|[€£¥₹]|(?<![A-Za-z])([A-Z]{3}|kr\.?|zł)(?![A-Za-z])")
# A dash is zero in the accounting format. "N/A" and "NaN" mean unknown, so they are errors.
ZERO_SPELLING = re.compile(r"[-–—]+|null|none", re.IGNORECASE)
NEGATIVE_AMOUNT = re.compile(r"[-−–](.+)|(.+)-|\((.+)\)")
# The whole part is plain, or in groups of three (two, in the Indian style) with one separator.
NUMBER_TEMPLATE = (
    r"\+?(?=.*\d)"
    r"(?P<whole>\d*|[1-9]\d{{0,2}}(?P<separator>[{group} '’])(\d{{2,3}}(?P=separator))*\d{{3}})"
    r"([{decimal}](?P<fraction>\d*))?(?P<exponent>[eE][-+]\d\d)?"
)
NUMBER_PATTERNS = {
    "point": re.compile(NUMBER_TEMPLATE.format(group=",", decimal=".")),
    "comma": re.compile(NUMBER_TEMPLATE.format(group=".", decimal=",")),
}


def parse_amount(text: str, decimal_mark: str) -> Decimal:
    """`decimal_mark` is a key of DECIMAL_MARKS."""
    number = CURRENCY.sub("", text, count=1).strip()
    if not text or ZERO_SPELLING.fullmatch(number):
        return Decimal(0)
    if negative_match := NEGATIVE_AMOUNT.fullmatch(number):
        number = "".join(negative_match.groups("")).strip()
    match = NUMBER_PATTERNS[decimal_mark].fullmatch(number)
    if match is None:
        raise CellError("isn’t an amount, or doesn’t use the decimal mark of the other amounts.")
    whole_digits = re.sub(r"\D", "", match["whole"])
    amount = Decimal(f"0{whole_digits}.{match['fraction'] or 0}{match['exponent'] or ''}")
    return -amount if negative_match else amount


def convert_to_cents_due(amount: Decimal, negative_meaning: str) -> int:
    """`negative_meaning` is a key of NEGATIVE_MEANINGS. Credit is not kept."""
    if abs(amount) > MAX_AMOUNT:
        raise CellError(f"is more than {MAX_AMOUNT:,}.")
    cents = amount * 100
    if cents != int(cents):
        raise CellError("has more than two decimal places.")
    return max(0, int(-cents if negative_meaning == "owed" else cents))
