from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from frontrack.staff.models import StaffUser

# An access request enters the queue once its password is set, which proves the email address.
IS_IN_APPROVAL_QUEUE = and_(
    ~StaffUser.approved, StaffUser.active, StaffUser.password_hash.is_not(None)
)


async def count_approval_queue(session: AsyncSession) -> int:
    result = await session.execute(select(func.count()).where(IS_IN_APPROVAL_QUEUE))
    return result.scalar_one()
