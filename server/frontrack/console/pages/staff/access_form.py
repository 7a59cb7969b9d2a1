"""What the invitation, approval and edit forms share."""

from fastapi import Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.clubs.service import list_clubs
from frontrack.console.forms import Form, list_options
from frontrack.console.rendering import render_page
from frontrack.staff.permissions import ROLE_PRESETS, Permission, Role

EMAIL_TAKEN_MESSAGE = "Another account already has this email."

PERMISSION_GROUPS = {
    "Schedule and bookings": {
        Permission.SCHEDULE_VIEW: "See the schedule",
        Permission.BOOKINGS_VIEW: "See bookings",
        Permission.ATTENDANCE_WRITE: "Check people in",
    },
    "Tours": {
        Permission.TOURS_VIEW: "See tours",
        Permission.TOURS_MANAGE: "Book and run tours",
    },
    "Doors": {
        Permission.ACCESS_VIEW: "See door activity",
        Permission.DOORS_UNLOCK: "Use Quick Unlock",
        Permission.DOORS_MODE: "Change door modes",
    },
    "Members": {
        Permission.MEMBERS_VIEW: "Look up members",
        Permission.NOTES_WRITE: "Write member notes",
        Permission.ACCOUNT_RESEND_AGREEMENT: "Resend agreements",
        Permission.ACCOUNT_FREEZE: "Freeze and unfreeze",
        Permission.ACCOUNT_CANCEL: "Cancel memberships",
        Permission.ACCOUNT_WAIVE: "Waive fees",
    },
}


def create_preset_form(**values: object) -> Form:
    return Form({"role": Role.STAFF, "permissions": ROLE_PRESETS[Role.STAFF], **values})


async def render_access_form(
    request: Request, session: AsyncSession, template_name: str, form: Form, **context: object
) -> Response:
    return render_page(
        request,
        template_name,
        status_code=form.status_code,
        form=form,
        role_options=list_options(Role),
        role_presets=ROLE_PRESETS,
        permission_groups=PERMISSION_GROUPS,
        club_options=[(club.id, club.name) for club in await list_clubs(session)],
        **context,
    )
