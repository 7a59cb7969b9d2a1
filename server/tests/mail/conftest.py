from uuid import uuid4

import pytest

from frontrack.mail.models import MailJob, MailKind


@pytest.fixture
def create_job(factory):
    async def create(**values):
        defaults = {
            "kind": MailKind.APPROVAL,
            "recipient": "kim@example.com",
            "reference_id": uuid4(),
        }
        return await factory.add(MailJob(**defaults | values))

    return create
