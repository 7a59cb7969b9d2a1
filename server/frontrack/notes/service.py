from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from frontrack.audit.service import record_audit_entry
from frontrack.auth.principal import Principal
from frontrack.core.clock import get_now
from frontrack.core.errors import NotFoundError
from frontrack.core.idempotency import claim_id
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.core.pagination import Page
from frontrack.members.history import fetch_history_page
from frontrack.members.models import Member
from frontrack.members.service import get_audit_subject, get_member
from frontrack.notes.models import MemberNote
from frontrack.notes.policy import build_note_response, find_delete_refusal, find_edit_refusal
from frontrack.notes.schemas import (
    CreateMemberNoteRequest,
    MemberNoteResponse,
    StoredMemberNote,
    UpdateMemberNoteRequest,
)
from frontrack.staff.models import StaffUser

NOTE_QUERY = select(MemberNote.__table__, StaffUser.name.label("author_name")).join(StaffUser)
MEMBER_NOTES_QUERY = NOTE_QUERY.where(
    MemberNote.member_id == bindparam("member_id"), MemberNote.deleted_at.is_(None)
).order_by(MemberNote.created_at.desc(), MemberNote.id.desc())


def get_audit_values(note: MemberNote) -> dict[str, object]:
    return {"category": note.category, "note": note.body}


async def load_note_response(
    session: AsyncSession, principal: Principal, note_id: UUID
) -> MemberNoteResponse:
    result = await session.execute(NOTE_QUERY.where(MemberNote.id == note_id))
    return build_note_response(principal, StoredMemberNote.model_validate(result.one()))


async def lock_note(session: AsyncSession, principal: Principal, note_id: UUID) -> MemberNote:
    note = await session.scalar(
        select(MemberNote)
        .join(MemberNote.member)
        .options(contains_eager(MemberNote.member))
        .where(
            MemberNote.id == note_id,
            MemberNote.deleted_at.is_(None),
            Member.home_club_id.in_(principal.club_ids),
        )
        .with_for_update(of=MemberNote)
    )
    if note is None:
        raise NotFoundError(f"No note at an assigned club has id {note_id}")
    return note


async def list_notes(
    session: AsyncSession, principal: Principal, member_id: UUID, cursor: str | None
) -> Page[MemberNoteResponse]:
    member = await get_member(session, member_id, principal.club_ids)
    notes, next_cursor = await fetch_history_page(
        session, MEMBER_NOTES_QUERY, StoredMemberNote, member, cursor
    )
    items = [build_note_response(principal, note) for note in notes]
    return Page(items=items, next_cursor=next_cursor)


async def create_note(
    session: AsyncSession, principal: Principal, member_id: UUID, request: CreateMemberNoteRequest
) -> MemberNoteResponse:
    member = await get_member(session, member_id, principal.club_ids)
    note_id = request.id or uuid4()
    if await claim_id(session, note_id, author_id=principal.id, parent_id=member.id, body=request):
        note = MemberNote(
            id=note_id,
            member_id=member.id,
            author_id=principal.id,
            category=request.category,
            body=request.body,
        )
        session.add(note)
        subject = get_audit_subject(member)
        record_audit_entry(
            session, principal.user, subject, "note_added", new=get_audit_values(note)
        )
        await publish_club_change(session, Topic.MEMBERS, member.home_club_id)
    return await load_note_response(session, principal, note_id)


async def update_note(
    session: AsyncSession, principal: Principal, note_id: UUID, request: UpdateMemberNoteRequest
) -> MemberNoteResponse:
    note = await lock_note(session, principal, note_id)
    if refusal := find_edit_refusal(principal, note):
        raise refusal
    old_values = get_audit_values(note)
    note.category = request.category or note.category
    note.body = request.body or note.body
    new_values = get_audit_values(note)
    if new_values != old_values:
        note.edited_at = get_now()
        subject = get_audit_subject(note.member)
        record_audit_entry(
            session, principal.user, subject, "note_edited", old=old_values, new=new_values
        )
        await publish_club_change(session, Topic.MEMBERS, note.member.home_club_id)
    return await load_note_response(session, principal, note_id)


async def delete_note(session: AsyncSession, principal: Principal, note_id: UUID) -> None:
    note = await lock_note(session, principal, note_id)
    if refusal := find_delete_refusal(principal, note):
        raise refusal
    note.deleted_at = get_now()
    subject = get_audit_subject(note.member)
    record_audit_entry(session, principal.user, subject, "note_deleted", old=get_audit_values(note))
    await publish_club_change(session, Topic.MEMBERS, note.member.home_club_id)
