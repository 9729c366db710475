import hashlib
import json
import secrets
from typing import Any

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

USER_PRESENT_FLAG = 0x01
USER_VERIFIED_FLAG = 0x04
CREDENTIAL_DATA_FLAG = 0x40


class SoftwareAuthenticator:
    """Holds one ES256 credential and answers WebAuthn options with real signatures."""

    def __init__(self, origin: str = "https://localhost") -> None:
        self.origin = origin
        self.flags = USER_PRESENT_FLAG | USER_VERIFIED_FLAG
        self.sign_count = 0
        self.credential_id = secrets.token_bytes(16)
        self.private_key = ec.generate_private_key(ec.SECP256R1())

    def create_credential(self, options: dict[str, Any]) -> dict[str, Any]:
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            self._encode_authenticator_data(options["rp"]["id"], self.flags | CREDENTIAL_DATA_FLAG)
            + bytes(16)  # AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + encode_cbor(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._encode_credential(
            clientDataJSON=self._encode_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def get_credential(self, options: dict[str, Any]) -> dict[str, Any]:
        client_data = self._encode_client_data("webauthn.get", options)
        authenticator_data = self._encode_authenticator_data(options["rpId"], self.flags)
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return self._encode_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def _encode_authenticator_data(self, domain: str, flags: int) -> bytes:
        domain_hash = hashlib.sha256(domain.encode()).digest()
        return domain_hash + bytes([flags]) + self.sign_count.to_bytes(4)

    def _encode_client_data(self, ceremony: str, options: dict[str, Any]) -> bytes:
        client_data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(client_data).encode()

    def _encode_credential(self, **response: bytes) -> dict[str, Any]:
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
