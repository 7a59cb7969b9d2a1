import enum
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

import asyncpg
from sqlalchemy import DateTime, Enum, MetaData, NullPool, Text, func, select
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

SessionFactory = async_sessionmaker[AsyncSession]

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(enum.Enum, values_callable=lambda members: [m.value for m in members]),
    }


class Entity(Base):
    """A table with a UUID primary key, which is assigned at flush."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


async def open_connection(database_url: str) -> "asyncpg.Connection[asyncpg.Record]":
    """Open an unpooled connection. asyncpg parses the URL, including sslmode."""
    return await asyncpg.connect(
        database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        # JIT compilation takes longer than any query of this server.
        server_settings={"jit": "off"},
    )


def create_engine(database_url: str, *, pooled: bool = True) -> AsyncEngine:
    """Create an engine. Pass pooled=False when connections must not outlive one event loop."""
    pool_options: dict[str, Any] = (
        {"pool_size": POOL_SIZE, "max_overflow": 0, "pool_pre_ping": True}
        if pooled
        else {"poolclass": NullPool}
    )
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: open_connection(database_url),
        hide_parameters=True,
        **pool_options,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def acquire_advisory_lock(session: AsyncSession, name: str) -> None:
    """Wait for the exclusive lock `name`, and hold it until the transaction ends."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
