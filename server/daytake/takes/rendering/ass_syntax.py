"""Converts text and colours to the syntax of ASS subtitles."""

import unicodedata

WORD_JOINER = "\u2060"
# The red and blue coefficients of luma.
BT601 = (0.299, 0.114)
BT709 = (0.2126, 0.0722)


def escape_text(text: str) -> str:
    """Return `text` in a form that libass draws literally."""
    printable_text = "".join(" " if unicodedata.category(char) == "Cc" else char for char in text)
    # ASS has no escape for a backslash. An invisible character after it prevents \N, \n and \h.
    return (
        " ".join(printable_text.split())
        .replace("\\", f"\\{WORD_JOINER}")
        .replace("{", "\\{")
        .replace("}", "\\}")
    )


def format_fill_tags(color: str) -> str:
    return _format_color_tags(1, color)


def format_border_tags(color: str) -> str:
    return _format_color_tags(3, color)


def _format_color_tags(component: int, color: str) -> str:
    """Return the override tags that set `component` to `color`, given as #RRGGBBAA."""
    red, green, blue, alpha = bytes.fromhex(color.removeprefix("#"))
    red, green, blue = _compensate_color_matrix(red, green, blue)
    return rf"\{component}c&H{blue:02X}{green:02X}{red:02X}&\{component}a&H{255 - alpha:02X}&"


def _compensate_color_matrix(red: int, green: int, blue: int) -> list[int]:
    """Return the colour whose BT.601 encoding is the BT.709 encoding of the given one.

    FFmpeg's `ass` filter converts colours with BT.601, and players decode the Reel with BT.709.
    """
    luma = BT709[0] * red + (1 - sum(BT709)) * green + BT709[1] * blue
    new_red = luma + (red - luma) * (1 - BT601[0]) / (1 - BT709[0])
    new_blue = luma + (blue - luma) * (1 - BT601[1]) / (1 - BT709[1])
    new_green = (luma - BT601[0] * new_red - BT601[1] * new_blue) / (1 - sum(BT601))
    return [min(max(round(value), 0), 255) for value in (new_red, new_green, new_blue)]
