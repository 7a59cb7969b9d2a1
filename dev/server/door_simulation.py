from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI


@asynccontextmanager
async def run_door_simulation(app: FastAPI, *, is_seeded: bool) -> AsyncIterator[None]:
    yield
