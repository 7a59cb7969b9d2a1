from ipaddress import ip_network
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    IPvAnyNetwork,
    SecretStr,
    ValidationInfo,
    field_validator,
)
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
    redis_key_prefix: str = "frontrack:"
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = [
        ip_network("127.0.0.1"),
        ip_network("::1"),
    ]

    smtp_host: str | None = None
    smtp_port: int = Field(587, ge=1, le=65535)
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

    @field_validator("redis_url")
    @classmethod
    def require_redis_scheme(cls, value: str) -> str:
        if not value.startswith(("redis://", "rediss://")):
            raise ValueError("must start with redis:// or rediss://")
        return value

    @field_validator("mail_from")
    @classmethod
    def require_sender_with_smtp(cls, value: str | None, info: ValidationInfo) -> str | None:
        if value is None and info.data.get("smtp_host"):
            raise ValueError("is required when SMTP_HOST is set")
        return value

    @field_validator("controller_networks", "trusted_proxies", mode="before")
    @classmethod
    def split_networks(cls, value: object) -> object:
        return [part.strip() for part in value.split(",")] if isinstance(value, str) else value
