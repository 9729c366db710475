from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

# Loads the app registry, which importing the WebSocket routes requires.
http_application = get_asgi_application()

from daytake.events.routing import websocket_router  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_router})
