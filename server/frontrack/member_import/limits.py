from frontrack.core.body_limit import MEGABYTE

MAX_FILE_BYTES = 20 * MEGABYTE
MAX_ROW_COUNT = 200_000
MAX_COLUMN_COUNT = 500
MAX_NEW_PLAN_COUNT = 500
# The header is searched for in this many leading rows that are not empty.
HEADER_SEARCH_ROW_COUNT = 50


class FileRefusedError(Exception):
    """The file as a whole cannot be imported. The message is shown to the admin."""


class TooManyRowsError(FileRefusedError):
    def __init__(self) -> None:
        super().__init__(f"This file has more than {MAX_ROW_COUNT:,} rows. Split it into parts.")


class UnreadableFileError(FileRefusedError):
    def __init__(self) -> None:
        super().__init__(
            "This file can’t be read. Save it as CSV (UTF-8) or as .xlsx, without a password."
        )
