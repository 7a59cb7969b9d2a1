import subprocess
import sys

import pytest
from click.testing import CliRunner

from frontrack.cli import main


@pytest.mark.parametrize("command", ["serve", "worker"])
@pytest.mark.parametrize(
    ("name", "value", "expected_name"),
    [
        ("SECRET_KEY", None, "SECRET_KEY"),
        ("SECRET_KEY", "hunter2", "SECRET_KEY"),
        ("SECRET_KEY", "changeme" * 8, "SECRET_KEY"),
        ("DATABASE_URL", "mysql://user:hunter2@localhost/db", "DATABASE_URL"),
        ("PUBLIC_URL", "staff.example.com", "PUBLIC_URL"),
        ("REDIS_URL", "localhost:6379", "REDIS_URL"),
        ("TRUSTED_PROXIES", "any proxy", "TRUSTED_PROXIES"),
        ("SMTP_HOST", "127.0.0.1", "MAIL_FROM"),
    ],
)
def test_invalid_setting_is_named_without_its_value(
    environment, command, name, value, expected_name
):
    result = CliRunner().invoke(main, [command], env=environment | {name: value})
    assert result.exit_code == 1
    assert f"{expected_name}: " in result.output
    assert str(value) not in result.output


def test_api_process_imports_no_worker_library():
    script = "import sys, frontrack.app, frontrack.cli, frontrack.jobs; print(*sys.modules)"
    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()
    assert not {"celery", "fastapi_mail", "openpyxl"} & set(module_names)
