"""Who may change a note."""

from datetime import timedelta

from frontrack.auth.principal import Principal
from frontrack.core.clock import get_now
from frontrack.core.errors import ApiError, ConflictError, ErrorCode, ForbiddenError
from frontrack.notes.models import MemberNote
from frontrack.notes.schemas import MemberNoteResponse, StoredMemberNote
from frontrack.staff.permissions import Permission

EDIT_WINDOW = timedelta(hours=24)


def find_edit_refusal(principal: Principal, note: MemberNote | StoredMemberNote) -> ApiError | None:
    if note.author_id != principal.id:
        return ForbiddenError(f"Note {note.id} has another author")
    if get_now() - note.created_at > EDIT_WINDOW:
        return ConflictError(
            f"Note {note.id} was created more than 24 h ago", code=ErrorCode.EDIT_WINDOW_EXPIRED
        )
    return None


def find_delete_refusal(
    principal: Principal, note: MemberNote | StoredMemberNote
) -> ApiError | None:
    return None if principal.is_manager else find_edit_refusal(principal, note)


def build_note_response(principal: Principal, note: StoredMemberNote) -> MemberNoteResponse:
    can_write = principal.has_permission(Permission.NOTES_WRITE)
    return MemberNoteResponse(
        **dict(note),
        can_edit=can_write and find_edit_refusal(principal, note) is None,
        can_delete=can_write and find_delete_refusal(principal, note) is None,
    )
