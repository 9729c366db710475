import json


def test_model_route_answers_in_the_chat_completion_format(client):
    body = {
        "model": "simulator",
        "messages": [
            {"role": "user", "content": json.dumps({"topics": ["Taxes"], "niche": "Tax"})}
        ],
        "response_format": {"json_schema": {"name": "slow_burns"}},
    }

    response = client.post("/dev/coach/model/valid/v1/chat/completions", body, "application/json")

    assert len(json.loads(response.json()["choices"][0]["message"]["content"])["prompts"]) == 10
