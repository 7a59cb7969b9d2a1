import json
from pathlib import Path

_content = json.loads((Path(__file__).parents[1] / "logins.json").read_text())

PASSWORD: str = _content["password"]
LOGIN_DESCRIPTIONS: dict[str, str] = _content["logins"]


def get_email(login: str) -> str:
    return f"{login}@example.com"
