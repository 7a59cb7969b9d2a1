"""Steps that the account tests share."""

from urllib.parse import parse_qs, urlsplit

from frontrack.audit.models import AuditEntry
from frontrack.staff.models import StaffUser
from tests.support.console import parse_html, read_form_values
from tests.support.mail import deliver_to_outbox

NEW_PASSWORD = "a brand new password"


async def request_access(client, email="rosa@example.com", name="Rosa Delgado"):
    return await client.post("/auth/request-access", json={"name": name, "email": email})


async def request_reset(client, email):
    return await client.post("/auth/forgot-password", json={"email": email})


async def receive_link(factory):
    (message,) = await deliver_to_outbox(factory)
    return message.content.button.url


async def create_reset_link(client, factory, user):
    await request_reset(client, user.email)
    return await receive_link(factory)


def get_token(link):
    return parse_qs(urlsplit(link).query)["token"][0]


async def set_password(console, link, password=NEW_PASSWORD, **values):
    data = {"token": get_token(link), "password": password, "confirmation": password}
    return await console.submit("/admin/set-password", data | values)


async def invite(console, club, **values):
    defaults = {
        "name": "Rosa Delgado",
        "email": "rosa@example.com",
        "role": "staff",
        "permissions": ["schedule.view"],
        "club_ids": [club.id],
    }
    return await console.submit("/admin/staff/invite", defaults | values)


async def approve(console, user, club, **values):
    defaults = {"name": user.name, "role": "staff", "club_ids": [club.id]}
    return await console.submit(f"/admin/staff/{user.id}/approve", defaults | values)


async def read_account_form(console, user):
    """Return what the browser would submit from the unchanged edit form."""
    return read_form_values(await console.get(f"/admin/staff/{user.id}"))


async def edit_account(console, user, **changes):
    values = await read_account_form(console, user)
    return await console.submit(f"/admin/staff/{user.id}", values | changes)


async def run_action(console, user, action):
    return await console.submit(f"/admin/staff/{user.id}/{action}")


async def get_user(factory, email="rosa@example.com"):
    (user,) = await factory.list_rows(StaffUser, StaffUser.email == email)
    return user


async def list_entries(factory, subject):
    condition = AuditEntry.subject_id == subject.id
    return await factory.list_rows(AuditEntry, condition, order_by=AuditEntry.occurred_at)


def list_row_names(response):
    return [link.text for link in parse_html(response).select("tbody .row-link")]


async def list_queue_names(console):
    page = parse_html(await console.get("/admin/staff"))
    return [name.text for name in page.select("[aria-labelledby=queue-heading] strong")]
