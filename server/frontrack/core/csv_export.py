import csv
from collections.abc import Iterable, Sequence
from io import StringIO

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def escape_formula(value: object) -> object:
    return f"'{value}" if isinstance(value, str) and value.startswith(FORMULA_PREFIXES) else value


def build_csv(headings: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    """Build a file that spreadsheets open as UTF-8, and in which no text runs as a formula."""
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(headings)
    writer.writerows(map(escape_formula, row) for row in rows)
    return output.getvalue().encode("utf-8-sig")
