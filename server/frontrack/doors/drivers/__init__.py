"""Controller drivers. Another make is one module that implements `interface.Driver`."""

from frontrack.core.settings import Settings
from frontrack.doors.drivers.axis import AxisDriver
from frontrack.doors.drivers.connection import Connection, Endpoint
from frontrack.doors.drivers.interface import Driver


def create_driver(endpoint: Endpoint, settings: Settings) -> Driver:
    """Create a driver, which connects on first use. The caller closes it with `aclose`."""
    return AxisDriver(Connection(endpoint, settings), settings.controller_priority_level)
