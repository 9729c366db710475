"""The requests that the app makes to upload a take."""

from django.test import Client

EXPORT_ID = "6f1f8f5e-7f0a-4f0e-9d55-0b8f6c1d2a33"
CAPTION_PAGE = {"fontScale": 1, "lines": [[{"text": "HELLO", "startMs": 0, "endMs": 500}]]}


def start_upload(api_client, take, content=b"video", **fields):
    body = {
        "exportId": EXPORT_ID,
        "sizeBytes": len(content),
        "captionStyle": "bold",
        "captionPages": [CAPTION_PAGE],
        "coverTimeMs": 200,
        **fields,
    }
    return api_client.post(f"/takes/{take.id}/upload", body)


def put_file(target, content):
    return Client().put(target["url"], content, content_type=target["contentType"])


def send_file(api_client, take, content, **fields):
    put_file(start_upload(api_client, take, content, **fields).json()["target"], content)


def complete_upload(api_client, take):
    return api_client.post(f"/takes/{take.id}/upload/complete")


def upload_file(api_client, take, content, **fields):
    send_file(api_client, take, content, **fields)
    response = complete_upload(api_client, take)
    take.refresh_from_db()
    return response
