from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from frontrack.clubs.service import get_club, list_clubs
from frontrack.console.forms import ERROR_MESSAGES, Form, parse_form
from frontrack.console.rendering import create_download_response, redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import DatabaseSession
from frontrack.core.pagination import Cursor
from frontrack.core.rows import get_row
from frontrack.member_import import service
from frontrack.member_import.columns import (
    ImportField,
    find_candidate_columns,
    find_mapping_errors,
)
from frontrack.member_import.limits import FileRefusedError
from frontrack.member_import.models import PENDING_STATUSES, ImportStatus, MemberImport
from frontrack.member_import.report import ImportOptions, Question

NOT_IMPORTED = "none"
OVERWRITE_INPUT = "overwrite_status_and_balance"

router = APIRouter(prefix="/imports")


class UploadForm(BaseModel):
    club_id: UUID


async def provide_import(
    request: Request, session: DatabaseSession, import_id: UUID
) -> MemberImport:
    return await get_row(session, MemberImport, import_id, for_update=request.method == "POST")


RequestedImport = Annotated[MemberImport, Depends(provide_import)]


def redirect_to_import(request: Request, member_import: MemberImport) -> Response:
    return redirect_to(request, f"/admin/imports/{member_import.id}")


async def render_history(
    request: Request, session: AsyncSession, form: Form, cursor: str | None = None
) -> Response:
    clubs = await list_clubs(session)
    if len(clubs) == 1:
        form.values.setdefault("club_id", clubs[0].id)
    imports, next_cursor = await service.list_imports(session, cursor)
    return render_page(
        request,
        "imports/history.html",
        status_code=form.status_code,
        form=form,
        club_options=[(club.id, club.name) for club in clubs],
        imports=[(member_import, service.get_summary(member_import)) for member_import in imports],
        next_cursor=next_cursor,
    )


@router.get("")
async def show_history(
    request: Request, session: DatabaseSession, cursor: Cursor = None
) -> Response:
    return await render_history(request, session, Form(), cursor)


@router.post("")
async def upload_file(request: Request, session: DatabaseSession, admin: CurrentAdmin) -> Response:
    form, values = await parse_form(request, UploadForm)
    upload = (await request.form()).get("file")
    if not isinstance(upload, UploadFile) or not upload.filename:
        form.errors["file"] = "Choose a file."
    elif values:
        club = await get_club(session, values.club_id)
        try:
            member_import = await service.upload_file(
                session, admin.user, club, upload.filename, await upload.read()
            )
            return redirect_to_import(request, member_import)
        except FileRefusedError as error:
            form.errors["file"] = str(error)
    return await render_history(request, session, form)


def build_columns_form(member_import: MemberImport) -> Form:
    """Fill in the confirmed columns, or else the suggested ones. An ambiguous field is blank."""
    options = service.get_options(member_import)
    form = Form({field: options.mapping.get(field, NOT_IMPORTED) for field in ImportField})
    if not options.mapping:
        for field, columns in find_candidate_columns(service.get_columns(member_import)).items():
            form.values[field] = columns[0].index if len(columns) == 1 else ""
    form.values[OVERWRITE_INPUT] = options.overwrite_status_and_balance
    return form


def render_columns(request: Request, member_import: MemberImport, form: Form) -> Response:
    columns = service.get_columns(member_import)
    return render_page(
        request,
        "imports/columns.html",
        status_code=form.status_code,
        member_import=member_import,
        form=form,
        fields=list(ImportField),
        columns=[column for column in columns if column.heading or column.samples],
        candidates=find_candidate_columns(columns),
        not_imported=NOT_IMPORTED,
    )


@router.get("/{import_id}/columns")
async def show_columns(request: Request, member_import: RequestedImport) -> Response:
    if not service.is_editable(member_import):
        return redirect_to_import(request, member_import)
    return render_columns(request, member_import, build_columns_form(member_import))


@router.post("/{import_id}/columns")
async def confirm_columns(
    request: Request, admin: CurrentAdmin, member_import: RequestedImport
) -> Response:
    form = Form(dict(await request.form()))
    indexes = {str(index): index for index in range(len(member_import.columns))}
    mapping = {}
    for field in ImportField:
        value = str(form.values.get(field))
        if value in indexes:
            mapping[field] = indexes[value]
        elif value != NOT_IMPORTED:
            form.errors[field] = ERROR_MESSAGES["enum"]
    for field, message in find_mapping_errors(mapping).items():
        form.errors.setdefault(field, message)
    if form.errors:
        return render_columns(request, member_import, form)

    previous = service.get_options(member_import)
    options = ImportOptions(
        mapping=mapping,
        answers=previous.answers if previous.mapping == mapping else {},
        overwrite_status_and_balance=OVERWRITE_INPUT in form.values,
    )
    service.request_check(member_import, admin.user, options)
    return redirect_to_import(request, member_import)


def get_questions_by_input(member_import: MemberImport) -> dict[str, Question]:
    summary = service.get_summary(member_import)
    questions = summary.questions if summary else []
    return {f"answer_{index}": question for index, question in enumerate(questions)}


def render_report(request: Request, member_import: MemberImport, form: Form) -> Response:
    return render_page(
        request,
        "imports/report.html",
        status_code=form.status_code,
        member_import=member_import,
        summary=service.get_summary(member_import),
        questions=get_questions_by_input(member_import),
        form=form,
    )


@router.get("/{import_id}")
async def show_import(request: Request, member_import: RequestedImport) -> Response:
    if member_import.status is ImportStatus.UPLOADED:
        return redirect_to(request, f"/admin/imports/{member_import.id}/columns")
    if member_import.status in PENDING_STATUSES:
        return render_page(request, "imports/progress.html", member_import=member_import)
    questions = get_questions_by_input(member_import)
    form = Form({name: question.answer for name, question in questions.items()})
    return render_report(request, member_import, form)


@router.post("/{import_id}/answers")
async def answer_questions(
    request: Request, admin: CurrentAdmin, member_import: RequestedImport
) -> Response:
    if not (questions := get_questions_by_input(member_import)):
        return redirect_to_import(request, member_import)
    form = Form(dict(await request.form()))
    options = service.get_options(member_import)
    for name, question in questions.items():
        options.answers[question.key] = str(form.values.get(name))
        if options.answers[question.key] not in dict(question.choices):
            form.errors[name] = ERROR_MESSAGES["enum"]
    if form.errors:
        return render_report(request, member_import, form)
    service.request_check(member_import, admin.user, options)
    return redirect_to_import(request, member_import)


@router.post("/{import_id}/confirm")
async def confirm_import(
    request: Request, admin: CurrentAdmin, member_import: RequestedImport
) -> Response:
    # A second click on the button shows the import that the first one started.
    if service.is_editable(member_import):
        service.request_import(member_import, admin.user)
    return redirect_to_import(request, member_import)


@router.post("/{import_id}/discard")
async def discard_import(
    request: Request, session: DatabaseSession, member_import: RequestedImport
) -> Response:
    await service.discard_import(session, member_import)
    return redirect_to(request, "/admin/imports", "The file was discarded.")


@router.get("/{import_id}/progress")
async def get_progress(member_import: RequestedImport) -> dict[str, int | bool]:
    return {
        "isPending": member_import.status in PENDING_STATUSES,
        "isStarted": member_import.attempt_count > 0,
        "percent": member_import.progress_percent,
    }


@router.get("/{import_id}/details.csv")
async def download_details(session: DatabaseSession, import_id: UUID) -> Response:
    content = await service.get_details_csv(session, import_id)
    return create_download_response("import-details.csv", content, "text/csv")
