"""Comments as an audience writes them: repeated questions among praise, spam and abuse."""

import random
from collections.abc import Sequence

from daytake.coach.slow_burns.topic_phrase import create_topic_phrase

# The wordings in one group ask the same question.
QUESTION_GROUPS = (
    (
        "Is it too late to learn about {topic} at 35?",
        "is it too late to learn about {topic} at 35",
        "Love this!! Too late to learn about {topic} at 35?? 😅",
        "@sam.reyes is it really too late to learn about {topic} at 35?",
    ),
    (
        "Where should a total beginner start with {topic}?",
        "where does a beginner start with {topic}? 🙏",
        "So helpful. Where should a beginner even start with {topic}?",
    ),
    (
        "How much time do you spend on {topic} each week?",
        "how much time do u spend on {topic} a week",
    ),
    (
        "Who do you actually trust for advice on {topic}?",
        "Honest question, who do you trust for advice on {topic}?",
    ),
    (
        "How do I get my partner to care about {topic}?",
        "how can i get my partner to care about {topic} 😂",
        "Needed this today. How do I get my partner to care about {topic}??",
    ),
    ("Does your advice on {topic} still apply on a tight budget?",),
    ("Why does everyone online disagree about {topic}?",),
    ("Did you ever pay for a course on {topic}, and was it worth it?",),
    ("How do you stay on top of {topic} with two kids and a job?",),
)
OTHER_COMMENTS = (
    "This is exactly what I needed today 🙌",
    "Saving this for later",
    "@jo_makes look at this",
    "🔥🔥🔥",
    "Best explanation I’ve heard so far.",
    "Who else is watching this at 2am?",
    "Want 10k followers fast? DM me now",
    "Need a logo? Check my bio www.logo-deals.example",
    "Why would anyone listen to an idiot like you?",
)


def generate_comment_texts(*, topic_labels: Sequence[str], seed: int | str) -> list[str]:
    """Return about 15 comments on `topic_labels`. The same `seed` gives the same comments."""
    random_source = random.Random(seed)
    comments = random_source.sample(OTHER_COMMENTS, 7)
    for group in random_source.sample(QUESTION_GROUPS, 3):
        label = random_source.choice(topic_labels or ["this"])
        topic = create_topic_phrase(label, niche=label)
        comments += [wording.format(topic=topic) for wording in group]
    random_source.shuffle(comments)
    return comments
