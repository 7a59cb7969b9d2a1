from fastapi import Request, Response

SESSION_COOKIE = "frontrack_session"
CSRF_COOKIE = "frontrack_csrf"
NOTICE_COOKIE = "frontrack_notice"
COOKIE_PATH = "/admin"


def set_cookie(request: Request, response: Response, name: str, value: str) -> None:
    is_https = request.app.state.settings.public_url.startswith("https://")
    response.set_cookie(
        name, value, path=COOKIE_PATH, httponly=True, samesite="lax", secure=is_https
    )


def delete_cookie(response: Response, name: str) -> None:
    response.delete_cookie(name, path=COOKIE_PATH)
