from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

from daytake.common.body_limits import BodyLimitMiddleware

# Loads the app registry, which importing the WebSocket routes requires.
http_application = BodyLimitMiddleware(get_asgi_application(), settings.REQUEST_BODY_LIMITS)

from daytake.events.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_router})
