import httpx
import pytest

from daytake.instagram.client import GraphClient
from daytake.instagram.errors import (
    ErrorKind,
    InstagramError,
    classify_container_status,
    classify_error,
)

CLIENT = GraphClient(graph_url="https://graph.test", account_id="1", token="secret-token")


@pytest.mark.parametrize(
    ("code", "subcode", "expected_kind"),
    [
        (190, 460, ErrorKind.TOKEN_INVALID),
        (102, 0, ErrorKind.TOKEN_INVALID),
        (10, 0, ErrorKind.PERMISSION_MISSING),
        (299, 0, ErrorKind.PERMISSION_MISSING),
        (9007, 2207027, ErrorKind.NOT_READY),
        (-2, 2207003, ErrorKind.CONTAINER_UNUSABLE),
        (4, 0, ErrorKind.RATE_LIMITED),
        (4, 2207051, ErrorKind.SUSPECTED_SPAM),
        (1, 0, ErrorKind.UNKNOWN),
        (1, 2207057, ErrorKind.COVER_REJECTED),
        (100, 33, ErrorKind.UNKNOWN),
        (100, 2207040, ErrorKind.CAPTION_REJECTED),
    ],
)
def test_error_is_classified_by_subcode_then_code(code, subcode, expected_kind):
    assert classify_error(code=code, subcode=subcode) == expected_kind


@pytest.mark.parametrize(
    ("status", "expected_kind"),
    [
        ("Error: Media upload has failed with error code 2207026", ErrorKind.VIDEO_REJECTED),
        ("Expired", ErrorKind.CONTAINER_UNUSABLE),
    ],
)
def test_container_status_is_classified_by_its_subcode(status, expected_kind):
    assert classify_container_status(status) == expected_kind


@pytest.mark.parametrize(
    "result",
    [
        httpx.ReadTimeout("secret-token"),
        httpx.Response(502, text="<html>secret-token</html>"),
        httpx.Response(200, json={"unexpected": "secret-token"}),
    ],
    ids=["timeout", "outage page", "unexpected body"],
)
def test_unreadable_response_is_an_unknown_error_without_secrets(respx_mock, result):
    respx_mock.post().mock(side_effect=[result])

    with pytest.raises(InstagramError) as raised:
        CLIENT.publish_container("2")

    assert raised.value.kind == ErrorKind.UNKNOWN
    assert "secret-token" not in str(raised.value)
