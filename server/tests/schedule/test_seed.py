from sqlalchemy import delete

from dev.server.seed import seed_database
from frontrack.schedule.models import ScheduleItem


async def test_second_run_does_not_restore_removed_items(factory, session_factory):
    await seed_database(session_factory)
    async with session_factory.begin() as session:
        await session.execute(delete(ScheduleItem).filter_by(title="Power Yoga"))
    await seed_database(session_factory)
    assert await factory.list_rows(ScheduleItem, ScheduleItem.title == "Power Yoga") == []
