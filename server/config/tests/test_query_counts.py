from django.db import connection
from django.test.utils import CaptureQueriesContext

from daytake.accounts.tests.factories import PasskeyFactory
from daytake.coach.tests.factories import ActivityFactory, PromptFactory
from daytake.profiles.tests.factories import TopicFactory
from daytake.publishing.models import Status
from daytake.publishing.tests.factories import PostFactory, StatusChangeFactory
from testing.operations import OPERATIONS

READ_PATHS = [
    *(operation.path for operation in OPERATIONS.values() if operation.method == "GET"),
    *(f"/prompts?filter={name}" for name in ("hot", "slow", "saved")),
    *(f"/queue?section={name}" for name in ("failed", "scheduled", "drafts", "posted")),
]


def add_row_to_each_list(user, ids):
    topic = TopicFactory(profile=user.profile)
    PromptFactory(user=user, topic=topic, hot=True)
    PromptFactory(user=user, topic=topic, status="saved")
    ActivityFactory(user=user)
    PasskeyFactory(user=user)
    StatusChangeFactory(post=user.posts.get(id=ids["postId"]))
    for status in (Status.DRAFT, Status.SCHEDULED, Status.FAILED, Status.POSTED):
        PostFactory(user=user, status=status)


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


def test_query_count_of_each_read_does_not_depend_on_the_row_count(user, ids, api_client):
    paths = [path.format(**ids) for path in READ_PATHS]
    add_row_to_each_list(user, ids)
    expected_counts = {path: count_queries(api_client, path) for path in paths}

    for _ in range(3):
        add_row_to_each_list(user, ids)

    assert {path: count_queries(api_client, path) for path in paths} == expected_counts
