import asyncio
from collections.abc import Iterator
from pathlib import Path

import click
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.cli.environment import load_settings, open_session_factory
from frontrack.clubs.models import Club
from frontrack.clubs.service import list_clubs
from frontrack.core.settings import DatabaseSettings
from frontrack.member_import import service
from frontrack.member_import.amounts import DECIMAL_MARKS, NEGATIVE_MEANINGS
from frontrack.member_import.cells import normalize_status
from frontrack.member_import.columns import (
    Column,
    ColumnMapping,
    ImportField,
    find_candidate_columns,
    find_mapping_errors,
)
from frontrack.member_import.dates import DATE_ORDERS
from frontrack.member_import.importer import MemberImporter
from frontrack.member_import.limits import MAX_FILE_BYTES, FileRefusedError
from frontrack.member_import.report import (
    ImportOptions,
    ImportReport,
    Question,
    QuestionKind,
    get_answer_key,
)
from frontrack.member_import.rows import STATUS_CHOICES
from frontrack.member_import.table import Table, open_table


def find_column(columns: list[Column], name: str) -> Column:
    matches = [column for column in columns if column.heading.lower() == name.lower()] or [
        column for column in columns if column.letters == name.upper()
    ]
    if len(matches) != 1:
        labels = ", ".join(column.label for column in columns)
        raise click.BadParameter(
            f"{name!r} must be the heading or letter of one column: {labels}", param_hint="--column"
        )
    return matches[0]


def build_mapping(columns: list[Column], assignments: tuple[str, ...]) -> ColumnMapping:
    """Apply the --column `assignments` over the columns that the headings suggest."""
    chosen: dict[ImportField, list[Column]] = {}
    for assignment in assignments:
        field_name, separator, column_name = assignment.partition("=")
        if not separator or field_name not in list(ImportField):
            raise click.BadParameter(
                f"{assignment!r} must be FIELD=COLUMN with a FIELD of {', '.join(ImportField)}",
                param_hint="--column",
            )
        chosen[ImportField(field_name)] = [find_column(columns, column_name)] if column_name else []
    other_columns = [column for column in columns if [column] not in chosen.values()]
    candidates = find_candidate_columns(other_columns) | chosen

    mapping = {field: matches[0].index for field, matches in candidates.items() if matches}
    errors = find_mapping_errors(mapping) | {
        field: f"This could be column {' or '.join(column.label for column in matches)}."
        for field, matches in candidates.items()
        if len(matches) > 1
    }
    if errors:
        raise click.ClickException(
            "\n".join(
                f"{field.label}: {message} Use --column {field}=COLUMN."
                for field, message in errors.items()
            )
        )
    return mapping


def parse_status_answers(assignments: tuple[str, ...]) -> dict[str, str]:
    answers = {}
    for assignment in assignments:
        spelling, separator, meaning = assignment.rpartition("=")
        if not separator or meaning not in STATUS_CHOICES:
            raise click.BadParameter(
                f"{assignment!r} must be TEXT=STATUS with a STATUS of {', '.join(STATUS_CHOICES)}",
                param_hint="--status",
            )
        answers[get_answer_key(QuestionKind.STATUS, normalize_status(spelling))] = meaning
    return answers


def describe_question(question: Question) -> str:
    choices = "|".join(value for value, _ in question.choices)
    if question.kind is QuestionKind.STATUS:
        choices = f'"{question.subject}={choices}"'
    return f"{question.prompt} Use --{question.kind} {choices}."


def describe_problems(report: ImportReport) -> Iterator[str]:
    yield "Nothing was imported."
    yield from map(describe_question, report.open_questions)
    for error in report.errors:
        yield f"Line {error.line}, column {error.column}: {error.message}"


