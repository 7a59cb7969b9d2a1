import pytest
import trustme

from frontrack.audit.models import AuditEntry
from frontrack.doors.models import Controller
from frontrack.doors.passwords import decrypt_password
from tests.doors.support import (
    PASSWORD,
    USERNAME,
    create_controller,
    create_event,
    get_shared_listener,
    list_events,
)
from tests.support.api import get_status_codes
from tests.support.console import get_field_error, get_text, parse_html
from tests.support.locks import send_simultaneously

NEW_PATH = "/admin/doors/controllers/new"


@pytest.fixture
async def values(club, fake):
    return {
        "name": "Lobby A1601",
        "club_id": str(club.id),
        "url": get_shared_listener().url,
        "auth_scheme": "digest",
        "username": USERNAME,
        "password": PASSWORD,
    }


@pytest.fixture
def path(controller):
    return f"/admin/doors/controllers/{controller.id}"


@pytest.fixture(scope="module")
def key_and_certificate():
    return trustme.CA().issue_cert("axis.local").private_key_and_cert_chain_pem.bytes().decode()


async def test_new_controller_leads_to_its_doors(console, values):
    response = await console.submit(NEW_PATH, values)
    assert "Connected to Lobby A1601" in get_text(response)
    assert "Pool deck" in get_text(response)


async def test_password_is_stored_encrypted_and_never_shown(factory, settings, console, values):
    await console.submit(NEW_PATH, values)
    [controller] = await factory.list_rows(Controller)
    [entry] = await factory.list_rows(AuditEntry)
    page = await console.get(f"/admin/doors/controllers/{controller.id}")
    assert decrypt_password(settings, controller.encrypted_password) == PASSWORD
    assert PASSWORD.encode() not in controller.encrypted_password
    assert PASSWORD not in page.text + str(entry.new_values)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("url", "https://192.0.2.7"),
        ("url", "https://[2001:db8::7]"),
        ("url", "ftp://127.0.0.1"),
        ("url", "http://127.0.0.1/vapix"),
        ("url", "http://root:secret@127.0.0.1"),
        ("url", "http://127.0.0.1:99999"),
        ("url", "http://"),
        ("url", "http://[::1"),
        ("username", 'ro"ot'),
        ("password", ""),
        ("certificate_pem", "not a certificate"),
    ],
)
async def test_invalid_value_is_named_and_nothing_is_saved(factory, console, values, name, value):
    response = await console.submit(NEW_PATH, values | {name: value})
    assert get_field_error(response, name)
    assert parse_html(response).select_one("#name")["value"] == "Lobby A1601"
    assert await factory.list_rows(Controller) == []


async def test_address_of_another_controller_is_refused(console, values, controller):
    response = await console.submit(NEW_PATH, values | {"url": f"{controller.url}/"})
    assert get_field_error(response, "url") == "Another controller already has this address."


async def test_pasted_private_key_is_not_stored(factory, console, values, key_and_certificate):
    await console.submit(NEW_PATH, values | {"certificate_pem": key_and_certificate})
    [controller] = await factory.list_rows(Controller)
    assert "BEGIN CERTIFICATE" in controller.certificate_pem
    assert "PRIVATE KEY" not in controller.certificate_pem


async def test_renaming_keeps_the_password(factory, console, values, controller, path):
    await console.submit(path, values | {"name": "Back office", "password": ""})
    stored = await factory.reload(controller)
    assert stored.name == "Back office"
    assert stored.encrypted_password == controller.encrypted_password


@pytest.mark.parametrize("name", ["url", "auth_scheme", "certificate_pem"])
async def test_stored_password_never_reaches_a_changed_recipient(
    factory, console, values, controller, path, key_and_certificate, name
):
    changes = {
        "url": controller.url.replace("http:", "https:"),
        "auth_scheme": "basic",
        "certificate_pem": key_and_certificate,
    }
    response = await console.submit(path, values | {name: changes[name], "password": ""})
    assert "Enter the password again" in get_field_error(response, "password")
    assert getattr(await factory.reload(controller), name) == getattr(controller, name)


async def test_changing_to_a_taken_address_is_refused(factory, console, club, values, path):
    other_url = get_shared_listener().url.replace("http:", "https:")
    await create_controller(factory, club, url=other_url)
    response = await console.submit(path, values | {"url": other_url})
    assert get_field_error(response, "url") == "Another controller already has this address."


async def test_connection_test_counts_the_doors(console, path):
    response = await console.submit(f"{path}/test")
    assert "Connected. The controller has 2 doors." in get_text(response)


async def test_connection_test_explains_a_failure(console, path, fake):
    fake.password = "another password"
    assert "didn’t accept the sign-in" in get_text(await console.submit(f"{path}/test"))


async def test_removal_removes_the_doors_and_keeps_their_events(factory, console, path, door):
    await create_event(factory, door)
    await console.submit(f"{path}/remove")
    assert (await factory.reload(door)).controller_id is None
    assert len(await list_events(factory)) == 1


async def test_second_of_two_simultaneous_removals_is_not_found(factory, console, controller):
    await console.get("/admin/doors")
    path = f"/admin/doors/controllers/{controller.id}/remove"
    responses = await send_simultaneously(
        factory, controller, console.submit(path), console.submit(path)
    )
    assert get_status_codes(responses) == [200, 404]
