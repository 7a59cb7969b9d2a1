from typing import Annotated
from uuid import UUID

import httpx
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding
from pydantic import AfterValidator, BaseModel, Field, StringConstraints
from pydantic_core import PydanticCustomError

from frontrack.core.schemas import Date, Line, Name, RawText, Text
from frontrack.doors.models import AuthScheme
from frontrack.staff.permissions import Role

MAX_PORT = 65535


def normalize_url(value: str) -> str:
    """Reduce `value` to scheme://host[:port]. The default scheme is https."""
    error = PydanticCustomError("form", "Enter an address such as https://10.20.0.5, with no path.")
    try:
        url = httpx.URL(value if "://" in value else f"https://{value}")
    except (httpx.InvalidURL, ValueError):
        raise error from None
    is_origin = url.raw_host and url.raw_path == b"/" and not url.userinfo and not url.fragment
    is_port_valid = url.port is None or 0 < url.port <= MAX_PORT
    if url.scheme not in ("https", "http") or not is_origin or not is_port_valid:
        raise error
    return f"{url.scheme}://{url.netloc.decode()}"


def normalize_certificate(value: str) -> str:
    """Keep only the first certificate, and never a private key that was pasted with it."""
    try:
        certificate = x509.load_pem_x509_certificate(value.encode())
    except (ValueError, x509.InvalidVersion):
        raise PydanticCustomError(
            "form", "Paste the certificate in PEM form, from BEGIN CERTIFICATE to END CERTIFICATE."
        ) from None
    return certificate.public_bytes(Encoding.PEM).decode()


ControllerUrl = Annotated[Line, StringConstraints(max_length=300), AfterValidator(normalize_url)]
Certificate = Annotated[
    Text, StringConstraints(max_length=20_000), AfterValidator(normalize_certificate)
]
Username = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=64, pattern=r"^[A-Za-z0-9._@-]+$")
]
Password = Annotated[RawText, StringConstraints(max_length=200)]
Roles = Annotated[
    list[Role],
    Field(min_length=1),
    AfterValidator(lambda roles: [role for role in Role if role in roles]),
]


class ControllerDetails(BaseModel):
    name: Name
    url: ControllerUrl
    auth_scheme: AuthScheme
    username: Username
    # None keeps the stored password.
    password: Password | None = None
    certificate_pem: Certificate | None = None


class NewControllerDetails(ControllerDetails):
    club_id: UUID
    password: Password


class DoorSelection(BaseModel):
    tokens: Annotated[list[Line], Field(min_length=1)]
    allowed_roles: Roles


class DoorDetails(BaseModel):
    name: Name
    position: Annotated[int, Field(ge=1, le=999)]
    allowed_roles: Roles


class EventExportRequest(BaseModel):
    # The id of a door, or of a club for all of its doors.
    scope_id: UUID
    first_date: Date
    last_date: Date
