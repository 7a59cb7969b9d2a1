from datetime import timedelta
from functools import partial
from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.bookings import service
from frontrack.bookings.models import Booking, BookingCategory
from frontrack.bookings.service import BookingOverlapError
from frontrack.clubs.local_time import convert_to_local, get_local_date, get_today
from frontrack.clubs.models import Club
from frontrack.clubs.service import list_clubs
from frontrack.console.forms import Form, parse_form
from frontrack.console.pages.calendar_pages import (
    SUGGESTION_RANGE,
    MemberQuery,
    PathClub,
    PeriodForm,
    SelectedView,
    describe_cancelled_member,
    format_period,
    search_member_choices,
    validate_start,
)
from frontrack.console.rendering import redirect_to, render_page
from frontrack.console.session import CurrentAdmin
from frontrack.core.dependencies import DatabaseSession
from frontrack.core.schemas import Date, Name
from frontrack.members.service import get_member
from frontrack.reservations.service import MemberCancelledError

router = APIRouter(prefix="/bookings")


class BookingForm(PeriodForm):
    category: BookingCategory
    resource_name: Name


def redirect_to_day(request: Request, club: Club, booking: Booking, notice: str) -> Response:
    local_date = get_local_date(club, booking.starts_at)
    return redirect_to(request, f"/admin/bookings?club_id={club.id}&date={local_date}", notice)


def describe_overlap(club: Club, error: BookingOverlapError) -> str:
    booking = error.booking
    period = format_period(club, booking.starts_at, booking.ends_at)
    return f"{booking.resource_name} is already booked by {error.member.full_name} on {period}."


async def render_booking_form(
    request: Request, session: AsyncSession, club: Club, member_id: UUID, form: Form
) -> Response:
    club_names = {each.id: each.name for each in await list_clubs(session)}
    member = await get_member(session, member_id, list(club_names))
    first_date, day_count = get_today(club) - SUGGESTION_RANGE, 2 * SUGGESTION_RANGE.days
    return render_page(
        request,
        "bookings/form.html",
        status_code=form.status_code,
        club=club,
        member=member,
        home_club_name=club_names[member.home_club_id],
        form=form,
        resource_names=await service.list_resource_names(session, club, first_date, day_count),
    )


@router.get("")
async def show_day(request: Request, session: DatabaseSession, view: SelectedView) -> Response:
    if view is None:
        return render_page(request, "schedule/no_clubs.html", title="Bookings")
    return render_page(
        request,
        "bookings/day.html",
        view=view,
        clubs=await list_clubs(session),
        step=timedelta(days=1),
        bookings=await service.list_day_bookings(session, view.club, view.selected_date),
        convert_to_local=partial(convert_to_local, view.club),
    )


@router.get("/{club_id}/new")
async def show_member_search(
    request: Request,
    session: DatabaseSession,
    club: PathClub,
    date: Date | None = None,
    q: MemberQuery = "",
) -> Response:
    return render_page(
        request,
        "bookings/choose_member.html",
        club=club,
        selected_date=date or get_today(club),
        choices=await search_member_choices(session, q),
    )


@router.get("/{club_id}/new/{member_id}")
async def show_booking_form(
    request: Request,
    session: DatabaseSession,
    club: PathClub,
    member_id: UUID,
    date: Date | None = None,
) -> Response:
    start_date = date or get_today(club)
    form = Form(
        {"category": BookingCategory.SERVICE, "start_date": start_date, "duration_minutes": 60}
    )
    return await render_booking_form(request, session, club, member_id, form)


@router.post("/{club_id}/new/{member_id}")
async def create_booking(
    request: Request, session: DatabaseSession, admin: CurrentAdmin, club: PathClub, member_id: UUID
) -> Response:
    form, values = await parse_form(request, BookingForm)
    if values and validate_start(form, club, values.period):
        period = values.period.resolve(club)
        try:
            booking = await service.create_booking(
                session, admin.user, club, member_id, values.category, values.resource_name, period
            )
            return redirect_to_day(request, club, booking, f"{booking.resource_name} was booked.")
        except BookingOverlapError as error:
            form.errors["resource_name"] = describe_overlap(club, error)
        except MemberCancelledError as error:
            form.errors["form"] = describe_cancelled_member(error)
    return await render_booking_form(request, session, club, member_id, form)


@router.post("/{club_id}/{booking_id}/cancel")
async def cancel_booking(
    request: Request,
    session: DatabaseSession,
    admin: CurrentAdmin,
    club: PathClub,
    booking_id: UUID,
) -> Response:
    booking = await service.cancel_booking(session, admin.user, club, booking_id)
    notice = f"The booking of {booking.resource_name} was cancelled."
    return redirect_to_day(request, club, booking, notice)
