from datetime import timedelta

import pytest
from django.utils import timezone
from webauthn.helpers import bytes_to_base64url

from daytake.accounts.models import Passkey, PasskeyChallenge
from daytake.accounts.passkeys import MAX_PASSKEY_COUNT
from daytake.accounts.tasks import delete_expired_sign_in_data
from daytake.accounts.tests.authenticator import USER_PRESENT_FLAG, SoftwareAuthenticator
from daytake.accounts.tests.factories import PasskeyFactory, UserFactory
from testing.clients import create_api_client


def create_registration_body(client, authenticator):
    challenge = client.post("/passkeys/challenge").json()
    credential = authenticator.create_credential(challenge["options"])
    return {"challengeId": challenge["challengeId"], "credential": credential, "name": "iPhone"}


def register_passkey(client, authenticator):
    return client.post("/passkeys", create_registration_body(client, authenticator))


def create_sign_in_body(client, authenticator):
    challenge = client.post("/auth/passkey/request").json()
    credential = authenticator.get_credential(challenge["options"])
    return {"challengeId": challenge["challengeId"], "credential": credential}


def sign_in(client, authenticator):
    return client.post("/auth/passkey/verify", create_sign_in_body(client, authenticator))


@pytest.fixture
def authenticator(api_client):
    """An authenticator with a passkey of `user`."""
    authenticator = SoftwareAuthenticator()
    assert register_passkey(api_client, authenticator).status_code == 201
    return authenticator


def test_passkey_signs_in_to_its_account(user, anonymous_client, authenticator):
    assert sign_in(anonymous_client, authenticator).json()["userId"] == str(user.id)


def test_sign_in_records_the_last_use(api_client, anonymous_client, authenticator):
    sign_in(anonymous_client, authenticator)

    [passkey] = api_client.get("/passkeys").json()
    assert passkey["lastUsedAt"] is not None


def test_registration_needs_no_subscription(db):
    client = create_api_client(UserFactory())

    assert register_passkey(client, SoftwareAuthenticator()).status_code == 201


def test_android_origin_is_derived_from_the_certificate_fingerprint(api_client, settings):
    settings.PASSKEY_ANDROID_FINGERPRINTS = [":".join(["FF"] * 32)]
    authenticator = SoftwareAuthenticator(f"android:apk-key-hash:{'_' * 42}8")

    assert register_passkey(api_client, authenticator).status_code == 201


def test_sign_in_options_name_no_credential(anonymous_client, authenticator):
    options = anonymous_client.post("/auth/passkey/request").json()["options"]

    assert not options.get("allowCredentials")


def test_registration_options_exclude_existing_passkeys(api_client, authenticator):
    options = api_client.post("/passkeys/challenge").json()["options"]

    [excluded] = options["excludeCredentials"]
    assert excluded["id"] == bytes_to_base64url(authenticator.credential_id)


def test_challenge_works_once(anonymous_client, authenticator):
    body = create_sign_in_body(anonymous_client, authenticator)
    anonymous_client.post("/auth/passkey/verify", body)

    assert anonymous_client.post("/auth/passkey/verify", body).json()["code"] == "expired_challenge"


def test_challenge_expires(anonymous_client, authenticator, time_machine):
    body = create_sign_in_body(anonymous_client, authenticator)
    time_machine.move_to(timezone.now() + timedelta(minutes=5))

    assert anonymous_client.post("/auth/passkey/verify", body).json()["code"] == "expired_challenge"


def test_registration_challenge_belongs_to_its_account(api_client, other_api_client):
    body = create_registration_body(api_client, SoftwareAuthenticator())

    assert other_api_client.post("/passkeys", body).status_code == 400


def test_credential_cannot_be_registered_by_a_second_account(other_api_client, authenticator):
    assert register_passkey(other_api_client, authenticator).status_code == 400


def test_unlisted_origin_is_refused(anonymous_client, authenticator):
    authenticator.origin = "https://example.com"

    assert sign_in(anonymous_client, authenticator).json()["code"] == "invalid_passkey"


def test_signature_of_another_key_is_refused(anonymous_client, authenticator):
    authenticator.private_key = SoftwareAuthenticator().private_key

    assert sign_in(anonymous_client, authenticator).json()["code"] == "invalid_passkey"


def test_unverified_user_is_refused(anonymous_client, authenticator):
    authenticator.flags = USER_PRESENT_FLAG

    assert sign_in(anonymous_client, authenticator).json()["code"] == "invalid_passkey"


def test_repeated_sign_count_is_refused(anonymous_client, authenticator):
    authenticator.sign_count = 5
    sign_in(anonymous_client, authenticator)

    assert sign_in(anonymous_client, authenticator).json()["code"] == "invalid_passkey"


@pytest.mark.parametrize("value", ["", "AAAA", "oA", "gA", "🎬", "\x00", 7, None])
def test_malformed_attestation_is_refused(api_client, value):
    body = create_registration_body(api_client, SoftwareAuthenticator())
    body["credential"]["response"]["attestationObject"] = value

    assert api_client.post("/passkeys", body).status_code == 400


def test_removed_passkey_no_longer_signs_in(api_client, anonymous_client, authenticator):
    assert api_client.delete(f"/passkeys/{Passkey.objects.get().id}").status_code == 204

    assert sign_in(anonymous_client, authenticator).json()["code"] == "invalid_passkey"


def test_another_account_can_neither_list_nor_remove_a_passkey(user, other_api_client):
    passkey = PasskeyFactory(user=user)

    assert other_api_client.get("/passkeys").json() == []
    assert other_api_client.delete(f"/passkeys/{passkey.id}").status_code == 404


def test_passkey_count_is_limited(user, api_client):
    PasskeyFactory.create_batch(MAX_PASSKEY_COUNT, user=user)

    assert api_client.post("/passkeys/challenge").json()["code"] == "too_many_passkeys"


def test_cleanup_deletes_only_expired_challenges(anonymous_client, time_machine):
    anonymous_client.post("/auth/passkey/request")
    time_machine.move_to(timezone.now() + timedelta(minutes=6))
    valid_challenge = anonymous_client.post("/auth/passkey/request").json()

    delete_expired_sign_in_data()

    assert str(PasskeyChallenge.objects.get().id) == valid_challenge["challengeId"]
