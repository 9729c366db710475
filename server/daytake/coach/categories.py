"""The kinds of question that ranking tells apart, with the names that creators read."""

TEMPLATE_CATEGORY_NAMES = {
    "audience": "questions that speak to your viewers",
    "beginner": "advice for beginners",
    "behind_the_scenes": "looks behind the scenes",
    "comparison": "comparisons",
    "explainer": "explainers",
    "habit": "habits and challenges",
    "how_to": "how-tos",
    "mistake": "mistakes to avoid",
    "myth": "myth busters",
    "numbers": "real numbers",
    "opinion": "strong opinions",
    "story": "personal stories",
    "tools": "recommendations",
    "trend": "trends and predictions",
}

CATEGORY_NAMES = {
    **TEMPLATE_CATEGORY_NAMES,
    "comment": "answers to your comments",
    "discussion": "questions people are asking online",
    "experience": "lessons from your own experience",
    "follow_up": "follow-ups to your posts",
    "headline": "reactions to the news",
}
