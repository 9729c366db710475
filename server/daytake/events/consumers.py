import asyncio
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from daytake.accounts.models import DeviceSession
from daytake.accounts.sessions import find_session
from daytake.common.events import get_user_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
SIGNED_OUT_CLOSE_CODE = 4401


class EventConsumer(AsyncJsonWebsocketConsumer):
    """Sends `{"resource": name}` when one of the user's resources changes.

    The client's first message is its session token as text, which keeps the token out of URLs.
    """

    session: DeviceSession | None = None

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_timeout())

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.session:
            return
        self.timeout_task.cancel()
        self.session = await database_sync_to_async(find_session)(token=text_data or "")
        if self.session is None:
            await self.close(SIGNED_OUT_CLOSE_CODE)
            return
        group_name = get_user_group_name(self.session.user_id)
        await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send_json({"subscribed": True})

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()
        if self.session:
            group_name = get_user_group_name(self.session.user_id)
            await self.channel_layer.group_discard(group_name, self.channel_name)

    async def resource_changed(self, message: dict[str, str]) -> None:
        await self.send_json({"resource": message["resource"]})

    async def session_ended(self, message: dict[str, str]) -> None:
        if self.session and message["session_id"] in ("", str(self.session.id)):
            await self.close(SIGNED_OUT_CLOSE_CODE)
