"""No read sends more SQL statements when it returns more rows."""

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event

from frontrack.account_actions.models import AccountAction
from frontrack.app import create_api
from frontrack.audit.service import AuditSubject, SubjectType, record_audit_entry
from frontrack.clubs.local_time import get_local_date
from frontrack.core.clock import get_now
from frontrack.mail.models import MailJob
from frontrack.member_import.models import MemberImport
from frontrack.staff.models import ClubAssignment
from frontrack.tours.models import TourEvent
from tests.doors.support import create_controller, create_door, create_event
from tests.members.rows import create_note, create_plan
from tests.schedule.rows import create_attendee, create_booking, create_item
from tests.tours.support import create_tour

PHONE = "5125550142"
# Each route ignores the parameters that it does not declare.
QUERY = "q=webb&phone={phone}&club_id={club_id}&date={date}"
CONSOLE_PATHS = [
    "/admin/staff",
    "/admin/staff/{staff_id}",
    "/admin/clubs",
    "/admin/doors",
    "/admin/doors/export",
    "/admin/members",
    "/admin/imports",
    "/admin/plans",
    "/admin/schedule",
    "/admin/schedule/{club_id}/items/{item_id}",
    "/admin/bookings",
    "/admin/mail",
    "/admin/audit",
]


def list_api_paths():
    paths = create_api().openapi()["paths"]
    return [path for path in paths if "get" in paths[path] and path != "/health"]


@pytest.fixture
def statements(app):
    executed = []

    def record_statement(_connection, _cursor, statement, *_):
        executed.append(statement)

    engine = app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    yield executed
    event.remove(engine, "before_cursor_execute", record_statement)


async def add_row_to_every_list(factory, club, manager, member, tour, item):
    """Each call's rows refer to a new club, user, member, plan and door, so none is cached."""
    name = uuid4().hex
    new_club = await factory.create_club()
    await factory.add(ClubAssignment(staff_id=manager.id, club_id=new_club.id))
    user = await factory.create_user(name="Kim Webb", clubs=[club, new_club])
    plan = await create_plan(factory, name=name)
    new_member = await factory.create_member(new_club, phone=PHONE, plan_id=plan.id)

    past = item.starts_at - timedelta(days=2)
    follow_up = {"status": "completed", "outcome": "undecided", "follow_up_date": past.date()}
    prospect = {"prospect_name": "Ana Webb", "prospect_phone": PHONE, "assigned_staff_id": user.id}
    for values in ({"starts_at": item.starts_at}, {"starts_at": past}, follow_up):
        await create_tour(factory, club, **prospect, **values)
    change = {"old_values": {}, "new_values": {"assigned_staff_id": str(user.id)}}
    await factory.add(TourEvent(tour_id=tour.id, kind="assigned", author_id=user.id, **change))

    await create_note(factory, member, user)
    action = {"type": "freeze", "reason": "Travelling", "status": "done"}
    await factory.add(AccountAction(member_id=member.id, staff_id=user.id, **action))
    await create_attendee(factory, item, new_member)
    await create_attendee(factory, await create_item(factory, club, item.starts_at), member)
    await create_booking(factory, club, new_member, item.starts_at, resource_name=name)
    controller = await create_controller(factory, club, url=f"https://{name}.invalid")
    door = await create_door(factory, controller)
    for entrant in (member, new_member):
        await create_event(factory, door, member_id=entrant.id)

    await factory.add(MailJob(kind="invitation", recipient=user.email, reference_id=user.id))
    await factory.add(MemberImport(club_id=new_club.id, actor_id=user.id, filename=name))
    async with factory.session_factory.begin() as session:
        subject = AuditSubject(SubjectType.STAFF, manager.id, manager.name)
        record_audit_entry(session, user, subject, "edited")


@pytest.mark.parametrize("is_console", [False, True], ids=["api", "console"])
async def test_statement_counts_do_not_grow_with_rows(
    is_console, factory, club, manager, manager_client, console, statements
):
    client, paths = (console, CONSOLE_PATHS) if is_console else (manager_client, list_api_paths())
    member = await factory.create_member(club)
    tour = await create_tour(factory, club)
    item = await create_item(factory, club, get_now())
    parameters = {
        "club_id": club.id,
        "member_id": member.id,
        "tour_id": tour.id,
        "item_id": item.id,
        "staff_id": manager.id,
        "phone": PHONE,
        "date": get_local_date(club, item.starts_at),
    }

    async def read_all_paths():
        statement_counts, bodies = {}, {}
        for path in paths:
            statements.clear()
            response = await client.get(f"{path}?{QUERY}".format(**parameters))
            statement_counts[path], bodies[path] = len(statements), response.raise_for_status().text
        return statement_counts, bodies

    await add_row_to_every_list(factory, club, manager, member, tour, item)
    initial_counts, initial_bodies = await read_all_paths()
    for _ in range(2):
        await add_row_to_every_list(factory, club, manager, member, tour, item)
    final_counts, final_bodies = await read_all_paths()

    assert [path for path in paths if final_bodies[path] == initial_bodies[path]] == []
    assert final_counts == initial_counts
