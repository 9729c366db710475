import json

import httpx

from dev.coach_simulator.model import create_completion

MODEL_SERVER_URL = "http://model.test/v1"


def mock_model_server(settings, respx_mock, *, outcome="valid", reply=None):
    """Route model requests to the simulator, or answer them with `reply`. Return the route."""
    settings.MODEL_SERVER_URL = MODEL_SERVER_URL
    settings.MODEL_SERVER_MODEL = "test-model"

    async def respond(request):
        if reply is None:
            completion = await create_completion(json.loads(request.content), outcome)
        else:
            completion = {"choices": [{"message": {"content": json.dumps(reply)}}]}
        return httpx.Response(200, json=completion)

    return respx_mock.post(f"{MODEL_SERVER_URL}/chat/completions").mock(side_effect=respond)
