"""Races between real transactions on separate connections."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection, transaction
from django.utils import timezone

from daytake.common.errors import ApplicationError
from daytake.publishing import leases, services
from daytake.publishing.tests.factories import PostFactory

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30


@pytest.fixture
def submit():
    """Run a function on its own thread and database connection."""

    def call_and_close(function, **kwargs):
        try:
            return function(**kwargs)
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=4) as executor:
        yield lambda function, **kwargs: executor.submit(call_and_close, function, **kwargs)


def test_dispatcher_skips_a_post_that_is_being_cancelled(submit):
    post = PostFactory(scheduled_at=timezone.now())

    with transaction.atomic():
        services.cancel_post(user_id=post.user_id, post_id=post.id)
        claimed_ids = submit(leases.claim_due_posts).result(TIMEOUT_SECONDS)

    post.refresh_from_db()
    assert (claimed_ids, post.status) == ([], "cancelled")


def test_cancel_during_the_claim_reports_already_posting(submit):
    post = PostFactory(scheduled_at=timezone.now())

    with transaction.atomic():
        leases.claim_due_posts()
        cancellation = submit(services.cancel_post, user_id=post.user_id, post_id=post.id)

    with pytest.raises(ApplicationError, match="already posting"):
        cancellation.result(TIMEOUT_SECONDS)


def test_one_of_several_workers_acquires_the_lease(submit):
    post = PostFactory(scheduled_at=timezone.now())
    leases.claim_due_posts()
    barrier = Barrier(4)

    def acquire_together():
        barrier.wait(TIMEOUT_SECONDS)
        return leases.acquire_lease(post.id)

    workers = [submit(acquire_together) for _ in range(4)]

    assert sum(worker.result(TIMEOUT_SECONDS) is not None for worker in workers) == 1
