def test_inbox_returns_the_code_of_the_given_recipient(anonymous_client, settings):
    settings.EMAIL_BACKEND = "dev.sign_in.mail.InboxEmailBackend"
    for email in ("first@example.com", "second@example.com"):
        anonymous_client.post("/auth/code/request", {"email": email})

    code = anonymous_client.get("/dev/sign-in/last-email?to=first@example.com").json()["code"]

    body = {"email": "first@example.com", "code": code}
    assert anonymous_client.post("/auth/code/verify", body).status_code == 200


def test_test_login_returns_a_session_for_a_test_address(anonymous_client):
    response = anonymous_client.post("/dev/sign-in/test-login", {"email": "mara@daytake.test"})

    assert response.json()["email"] == "mara@daytake.test"


def test_test_login_refuses_other_addresses(anonymous_client):
    response = anonymous_client.post("/dev/sign-in/test-login", {"email": "mara@example.com"})

    assert response.status_code == 400
