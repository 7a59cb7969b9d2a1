"""The long-running commands. Each imports its server library itself, so others start quickly."""

import gc

import click
import structlog

from frontrack.cli.environment import load_settings
from frontrack.core.logs import RequestLogMiddleware, configure_logging
from frontrack.core.settings import Settings

# A client sends one frame, which holds its token.
MAX_WEBSOCKET_FRAME_BYTES = 4096
# Longer than a proxy keeps an idle connection, so that the proxy never reuses a closed one.
KEEP_ALIVE_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 15

logger = structlog.get_logger()


@click.command("serve")
@click.option("--host", envvar="HOST", default="127.0.0.1", show_default=True, show_envvar=True)
@click.option(
    "--port",
    envvar="PORT",
    type=click.IntRange(1, 65535),
    default=8000,
    show_default=True,
    show_envvar=True,
)
def serve_api(host: str, port: int) -> None:
    """Serve the API, the WebSocket and the console."""
    import uvicorn

    from frontrack.app import create_app

    settings = load_settings(Settings)
    configure_logging()
    logger.info("server_starting", host=host, port=port)
    app = RequestLogMiddleware(create_app(settings))
    # Otherwise each full garbage collection stalls every request while it scans all loaded code.
    gc.freeze()
    uvicorn.run(
        app,
        host=host,
        port=port,
        # uvloop leaves a burst of new connections in the kernel's queue while it is busy, where
        # they wait before an unlock's deadline can start.
        loop="asyncio",
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_FRAME_BYTES,
        ws_per_message_deflate=False,
    )


@click.command("worker")
def start_worker() -> None:
    """Send mail, run imports and delete expired rows."""
    from frontrack.worker import run_worker

    run_worker(load_settings(Settings))
