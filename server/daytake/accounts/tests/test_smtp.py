"""The sign-in email through Django's SMTP backend and a local SMTP server."""

import email.policy
import socket

import pytest
from aiosmtpd.controller import Controller

EMAIL = "mara@example.com"


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return self.data_reply


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


@pytest.fixture
def smtp_server(settings):
    handler = RecordingHandler()
    controller = Controller(handler, hostname="127.0.0.1", port=find_free_port(), ready_timeout=30)
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = controller.hostname
    settings.EMAIL_PORT = controller.port
    controller.start()
    yield handler
    controller.stop()


def request_code(client):
    return client.post("/auth/code/request", {"email": EMAIL})


def test_email_has_the_code_in_its_subject_text_and_html(anonymous_client, smtp_server):
    request_code(anonymous_client)

    [message] = smtp_server.messages
    code = message["Subject"].split()[0]
    assert message["To"] == EMAIL
    assert message["Subject"] == f"{code} is your Daytake code"
    assert code in message.get_body("plain").get_content()
    assert code in message.get_body("html").get_content()


def test_refused_recipient_is_a_field_error(anonymous_client, smtp_server):
    smtp_server.recipient_reply = "550 No such mailbox"

    response = request_code(anonymous_client)

    assert response.status_code == 400
    assert list(response.json()["fieldErrors"]) == ["email"]


def test_failed_delivery_keeps_the_previous_code(anonymous_client, smtp_server):
    request_code(anonymous_client)
    code = smtp_server.messages[0]["Subject"].split()[0]
    smtp_server.data_reply = "451 Try again later"

    assert request_code(anonymous_client).status_code == 503
    response = anonymous_client.post("/auth/code/verify", {"email": EMAIL, "code": code})
    assert response.status_code == 200


def test_failed_delivery_is_logged_without_the_address(
    anonymous_client, smtp_server, caplog, capsys
):
    smtp_server.data_reply = f"451 Cannot deliver to {EMAIL}"

    request_code(anonymous_client)

    log_text = caplog.text + "".join(capsys.readouterr())
    assert "sign_in_email_failed" in log_text
    assert EMAIL not in log_text
