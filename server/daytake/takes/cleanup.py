"""Removal of stored objects. Rows go first, so an object without an upload row is an orphan."""

from itertools import islice

from celery import signature
from django.db import transaction

from daytake.takes.models import Take, Upload
from daytake.takes.object_keys import ROOT_PREFIX, get_upload_keys, parse_upload_id
from daytake.takes.storage import get_media_storage

ORPHAN_BATCH_SIZE = 1000


def discard_upload(take: Take) -> None:
    """Delete the upload of the locked `take` and clear its keys. The caller saves `take`."""
    upload = Upload.objects.filter(take=take).first()
    if upload is not None:
        upload.take = take
        queue_object_deletion(get_upload_keys(upload).prefix)
        upload.delete()
    take.rendered_key = ""
    take.cover_key = ""
    take.rendered_cover_time_ms = 0


def queue_object_deletion(prefix: str) -> None:
    task = signature("daytake.takes.tasks.delete_objects", args=[prefix])
    # robust: `delete_orphaned_objects` removes what a lost task leaves behind.
    transaction.on_commit(lambda: task.delay(), robust=True)


def delete_objects(prefix: str) -> None:
    storage = get_media_storage()
    for key in list(storage.list_keys(prefix)):
        storage.delete(key)


def delete_orphaned_objects() -> None:
    """Delete objects that arrived, or were left behind, after their upload was deleted."""
    storage = get_media_storage()
    keys = storage.list_keys(ROOT_PREFIX)
    while batch := list(islice(keys, ORPHAN_BATCH_SIZE)):
        upload_ids = {key: upload_id for key in batch if (upload_id := parse_upload_id(key))}
        uploads = Upload.objects.filter(id__in=upload_ids.values())
        existing_ids = set(uploads.values_list("id", flat=True))
        for key, upload_id in upload_ids.items():
            if upload_id not in existing_ids:
                storage.delete(key)
