from dev.server.outbox import Outbox
from frontrack.jobs import JobContext, deliver_mail


class FailingSender:
    def __init__(self, error):
        self.error = error

    async def send(self, recipient, content):
        raise self.error


async def deliver_to_outbox(factory):
    """Deliver the due mail, and return its messages, each with `recipient` and `content`."""
    outbox = Outbox()
    await deliver_mail(JobContext(factory.session_factory, factory.settings, outbox))
    return outbox.messages


async def deliver_with_error(factory, error):
    """Attempt the due mail with a sender that raises `error`."""
    await deliver_mail(JobContext(factory.session_factory, factory.settings, FailingSender(error)))
