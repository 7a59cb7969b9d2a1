"""Drops the temporary database at DATABASE_URL after an end-to-end test."""

import asyncio
import os

from dev.server.databases import drop_database

asyncio.run(drop_database(os.environ["DATABASE_URL"]))
