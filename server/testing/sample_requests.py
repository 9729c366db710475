"""A request for each operation, against an account that has one of every resource."""

import json
from datetime import timedelta
from uuid import uuid4

from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import timezone

from daytake.accounts.tests.factories import PasskeyFactory
from daytake.brand.tests.factories import BrandCheckFactory, BrandGuidelinesFactory
from daytake.coach.tests.factories import ActivityFactory, PromptFactory
from daytake.profiles.tests.factories import TopicFactory
from daytake.publishing.models import Status
from daytake.publishing.tests.factories import PostFactory, StatusChangeFactory
from daytake.transcription.tests.factories import TranscriptionFactory
from testing.operations import OPERATIONS


def create_resources(user):
    """Return the new rows' identifiers, by the name of their API parameter."""
    post = PostFactory(user=user, status=Status.FAILED)
    StatusChangeFactory(post=post)
    TranscriptionFactory(take=post.take)
    BrandCheckFactory(take=post.take)
    BrandGuidelinesFactory(user=user)
    ActivityFactory(user=user)
    rows = {
        "channelId": post.channel,
        "passkeyId": PasskeyFactory(user=user),
        "postId": post,
        "promptId": PromptFactory(user=user),
        "takeId": post.take,
        "topicId": TopicFactory(profile=user.profile),
    }
    return {name: str(row.id) for name, row in rows.items()}


def create_bodies(ids, text="Start small"):
    """Return the JSON body of each operation that has one, with `text` in its free-text fields."""
    new_id, now = str(uuid4()), timezone.now()
    word = {"text": text, "startMs": 0, "endMs": 500}
    words = [{**word, "filler": False}]
    profile = {"displayName": text, "niche": text, "experienceNotes": text, "timezone": "UTC"}
    topic = {"label": text, "source": "custom"}
    credential = {"challengeId": new_id, "credential": {"id": "AA"}}
    scheduled_at = (now + timedelta(days=1)).isoformat()
    schedule = {"caption": text, "scheduledAt": scheduled_at, "suggested": False}
    activity = {"kind": "prompt_shown", "refId": ids["promptId"], "at": now.isoformat()}
    return {
        "completeInstagramConnection": {"result": "unsigned"},
        "createPasskey": {**credential, "name": text},
        "createPost": {
            "id": new_id,
            "takeId": ids["takeId"],
            "channelIds": [ids["channelId"]],
            **schedule,
        },
        "createProfile": {**profile, "topics": [topic]},
        "createTake": {
            "id": new_id,
            "promptId": ids["promptId"],
            "question": text,
            "durationSec": 30,
            "createdAt": now.isoformat(),
        },
        "createTopic": {"id": new_id, **topic},
        "logActivities": {"activities": [{"id": new_id, **activity}]},
        "receiveAppStoreNotification": {"signedPayload": "unsigned"},
        "receivePlayStoreNotification": {"message": {"data": "unsigned"}},
        "requestCode": {"email": "mara@example.com"},
        "reschedulePost": schedule,
        "runBrandCheck": {"takeId": ids["takeId"], "words": words},
        "saveBrandGuidelines": {"text": text},
        "startInstagramConnection": {"returnUrl": "daytake://channels/callback"},
        "startUpload": {
            "exportId": new_id,
            "sizeBytes": 1000,
            "captionStyle": "bold",
            "captionPages": [{"fontScale": 1, "lines": [[word]]}],
            "coverTimeMs": 0,
        },
        "suggestTopics": {"niche": text},
        "updateProfile": {**profile, "reminderTime": "08:00"},
        "updatePrompt": {"status": "saved"},
        "updateTake": {"transcript": words, "captionStyle": "bold"},
        "verifyCode": {"email": "mara@example.com", "code": "123456"},
        "verifyPasskey": credential,
        "verifyPurchase": {"store": "play_store", "purchaseId": "unknown"},
    }


@transaction.atomic
def send_request(client, operation_id, ids, body=None):
    """Send the operation and roll its writes back. `body` defaults to its sample body."""
    operation = OPERATIONS[operation_id]
    path = operation.path.format(**ids)
    if operation_id == "transcribeTake":
        response = client.post(path, {"audio": ContentFile(b"RIFF", "take.wav")}, "multipart")
    else:
        content = json.dumps(body or create_bodies(ids).get(operation_id, {}))
        response = client.generic(operation.method, path, content, "application/json")
    transaction.set_rollback(True)
    return response
