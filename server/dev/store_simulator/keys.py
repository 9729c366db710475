"""Development key pairs, which every local process must agree on."""

import contextlib
import os
import tempfile
from functools import cache

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from config.env import SERVER_DIRECTORY

RSA_KEY_PATH = SERVER_DIRECTORY / ".data" / "store-simulator-rsa.pem"


@cache
def get_apple_key() -> ec.EllipticCurvePrivateKey:
    return ec.derive_private_key(0xDA77A4E, ec.SECP256R1())


@cache
def get_google_key() -> rsa.RSAPrivateKey:
    """Return an RSA key that is generated once and kept on disk, since none can be derived."""
    if not RSA_KEY_PATH.exists():
        RSA_KEY_PATH.parent.mkdir(exist_ok=True)
        key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        with tempfile.NamedTemporaryFile("w", dir=RSA_KEY_PATH.parent) as key_file:
            key_file.write(serialize_key(key))
            key_file.flush()
            # Of several processes that start together, the first link wins.
            with contextlib.suppress(FileExistsError):
                os.link(key_file.name, RSA_KEY_PATH)
    stored_key = serialization.load_pem_private_key(
        RSA_KEY_PATH.read_bytes(), password=None, unsafe_skip_rsa_key_validation=True
    )
    assert isinstance(stored_key, rsa.RSAPrivateKey)
    return stored_key


def serialize_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
