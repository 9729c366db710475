"""An OpenAI-compatible chat endpoint whose replies are computed from the request's data."""

import asyncio
import json
from collections.abc import Callable
from typing import Any

from dev.coach_simulator.brand_check import create_brand_check_reply
from dev.coach_simulator.prompt_replies import create_prompt_reply

SLOW_REPLY_SECONDS = 45

# Maps the name of the request's JSON schema to a function from its data to the reply.
REPLY_FUNCTIONS: dict[str, Callable[[dict[str, Any]], dict[str, Any]]] = {
    "brand_check": create_brand_check_reply,
    "slow_burns": create_prompt_reply,
}


async def create_completion(body: dict[str, Any], outcome: str) -> dict[str, Any]:
    """Answer the request `body`. `outcome` is valid, malformed, truncated or slow."""
    schema_name = body["response_format"]["json_schema"]["name"]
    data = json.loads(body["messages"][-1]["content"])
    content = json.dumps(REPLY_FUNCTIONS[schema_name](data))
    finish_reason = "stop"
    if outcome == "malformed":
        content = "Sure! Here are some ideas:"
    elif outcome == "truncated":
        content, finish_reason = content[: len(content) // 2], "length"
    elif outcome == "slow":
        await asyncio.sleep(SLOW_REPLY_SECONDS)

    message = {"role": "assistant", "content": content}
    return {
        "object": "chat.completion",
        "model": body["model"],
        "choices": [{"index": 0, "message": message, "finish_reason": finish_reason}],
    }
