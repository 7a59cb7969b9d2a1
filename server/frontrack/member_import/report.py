"""What an import is told, and what it reports."""

from datetime import date
from enum import StrEnum
from typing import NamedTuple

from pydantic import BaseModel

from frontrack.core.csv_export import build_csv
from frontrack.member_import.columns import ColumnMapping, ImportField

SUMMARY_ITEM_COUNT = 100


class QuestionKind(StrEnum):
    DATE_ORDER = "date-order"
    DECIMAL_MARK = "decimal-mark"
    NEGATIVE_BALANCES = "negative-balances"
    STATUS = "status"


def get_answer_key(kind: QuestionKind, subject: str = "") -> str:
    return f"{kind}:{subject}"


class ImportOptions(BaseModel):
    mapping: ColumnMapping
    # The chosen value for each `Question.key`.
    answers: dict[str, str] = {}
    overwrite_status_and_balance: bool = False


class Question(BaseModel):
    """An ambiguity of the file. `subject` is the normalized spelling of a status."""

    kind: QuestionKind
    subject: str = ""
    prompt: str
    choices: list[tuple[str, str]]
    answer: str | None

    @property
    def key(self) -> str:
        return get_answer_key(self.kind, self.subject)


class RowError(NamedTuple):
    line: int
    column: str
    message: str


class FieldChange(NamedTuple):
    line: int
    member_number: str
    name: str
    field: ImportField
    old_value: str
    new_value: str


class MemberSample(BaseModel):
    member_number: str
    name: str
    email: str
    phone: str
    status: str
    plan: str
    join_date: date | None
    balance: int


class ImportCounts(BaseModel):
    new: int = 0
    changed: int = 0
    unchanged: int = 0
    skipped: int = 0


class ImportReport(BaseModel):
    questions: list[Question] = []
    errors: list[RowError] = []
    counts: ImportCounts = ImportCounts()
    changes: list[FieldChange] = []
    new_member_samples: list[MemberSample] = []
    new_plan_names: list[str] = []
    # Existing members whose status or balance differs in the file, and is kept.
    kept_account_count: int = 0

    @property
    def open_questions(self) -> list[Question]:
        return [question for question in self.questions if question.answer is None]

    @property
    def is_importable(self) -> bool:
        return not self.errors and not self.open_questions


class ReportSummary(ImportReport):
    """A report with only its first errors and changes, which is small enough for a page."""

    error_count: int
    change_count: int


def summarize_report(report: ImportReport) -> ReportSummary:
    first_items = {
        "errors": report.errors[:SUMMARY_ITEM_COUNT],
        "changes": report.changes[:SUMMARY_ITEM_COUNT],
    }
    return ReportSummary(
        **dict(report) | first_items,
        error_count=len(report.errors),
        change_count=len(report.changes),
    )


def build_details_csv(report: ImportReport) -> bytes:
    if report.errors:
        return build_csv(["Line", "Column", "Problem"], report.errors)
    return build_csv(["Line", "Member number", "Name", "Field", "Before", "After"], report.changes)
