import re

HEADLINE_POINTS = ("Sum up the news in a line", "Say where you stand", "Say what viewers should do")
DEFAULT_POINTS = ("Say your answer first", "Give one real example", "End with a first step")
POINTS_BY_PATTERN = {
    r"\bhow (?:much|many|long|often)\b": (
        "Give a real number first",
        "Say what it depends on",
        "Share your own figure",
    ),
    r"^why\b": ("Give the short reason", "Back it with an example", "Say what to do about it"),
    r"^(?:should|which|is it better)\b.* or |\bvs\b": (
        "Pick a side",
        "Give your deciding reason",
        "Say when the other wins",
    ),
    r"^(?:how|where)\b": ("Give the first step", "Walk through the rest", "Flag one common slip"),
    r"^(?:is|are|am|can|do|does|did|should|will)\b": (
        "Say yes or no first",
        "Give your main reason",
        "Name the exception",
    ),
}


def choose_talking_points(question: str) -> tuple[str, ...]:
    """Return an outline that fits the form of `question`."""
    for pattern, talking_points in POINTS_BY_PATTERN.items():
        if re.search(pattern, question, re.IGNORECASE):
            return talking_points
    return DEFAULT_POINTS
