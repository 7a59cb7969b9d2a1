"""Locks. To avoid deadlocks, take them in this order: administration, email, account row."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from frontrack.auth.sign_in import lock_email
from frontrack.core.database import acquire_advisory_lock
from frontrack.core.errors import NotFoundError
from frontrack.staff.models import StaffUser


async def lock_administration(session: AsyncSession) -> None:
    """Serialize admins' changes, for the rules that span rows: the last admin, unique names."""
    await acquire_advisory_lock(session, "administration")


async def lock_matching_account(
    session: AsyncSession, condition: ColumnElement[bool]
) -> StaffUser | None:
    return await session.scalar(
        select(StaffUser)
        .where(condition)
        .options(selectinload(StaffUser.clubs))
        .with_for_update(key_share=True)
        # The signed-in admin's own row is already in the identity map.
        .execution_options(populate_existing=True)
    )


async def lock_account(session: AsyncSession, staff_id: UUID) -> StaffUser:
    """Lock an account for an admin's change."""
    await lock_administration(session)
    user = await lock_matching_account(session, StaffUser.id == staff_id)
    if user is None:
        raise NotFoundError(f"No account has id {staff_id}")
    return user


async def lock_account_by_email(session: AsyncSession, email: str) -> StaffUser | None:
    """Lock the account with `email`. When there is none, no other transaction can create it."""
    await lock_email(session, email)
    return await lock_matching_account(session, StaffUser.email == email)
