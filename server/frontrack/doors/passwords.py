"""Encrypts controller passwords with a key derived from SECRET_KEY."""

import base64
import hmac

from cryptography.fernet import Fernet

from frontrack.core.settings import Settings


def create_cipher(settings: Settings) -> Fernet:
    secret_key = settings.secret_key.get_secret_value().encode()
    key = hmac.digest(secret_key, b"controller-password", "sha256")
    return Fernet(base64.urlsafe_b64encode(key))


def encrypt_password(settings: Settings, password: str) -> bytes:
    return create_cipher(settings).encrypt(password.encode())


def decrypt_password(settings: Settings, encrypted_password: bytes) -> str:
    """Raises InvalidToken when the password was encrypted under another SECRET_KEY."""
    return create_cipher(settings).decrypt(encrypted_password).decode()
