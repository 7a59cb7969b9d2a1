from collections.abc import Awaitable, Callable
from dataclasses import dataclass, field


@dataclass
class RouteRequest:
    url: str
    json: dict | None = None
    params: dict = field(default_factory=dict)


@dataclass
class RouteCase:
    """One authenticated API route in the authorization table.

    `prepare(factory, club, user)` creates rows at `club` and returns a request that succeeds for
    a manager of that club. `other_club_status` is the status for a user who is not assigned to
    the club, or None for a route that names no club's row.
    """

    method: str
    path: str
    permission: str | None
    other_club_status: int | None
    prepare: Callable[..., Awaitable[RouteRequest]]
