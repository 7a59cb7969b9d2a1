from sqlalchemy.ext.asyncio import AsyncSession

from dev.server.seed.accounts import SeedAccounts


async def seed_tours(session: AsyncSession, accounts: SeedAccounts) -> None:
    pass
