import pytest

from daytake.instagram.comments import InstagramError, fetch_recent_comments
from dev.instagram_simulator.tests.fixtures import forward_request, respond_with_error


def test_user_without_a_channel_has_no_comments(user):
    assert fetch_recent_comments(user_id=user.id) == []


def test_comments_come_from_the_newest_media(meta, channel):
    comments = fetch_recent_comments(user_id=channel.user_id)

    assert {comment.media_index for comment in comments} == {0, 1}
    assert all(comment.text and comment.is_reel for comment in comments)


def test_creators_own_comments_are_left_out(meta, channel):
    comments = fetch_recent_comments(user_id=channel.user_id)

    assert "What should I cover next?" not in [comment.text for comment in comments]


def test_slow_responses_leave_out_older_media(meta, channel, clock):
    def forward_slowly(request):
        clock.shift(4)
        return forward_request(request)

    meta.intercept("/comments", forward_slowly)

    comments = fetch_recent_comments(user_id=channel.user_id)

    assert {comment.media_index for comment in comments} == {0}


@pytest.mark.parametrize(("code", "expected_state"), [(190, "error"), (10, "connected")])
def test_only_an_invalid_token_revokes_the_channel(meta, channel, code, expected_state):
    meta.intercept("/comments", respond_with_error(code))

    with pytest.raises(InstagramError):
        fetch_recent_comments(user_id=channel.user_id)

    channel.refresh_from_db()
    assert channel.state == expected_state
