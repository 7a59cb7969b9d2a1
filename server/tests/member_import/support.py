import csv
from datetime import date
from io import BytesIO, StringIO
from pathlib import Path

from openpyxl import Workbook
from sqlalchemy import select

from frontrack.member_import.columns import find_candidate_columns
from frontrack.member_import.importer import MemberImporter
from frontrack.member_import.report import ImportOptions
from frontrack.member_import.table import open_table
from frontrack.members.models import Member, Plan

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
CANONICAL_TEXT = (FIXTURE_DIRECTORY / "canonical.csv").read_text(encoding="utf-8")
CANONICAL_MEMBERS = [
    (
        "00123",
        "José",
        "Díaz",
        "jose@example.com",
        "(312) 555-0142",
        "past_due",
        "All Access",
        date(2024, 3, 4),
        2000,
    ),
    (
        "00124",
        "Pat",
        "O'Brien",
        "family@example.com",
        "+1 312-555-0143",
        "active",
        "Off-Peak",
        date(2025, 11, 23),
        0,
    ),
    (
        "00125",
        "Søren",
        "Holm",
        "family@example.com",
        "312.555.0144",
        "frozen",
        "All Access",
        date(2023, 1, 15),
        0,
    ),
    ("00126", "Mei", "Chen", "", "3125550145", "cancelled", "Student", date(2022, 7, 30), 123450),
]


def read_fixture(name):
    return (FIXTURE_DIRECTORY / name).read_bytes()


def get_canonical_rows():
    return list(csv.reader(StringIO(CANONICAL_TEXT)))


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


async def import_content(factory, club, content, *, dry_run=False, **options):
    """Import text or bytes with the suggested columns, and return the report."""
    table = open_table(content.encode() if isinstance(content, str) else content)
    candidates = find_candidate_columns(table.columns)
    mapping = {field: columns[0].index for field, columns in candidates.items()}
    import_options = ImportOptions(mapping=mapping, **options)
    async with factory.session_factory.begin() as session:
        return await MemberImporter(session, club.id, import_options, dry_run).import_table(table)


async def list_members(factory):
    query = select(
        Member.member_number,
        Member.first_name,
        Member.last_name,
        Member.email,
        Member.phone,
        Member.status,
        Plan.name.label("plan"),
        Member.join_date,
        Member.balance_due_cents,
    )
    async with factory.session_factory() as session:
        return list(await session.execute(query.outerjoin(Plan).order_by(Member.member_number)))


def get_counts(report):
    """Return the new, changed, unchanged and skipped counts."""
    return tuple(report.counts.model_dump().values())
