from datetime import datetime
from uuid import UUID

from frontrack.core.schemas import ApiModel, NoteText
from frontrack.notes.models import NoteCategory


class CreateMemberNoteRequest(ApiModel):
    id: UUID | None = None
    category: NoteCategory = NoteCategory.GENERAL
    body: NoteText


class UpdateMemberNoteRequest(ApiModel):
    category: NoteCategory | None = None
    body: NoteText | None = None


class StoredMemberNote(ApiModel):
    """The fields of a note that are the same for every reader."""

    id: UUID
    member_id: UUID
    author_id: UUID
    author_name: str
    category: NoteCategory
    body: str
    created_at: datetime
    edited_at: datetime | None


class MemberNoteResponse(StoredMemberNote):
    can_edit: bool
    can_delete: bool
