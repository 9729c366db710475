"""The simulated model's reply to a request for Slow Burns."""

import random
from typing import Any

from daytake.coach.slow_burns.catalog import list_templates
from daytake.coach.slow_burns.topic_phrase import create_topic_phrase


def create_prompt_reply(data: dict[str, Any]) -> dict[str, Any]:
    prompts = []
    for template in random.sample(list_templates(), 10):
        topic = random.choice(data["topics"])
        phrase = create_topic_phrase(topic, niche=data["niche"])
        prompts.append(
            {
                "question": template.text.format(topic=phrase),
                "topic": topic,
                "category": template.category,
                "talking_points": template.talking_points,
                "note": "",
            }
        )
    return {"prompts": prompts}
