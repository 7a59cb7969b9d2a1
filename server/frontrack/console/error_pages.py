from fastapi import Request, Response

from frontrack.console.rendering import redirect_to, render_page
from frontrack.core.error_handlers import Failure
from frontrack.core.errors import ErrorCode

SIGN_IN_CODES = (ErrorCode.INVALID_SESSION, ErrorCode.ACCOUNT_NOT_APPROVED)
NOT_FOUND_TEXT = ("Page not found", "The address is wrong, or what it showed has been removed.")
PAGE_TEXTS = {
    403: ("This form has expired", "Nothing was changed. Go back, reload the page and try again."),
    404: NOT_FOUND_TEXT,
    405: NOT_FOUND_TEXT,
    409: ("Someone changed this first", "Nothing was changed. Go back and reload the page."),
    413: (
        "That is too large",
        "Nothing was saved. An agreement can be up to 10 MB, and a member list up to 20 MB.",
    ),
    422: ("That request isn’t valid", "Nothing was changed. Check the address and try again."),
    429: ("Too many attempts", "Wait a few minutes, then try again."),
}
DEFAULT_TEXT = ("Something went wrong", "Try again in a moment.")


def render_error_page(request: Request, failure: Failure) -> Response:
    if failure.body.code in SIGN_IN_CODES:
        return redirect_to(request, "/admin/sign-in")
    title, explanation = PAGE_TEXTS.get(failure.status_code, DEFAULT_TEXT)
    response = render_page(
        request, "error.html", status_code=failure.status_code, title=title, explanation=explanation
    )
    response.headers.update(failure.headers)
    return response
