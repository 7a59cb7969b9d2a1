import asyncio

from sqlalchemy import select, text

from dev.server.processes import wait_until

BLOCKED_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def send_simultaneously(factory, row, *requests):
    """Hold the lock of `row` until every request waits for it, so that they really overlap."""

    async def is_every_request_blocked():
        async with factory.session_factory() as session:
            return await session.scalar(BLOCKED_COUNT_QUERY) >= len(requests)

    model = type(row)
    async with factory.session_factory.begin() as session:
        await session.execute(select(model.id).where(model.id == row.id).with_for_update())
        responses = asyncio.gather(*requests)
        await wait_until(is_every_request_blocked)
    return await responses
