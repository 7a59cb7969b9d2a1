import shutil
import subprocess
import sys
from pathlib import Path
from zipfile import ZipFile

SERVER_DIRECTORY = Path(__file__).parents[2]


def list_files(directory):
    return {
        path.relative_to(directory).as_posix() for path in directory.rglob("*") if path.is_file()
    }


def test_wheel_holds_exactly_the_package_and_its_migrations(tmp_path):
    source = tmp_path / "server"
    ignore = shutil.ignore_patterns(".*", "__pycache__", "*.egg-info", "build", "dist")
    shutil.copytree(SERVER_DIRECTORY, source, ignore=ignore)
    expected_names = {f"frontrack/{name}" for name in list_files(source / "frontrack")} | {
        f"frontrack/migrations/{name}" for name in list_files(source / "migrations")
    }

    command = [sys.executable, "-m", "build", "--wheel", "--no-isolation", "--quiet", source]
    subprocess.run(command, check=True)

    [wheel_path] = (source / "dist").glob("*.whl")
    with ZipFile(wheel_path) as wheel:
        assert {name for name in wheel.namelist() if ".dist-info/" not in name} == expected_names
