from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, IPvAnyNetwork, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SECRET_KEY_MIN_LENGTH = 32
SECRET_KEY_MIN_DISTINCT_CHARACTERS = 10


def require_strong_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < SECRET_KEY_MIN_LENGTH or len(set(value)) < SECRET_KEY_MIN_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be a random value of at least {SECRET_KEY_MIN_LENGTH} characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret


class DatabaseSettings(BaseSettings):
    """The settings that migrations and database-only commands need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def require_postgresql_scheme(cls, value: str) -> str:
        if not value.startswith(("postgresql://", "postgres://")):
            raise ValueError("must start with postgresql://")
        return value


class Settings(DatabaseSettings):
    """Every setting, each read from the environment variable of its name in upper case."""

    secret_key: Annotated[SecretStr, AfterValidator(require_strong_secret)]
    public_url: str
    redis_url: str = "redis://localhost:6379/0"

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None

    controller_networks: Annotated[list[IPvAnyNetwork], NoDecode] = []
    controller_priority_level: str = "High"

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, value: str) -> str:
        if not value.startswith(("https://", "http://")):
            raise ValueError("must start with https:// or http://")
        return value.rstrip("/")

    @field_validator("controller_networks", mode="before")
    @classmethod
    def split_networks(cls, value: object) -> object:
        return [part.strip() for part in value.split(",")] if isinstance(value, str) else value
