from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings


def encrypt_text(text: str) -> str:
    return _get_cipher().encrypt(text.encode()).decode()


def decrypt_text(encrypted_text: str) -> str:
    """Raise `InvalidToken` unless one of INSTAGRAM_ENCRYPTION_KEYS encrypted the text."""
    return _get_cipher().decrypt(encrypted_text.encode()).decode()


def _get_cipher() -> MultiFernet:
    return MultiFernet(Fernet(key) for key in settings.INSTAGRAM_ENCRYPTION_KEYS)
