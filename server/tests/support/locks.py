import asyncio

from sqlalchemy import select, text

from dev.server.processes import wait_until

BLOCKED_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until_blocked(factory, request_count):
    async def is_count_reached():
        async with factory.session_factory() as session:
            return await session.scalar(BLOCKED_COUNT_QUERY) >= request_count

    await wait_until(is_count_reached)


async def send_simultaneously(factory, row, *requests):
    """Hold the lock of `row` until every request waits for it, so that they really overlap."""
    model = type(row)
    async with factory.session_factory.begin() as session:
        await session.execute(select(model.id).where(model.id == row.id).with_for_update())
        responses = asyncio.gather(*requests)
        await wait_until_blocked(factory, len(requests))
    return await responses
