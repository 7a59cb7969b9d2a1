"""What the invitation, approval and edit forms share."""

from fastapi import Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.clubs.service import list_clubs
from frontrack.console.forms import Form, list_options
from frontrack.console.permission_titles import PERMISSION_GROUPS
from frontrack.console.rendering import render_page
from frontrack.staff.permissions import ROLE_PRESETS, Role

EMAIL_TAKEN_MESSAGE = "Another account already has this email."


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
