from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.accounts import SeedAccounts


async def seed_schedule(session: AsyncSession, accounts: SeedAccounts) -> None:
    pass
