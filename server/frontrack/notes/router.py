from uuid import UUID

from fastapi import APIRouter

from frontrack.auth.dependencies import CurrentPrincipal, require_permission
from frontrack.core.dependencies import DatabaseSession
from frontrack.core.errors import describe_errors
from frontrack.core.pagination import Cursor, Page
from frontrack.notes import service
from frontrack.notes.schemas import (
    CreateMemberNoteRequest,
    MemberNoteResponse,
    UpdateMemberNoteRequest,
)
from frontrack.staff.permissions import Permission

router = APIRouter(tags=["notes"])
write_router = APIRouter(
    dependencies=[require_permission(Permission.NOTES_WRITE)], responses=describe_errors(409)
)


@router.get(
    "/members/{member_id}/notes", dependencies=[require_permission(Permission.MEMBERS_VIEW)]
)
async def list_member_notes(
    member_id: UUID, principal: CurrentPrincipal, session: DatabaseSession, cursor: Cursor = None
) -> Page[MemberNoteResponse]:
    return await service.list_notes(session, principal, member_id, cursor)


@write_router.post("/members/{member_id}/notes", status_code=201)
async def create_member_note(
    member_id: UUID,
    body: CreateMemberNoteRequest,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> MemberNoteResponse:
    return await service.create_note(session, principal, member_id, body)


@write_router.patch("/notes/{note_id}")
async def update_member_note(
    note_id: UUID,
    body: UpdateMemberNoteRequest,
    principal: CurrentPrincipal,
    session: DatabaseSession,
) -> MemberNoteResponse:
    return await service.update_note(session, principal, note_id, body)


@write_router.delete("/notes/{note_id}", status_code=204)
async def delete_member_note(
    note_id: UUID, principal: CurrentPrincipal, session: DatabaseSession
) -> None:
    await service.delete_note(session, principal, note_id)


router.include_router(write_router)
