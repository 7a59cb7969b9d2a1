from enum import StrEnum
from typing import Any, ClassVar

from frontrack.core.schemas import ApiModel


class ErrorCode(StrEnum):
    BAD_REQUEST = "bad_request"
    INVALID_CREDENTIALS = "invalid_credentials"
    INVALID_SESSION = "invalid_session"
    ACCOUNT_NOT_APPROVED = "account_not_approved"
    PERMISSION_DENIED = "permission_denied"
    CLUB_NOT_ASSIGNED = "club_not_assigned"
    DOOR_ROLE_DENIED = "door_role_denied"
    DOOR_OFFLINE = "door_offline"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    ID_CONFLICT = "id_conflict"
    INVALID_STATE = "invalid_state"
    INVALID_TOUR_TRANSITION = "invalid_tour_transition"
    UNDO_UNAVAILABLE = "undo_unavailable"
    EDIT_WINDOW_EXPIRED = "edit_window_expired"
    CONTROLLER_REFUSED = "controller_refused"
    CONTROLLER_TIMEOUT = "controller_timeout"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INVALID_INPUT = "invalid_input"
    RATE_LIMITED = "rate_limited"
    INTERNAL_ERROR = "internal_error"
    DATABASE_UNAVAILABLE = "database_unavailable"


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: dict[str, str] | None = None


class ApiError(Exception):
    """A refusal with an HTTP status. `message` is technical; clients map `code` to user text."""

    status_code: ClassVar[int]
    default_code: ClassVar[ErrorCode]

    def __init__(self, message: str, *, code: ErrorCode | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.code = code or self.default_code
        self.field_errors: dict[str, str] | None = None
        self.headers: dict[str, str] = {}


class UnauthenticatedError(ApiError):
    status_code = 401
    default_code = ErrorCode.INVALID_SESSION


class ForbiddenError(ApiError):
    status_code = 403
    default_code = ErrorCode.PERMISSION_DENIED


class NotFoundError(ApiError):
    status_code = 404
    default_code = ErrorCode.NOT_FOUND


class ConflictError(ApiError):
    status_code = 409
    default_code = ErrorCode.INVALID_STATE


class InvalidInputError(ApiError):
    status_code = 422
    default_code = ErrorCode.INVALID_INPUT

    def __init__(self, field_errors: dict[str, str]) -> None:
        """`field_errors` maps each field's JSON name to what is wrong with its value."""
        super().__init__(f"Invalid value for: {', '.join(field_errors)}")
        self.field_errors = field_errors


class RateLimitedError(ApiError):
    status_code = 429
    default_code = ErrorCode.RATE_LIMITED

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit exceeded; retry after {retry_after_seconds} s")
        self.retry_after_seconds = retry_after_seconds
        self.headers = {"Retry-After": str(retry_after_seconds)}


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that puts these error statuses into the OpenAPI file."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}
