"""Refusals that a form shows beside a field. Each is raised before anything is changed."""

from frontrack.core.errors import ConflictError


class EmailTakenError(ConflictError):
    def __init__(self, email: str) -> None:
        super().__init__(f"An account with email {email} already exists")


class LastAdminError(ConflictError):
    def __init__(self) -> None:
        super().__init__("The change would leave no active admin with a password")


class ClubNameTakenError(ConflictError):
    def __init__(self, name: str) -> None:
        super().__init__(f"A club with name {name!r} already exists")
