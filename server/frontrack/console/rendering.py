import secrets
from urllib.parse import quote, unquote

from fastapi import Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from frontrack.console.cookies import CSRF_COOKIE, NOTICE_COOKIE, delete_cookie, set_cookie
from frontrack.console.csrf import compute_csrf_token
from frontrack.console.filters import FILTERS

SECURITY_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

environment = Environment(
    loader=PackageLoader("frontrack.console"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(FILTERS)


def render_page(
    request: Request, template_name: str, *, status_code: int = 200, **context: object
) -> Response:
    nonce = request.cookies.get(CSRF_COOKIE) or secrets.token_urlsafe()
    notice = unquote(request.cookies.get(NOTICE_COOKIE, ""))
    html = environment.get_template(template_name).render(
        request=request, csrf_token=compute_csrf_token(request, nonce), notice=notice, **context
    )
    response = HTMLResponse(html, status_code, SECURITY_HEADERS)
    if CSRF_COOKIE not in request.cookies:
        set_cookie(request, response, CSRF_COOKIE, nonce)
    if notice:
        delete_cookie(response, NOTICE_COOKIE)
    return response


def create_download_response(filename: str, content: bytes, media_type: str) -> Response:
    disposition = f"attachment; filename*=UTF-8''{quote(filename)}"
    headers = SECURITY_HEADERS | {"Content-Disposition": disposition}
    return Response(content, headers=headers, media_type=media_type)


def redirect_to(request: Request, path: str, notice: str | None = None) -> Response:
    """Redirect to `path`, whose page shows `notice` once."""
    response = RedirectResponse(path, 303)
    if notice:
        set_cookie(request, response, NOTICE_COOKIE, quote(notice))
    return response
