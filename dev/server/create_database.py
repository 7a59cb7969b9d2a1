"""Creates the empty database at DATABASE_URL for an end-to-end test."""

import asyncio
import os

from dev.server.databases import create_database_if_missing

asyncio.run(create_database_if_missing(os.environ["DATABASE_URL"]))
