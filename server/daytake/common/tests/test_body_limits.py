import httpx
import pytest
from django.core.handlers.asgi import ASGIHandler

from daytake.common.body_limits import BodyLimitMiddleware

LIMITS = {"/ready": 10, "/health": 30}


@pytest.fixture
async def client():
    transport = httpx.ASGITransport(BodyLimitMiddleware(ASGIHandler(), LIMITS))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


async def stream_chunks(chunks):
    while chunks:
        yield chunks.pop()


@pytest.mark.django_db
async def test_body_at_the_limit_of_its_path_is_accepted(client):
    assert (await client.post("/health", content=b"x" * 30)).status_code == 200


async def test_declared_length_above_the_limit_is_refused_unread(client):
    chunks = [b"x" * 11]

    response = await client.post(
        "/ready", content=stream_chunks(chunks), headers={"Content-Length": "11"}
    )

    assert (response.status_code, response.json()["code"]) == (413, "too_large")
    assert len(chunks) == 1


async def test_chunked_body_is_refused_when_it_exceeds_the_limit(client):
    chunks = [b"x" * 6] * 100

    response = await client.post("/ready", content=stream_chunks(chunks))

    assert response.status_code == 413
    assert len(chunks) == 98
