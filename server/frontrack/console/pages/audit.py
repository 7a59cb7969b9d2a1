from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from frontrack.audit.queries import AuditFilter, list_actors, list_audit_entries
from frontrack.audit.service import SubjectType
from frontrack.console.forms import Form, list_options
from frontrack.console.rendering import render_page
from frontrack.core.dependencies import DatabaseSession

router = APIRouter()


@router.get("/audit")
async def show_audit_log(
    request: Request, filters: Annotated[AuditFilter, Query()], session: DatabaseSession
) -> Response:
    entries, next_cursor = await list_audit_entries(session, filters)
    return render_page(
        request,
        "audit/list.html",
        entries=entries,
        next_cursor=next_cursor,
        form=Form(filters.model_dump(exclude_defaults=True)),
        type_options=list_options(SubjectType),
        actor_options=await list_actors(session),
    )
