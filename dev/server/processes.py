"""Runs the production `frontrack` commands as child processes, for tests and benchmarks."""

import asyncio
import os
import signal
import socket
import subprocess
import sys
from collections.abc import Awaitable, Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx

FRONTRACK_COMMAND = str(Path(sys.executable).with_name("frontrack"))
WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        port: int = server_socket.getsockname()[1]
        return port


async def wait_until(check_condition: Callable[[], object]) -> None:
    """Wait until the function or coroutine function `check_condition` returns a true value."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while True:
            result = check_condition()
            if await result if isinstance(result, Awaitable) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_until_healthy(server_url: str) -> None:
    async with httpx.AsyncClient(trust_env=False) as client:

        async def check_health() -> bool:
            with suppress(httpx.TransportError):
                return (await client.get(f"{server_url}/health")).is_success
            return False

        await wait_until(check_health)


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` with only `environment`. On exit, SIGKILL it with its child processes."""
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            command,
            env=environment,
            cwd=log_path.parent,
            stdout=log_file,
            stderr=subprocess.STDOUT,
            process_group=0,
        )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()
