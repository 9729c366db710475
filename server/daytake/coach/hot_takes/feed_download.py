"""Downloads one feed, with limits on size, redirects and the addresses it may come from."""

import asyncio
import ipaddress
import socket
import ssl
from dataclasses import dataclass
from functools import cache

import httpx
from django.conf import settings

MAX_FEED_BYTES = 2 * 1024 * 1024
MAX_REDIRECT_COUNT = 5
PERMANENT_REDIRECT_CODES = (301, 308)


class FeedError(Exception):
    """The feed's address or response breaks a limit."""


@dataclass(frozen=True)
class Download:
    status_code: int
    headers: httpx.Headers
    content: bytes
    # The last URL that was reached through permanent redirects only.
    permanent_url: str


async def download_feed(url: str, *, headers: dict[str, str]) -> Download:
    """GET `url`. The caller sets the deadline."""
    current_url = permanent_url = httpx.URL(url)
    for _ in range(MAX_REDIRECT_COUNT + 1):
        response, content = await _request_url(current_url, headers)
        if not response.has_redirect_location:
            return Download(response.status_code, response.headers, content, str(permanent_url))
        next_url = current_url.join(response.headers["Location"])
        if response.status_code in PERMANENT_REDIRECT_CODES and permanent_url == current_url:
            permanent_url = next_url
        current_url = next_url
    raise FeedError(f"More than {MAX_REDIRECT_COUNT} redirects.")


async def resolve_host(host: str) -> list[str]:
    records = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(record[4][0]) for record in records]


async def _request_url(url: httpx.URL, headers: dict[str, str]) -> tuple[httpx.Response, bytes]:
    # Connecting to the checked address leaves no second DNS lookup that could differ.
    address_url = url.copy_with(host=await _find_allowed_address(url))
    async with (
        httpx.AsyncClient(verify=_get_ssl_context(), trust_env=False) as client,
        client.stream(
            "GET",
            address_url,
            headers={
                **headers,
                "Host": url.netloc.decode(),
                "User-Agent": f"Daytake/1.0 (+{settings.PUBLIC_URL})",
            },
            extensions={"sni_hostname": url.raw_host.decode()},
        ) as response,
    ):
        content = bytearray()
        async for chunk in response.aiter_bytes():
            content += chunk
            if len(content) > MAX_FEED_BYTES:
                raise FeedError(f"The body exceeds {MAX_FEED_BYTES} bytes.")
    return response, bytes(content)


async def _find_allowed_address(url: httpx.URL) -> str:
    if url.scheme not in ("http", "https"):
        raise FeedError("The scheme is neither http nor https.")
    if url.netloc.decode() in settings.COACH_FEED_PRIVATE_HOSTS:
        return url.host
    addresses = await resolve_host(url.raw_host.decode())
    if not all(ipaddress.ip_address(address).is_global for address in addresses):
        raise FeedError("The host has a private address.")
    return addresses[0]


@cache
def _get_ssl_context() -> ssl.SSLContext:
    return httpx.create_ssl_context()
