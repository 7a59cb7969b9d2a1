from uuid import UUID

import httpx
from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.audit.service import AuditSubject, SubjectType, record_audit_entry
from frontrack.clubs.service import get_club
from frontrack.core.notifications import Topic, publish_club_change
from frontrack.core.rows import get_row, require_unique
from frontrack.core.settings import Settings
from frontrack.doors.administration.forms import ControllerDetails, NewControllerDetails
from frontrack.doors.deadline import COMMAND_TIMEOUT_SECONDS
from frontrack.doors.drivers.connection import resolve_allowed_address
from frontrack.doors.drivers.interface import limit_duration
from frontrack.doors.models import Controller
from frontrack.doors.passwords import encrypt_password
from frontrack.staff.models import StaffUser

# The fields that decide who receives the password, and how.
PASSWORD_RECIPIENT_FIELDS = ("url", "auth_scheme", "certificate_pem")


class UrlTakenError(Exception):
    """Another controller has the same `url`."""


class PasswordRequiredError(Exception):
    """One of PASSWORD_RECIPIENT_FIELDS changed, and no new password was given."""


async def list_controllers(session: AsyncSession) -> list[Controller]:
    return list(await session.scalars(select(Controller).order_by(Controller.name)))


async def get_controller(session: AsyncSession, controller_id: UUID) -> Controller:
    return await get_row(session, Controller, controller_id)


def get_audit_subject(controller: Controller) -> AuditSubject:
    return AuditSubject(SubjectType.CONTROLLER, controller.id, controller.name)


def describe_controller(controller: Controller) -> dict[str, object]:
    """Return the values for the audit log, which exclude the password."""
    pem = controller.certificate_pem
    certificate = x509.load_pem_x509_certificate(pem.encode()) if pem else None
    return {
        "name": controller.name,
        "address": controller.url,
        "authentication": controller.auth_scheme,
        "username": controller.username,
        "certificate": certificate.fingerprint(SHA256()).hex() if certificate else None,
    }


async def check_address(url: str, settings: Settings) -> None:
    """Raise ControllerError when `url` does not resolve to an allowed address. Never connects."""
    async with limit_duration(COMMAND_TIMEOUT_SECONDS):
        await resolve_allowed_address(httpx.URL(url), settings)


async def create_controller(
    session: AsyncSession, settings: Settings, admin: StaffUser, details: NewControllerDetails
) -> Controller:
    await check_address(details.url, settings)
    club = await get_club(session, details.club_id)
    controller = Controller(
        **details.model_dump(exclude={"password"}),
        encrypted_password=encrypt_password(settings, details.password),
    )
    async with require_unique(session, UrlTakenError()):
        session.add(controller)
    values = describe_controller(controller) | {"club": club.name}
    record_audit_entry(session, admin, get_audit_subject(controller), "created", new=values)
    return controller


async def update_controller(
    session: AsyncSession,
    settings: Settings,
    admin: StaffUser,
    controller_id: UUID,
    details: ControllerDetails,
) -> None:
    await check_address(details.url, settings)
    controller = await get_row(session, Controller, controller_id, for_update=True)
    if details.password is None and any(
        getattr(details, name) != getattr(controller, name) for name in PASSWORD_RECIPIENT_FIELDS
    ):
        raise PasswordRequiredError

    old_values = describe_controller(controller)
    async with require_unique(session, UrlTakenError()):
        for name, value in details.model_dump(exclude={"password"}).items():
            setattr(controller, name, value)
        if details.password:
            controller.encrypted_password = encrypt_password(settings, details.password)
    new_values = describe_controller(controller)
    if details.password:
        new_values["password"] = "replaced"
    if new_values != old_values:
        subject = get_audit_subject(controller)
        record_audit_entry(session, admin, subject, "updated", old=old_values, new=new_values)


async def remove_controller(
    session: AsyncSession, admin: StaffUser, controller_id: UUID
) -> Controller:
    """Delete the controller. That removes its doors and keeps their events."""
    controller = await get_row(session, Controller, controller_id, for_update=True)
    values = describe_controller(controller)
    record_audit_entry(session, admin, get_audit_subject(controller), "removed", old=values)
    await session.delete(controller)
    await publish_club_change(session, Topic.DOORS, controller.club_id)
    return controller