def describe_result(report: ImportReport, dry_run: bool) -> Iterator[str]:
    if dry_run:
        for change in report.changes:
            yield (
                f"Line {change.line}, {change.name} ({change.member_number}): "
                f"{change.field} {change.old_value!r} -> {change.new_value!r}"
            )
    if report.new_plan_names:
        yield f"New plans: {', '.join(report.new_plan_names)}"
    if report.kept_account_count:
        yield (
            f"Members whose status or balance differs and is kept: {report.kept_account_count}. "
            "Use --overwrite-status-and-balance to take the file's."
        )
    yield ", ".join(f"{count} {name}" for name, count in report.counts)
    if dry_run:
        yield "Dry run: nothing was written."


async def find_club(session: AsyncSession, name: str) -> Club:
    clubs = await list_clubs(session)
    for club in clubs:
        if club.name.lower() == name.strip().lower():
            return club
    names = ", ".join(club.name for club in clubs) or "none yet; create one in the console"
    raise click.BadParameter(f"No club is named {name!r}. Clubs: {names}", param_hint="--club")


async def run_import(
    table: Table, filename: str, club_name: str, options: ImportOptions, dry_run: bool
) -> ImportReport:
    async with (
        open_session_factory(load_settings(DatabaseSettings)) as session_factory,
        session_factory.begin() as session,
    ):
        club = await find_club(session, club_name)
        report = await MemberImporter(session, club.id, options, dry_run).import_table(table)
        if report.is_importable and not dry_run:
            member_import = service.add_import(session, None, club, filename)
            await service.record_completion(session, member_import, options, report)
        return report


@click.command("import-members")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--club", "club_name", required=True, metavar="NAME", help="The members' home club.")
@click.option("--dry-run", is_flag=True, help="Print the counts and changes; write nothing.")
@click.option(
    "--column",
    "column_assignments",
    multiple=True,
    metavar="FIELD=COLUMN",
    help="Read FIELD from the column with this heading or letter. FIELD= leaves it out.",
)
@click.option(
    "--status",
    "status_assignments",
    multiple=True,
    metavar="TEXT=STATUS",
    help=f"What a status in the file means: {', '.join(STATUS_CHOICES)}.",
)
@click.option("--date-order", type=click.Choice(list(DATE_ORDERS)), help="How to read 03/04/2024.")
@click.option("--decimal-mark", type=click.Choice(list(DECIMAL_MARKS)), help="How to read 1.234.")
@click.option(
    "--negative-balances",
    type=click.Choice(list(NEGATIVE_MEANINGS)),
    help="Whether a negative balance is credit (imported as 0) or owed.",
)
@click.option(
    "--overwrite-status-and-balance",
    is_flag=True,
    help="Replace the status and balance of existing members.",
)
def import_members(
    file: Path,
    club_name: str,
    dry_run: bool,
    column_assignments: tuple[str, ...],
    status_assignments: tuple[str, ...],
    date_order: str | None,
    decimal_mark: str | None,
    negative_balances: str | None,
    overwrite_status_and_balance: bool,
) -> None:
    """Import the members of a CSV or .xlsx FILE into the database at DATABASE_URL."""
    format_answers = {
        QuestionKind.DATE_ORDER: date_order,
        QuestionKind.DECIMAL_MARK: decimal_mark,
        QuestionKind.NEGATIVE_BALANCES: negative_balances,
    }
    answers = parse_status_answers(status_assignments) | {
        get_answer_key(kind): answer for kind, answer in format_answers.items() if answer
    }
    try:
        with file.open("rb") as stream:
            table = open_table(stream.read(MAX_FILE_BYTES + 1))
        options = ImportOptions(
            mapping=build_mapping(table.columns, column_assignments),
            answers=answers,
            overwrite_status_and_balance=overwrite_status_and_balance,
        )
        fields_by_index = {index: field for field, index in options.mapping.items()}
        for column in table.columns:
            if column.heading or column.samples:
                target = fields_by_index.get(column.index, "not imported")
                click.echo(f"Column {column.label}: {target}")
        report = asyncio.run(run_import(table, file.name, club_name, options, dry_run))
    except FileRefusedError as error:
        raise click.ClickException(str(error)) from None
    if not report.is_importable:
        raise click.ClickException("\n".join(describe_problems(report)))
    click.echo("\n".join(describe_result(report, dry_run)))
