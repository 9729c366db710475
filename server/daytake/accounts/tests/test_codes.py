from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from config.settings.components.accounts import DEFAULT_CODE_RATE_LIMIT, DEFAULT_SIGN_IN_RATE_LIMIT
from daytake.accounts.codes import MAX_FAILED_ATTEMPTS
from daytake.accounts.models import SignInCode, User
from daytake.accounts.tasks import delete_expired_sign_in_data
from daytake.accounts.tests.factories import UserFactory

EMAIL = "mara@example.com"


@pytest.fixture(autouse=True)
def apply_production_rate_limits(settings):
    settings.ACCOUNT_RATE_LIMITS = {
        "request_login_code": DEFAULT_CODE_RATE_LIMIT,
        "login": DEFAULT_SIGN_IN_RATE_LIMIT,
    }


def request_code(client, email=EMAIL, **headers):
    return client.post("/auth/code/request", {"email": email}, **headers)


def receive_code(client, email=EMAIL):
    assert request_code(client, email).status_code == 202
    return mail.outbox[-1].subject.split()[0]


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/code/verify", {"email": email, "code": code})


def fix_codes(monkeypatch, *codes):
    remaining_codes = iter(codes)
    monkeypatch.setattr(
        "allauth.account.adapter.DefaultAccountAdapter.generate_login_code",
        lambda adapter: next(remaining_codes),
    )


def test_code_has_six_digits(anonymous_client):
    code = receive_code(anonymous_client)

    assert len(code) == 6
    assert code.isdecimal()


def test_first_code_creates_an_account_with_a_working_token(anonymous_client):
    session = verify_code(anonymous_client, receive_code(anonymous_client)).json()

    anonymous_client.credentials(HTTP_AUTHORIZATION=f"Bearer {session['token']}")
    assert session["userId"] == str(User.objects.get(email=EMAIL).id)
    assert anonymous_client.get("/profile").status_code == 200


def test_requesting_a_code_creates_no_account(anonymous_client):
    request_code(anonymous_client)

    assert not User.objects.exists()


def test_pasted_address_and_code_sign_in_to_the_same_account(anonymous_client, monkeypatch):
    user = UserFactory(email=EMAIL)
    fix_codes(monkeypatch, "012345")
    request_code(anonymous_client, " Mara@Example.COM ")

    response = verify_code(anonymous_client, "012 345", " Mara@Example.COM ")

    assert response.json()["userId"] == str(user.id)


def test_response_is_the_same_for_known_and_unknown_addresses(anonymous_client):
    UserFactory(email=EMAIL)

    known = request_code(anonymous_client)
    unknown = request_code(anonymous_client, "nobody@example.com")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_code_is_not_stored_in_clear(anonymous_client):
    code = receive_code(anonymous_client)

    assert code not in SignInCode.objects.values_list().get()


def test_wrong_code_is_a_field_error(anonymous_client, monkeypatch):
    fix_codes(monkeypatch, "111111")
    request_code(anonymous_client)

    response = verify_code(anonymous_client, "222222")

    assert response.status_code == 400
    assert response.json()["code"] == "invalid_code"
    assert list(response.json()["fieldErrors"]) == ["code"]


def test_code_works_once(anonymous_client):
    code = receive_code(anonymous_client)
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).status_code == 400


def test_code_works_only_for_its_address(anonymous_client, monkeypatch):
    fix_codes(monkeypatch, "111111", "222222")
    request_code(anonymous_client)
    request_code(anonymous_client, "other@example.com")

    assert verify_code(anonymous_client, "111111", "other@example.com").status_code == 400


def test_new_code_replaces_the_previous_one(anonymous_client, monkeypatch):
    fix_codes(monkeypatch, "111111", "222222")
    request_code(anonymous_client)
    request_code(anonymous_client)

    assert verify_code(anonymous_client, "111111").status_code == 400
    assert verify_code(anonymous_client, "222222").status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_expires_after_ten_minutes(
    anonymous_client, time_machine, age_minutes, expected_status
):
    code = receive_code(anonymous_client)
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    assert verify_code(anonymous_client, code).status_code == expected_status


@pytest.mark.parametrize(
    ("failure_count", "expected_status"),
    [(MAX_FAILED_ATTEMPTS - 1, 200), (MAX_FAILED_ATTEMPTS, 400)],
)
def test_failed_attempts_invalidate_the_code(anonymous_client, failure_count, expected_status):
    code = receive_code(anonymous_client)
    for _ in range(failure_count):
        verify_code(anonymous_client, "wrong")

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_fourth_code_in_a_minute_is_refused_in_any_letter_case(anonymous_client):
    for _ in range(3):
        request_code(anonymous_client)

    assert request_code(anonymous_client, EMAIL.upper()).status_code == 429
    assert len(mail.outbox) == 3


def test_eleventh_code_in_a_day_is_refused(anonymous_client, time_machine):
    for _ in range(10):
        receive_code(anonymous_client)
        time_machine.move_to(timezone.now() + timedelta(hours=1))

    assert request_code(anonymous_client).status_code == 429


def test_codes_are_limited_by_the_ip_address_that_the_proxy_reports(anonymous_client, settings):
    settings.ALLAUTH_TRUSTED_PROXY_COUNT = 1
    for index in range(20):
        request_code(anonymous_client, f"{index}@example.com", HTTP_X_FORWARDED_FOR="192.0.2.1")

    assert request_code(anonymous_client, HTTP_X_FORWARDED_FOR="192.0.2.1").status_code == 429
    assert request_code(anonymous_client, HTTP_X_FORWARDED_FOR="192.0.2.2").status_code == 202


def test_sign_in_attempts_are_limited_by_ip_address(anonymous_client, settings):
    settings.ACCOUNT_RATE_LIMITS = {"login": "1/m/ip"}
    verify_code(anonymous_client, "111111")

    assert verify_code(anonymous_client, "111111", "other@example.com").status_code == 429


@pytest.mark.parametrize(
    "email", ["mara", "mara\x00@example.com", "🎬@example.com", f"{EMAIL}\nBcc: other@example.com"]
)
def test_invalid_address_is_a_field_error(anonymous_client, email):
    response = request_code(anonymous_client, email)

    assert list(response.json()["fieldErrors"]) == ["email"]


def test_cleanup_deletes_only_expired_codes(anonymous_client, time_machine):
    request_code(anonymous_client, "expired@example.com")
    time_machine.move_to(timezone.now() + timedelta(minutes=11))
    request_code(anonymous_client)

    delete_expired_sign_in_data()

    assert SignInCode.objects.get().email == EMAIL
