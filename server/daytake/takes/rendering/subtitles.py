"""Writes caption pages as ASS subtitles, laid out as the app's overlay lays them out."""

import math
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from enum import IntEnum
from typing import TypedDict

from pysubs2 import Alignment, SSAEvent, SSAFile, SSAStyle

from daytake.takes.rendering.ass_syntax import escape_text, format_border_tags, format_fill_tags
from daytake.takes.rendering.presets import DESIGN, Preset

TRANSPARENT = "#00000000"
OPAQUE_BOX_BORDER_STYLE = 3
# Makes libass order right-to-left text across the whole line, not between override tags.
WHOLE_LINE_BIDI_ENCODING = -1
# A CSS blur radius is 2 standard deviations; libass's unit is 2 / sqrt(ln 256) of one.
BLUR_PER_RADIUS = math.sqrt(math.log(256)) / 4


class CaptionWord(TypedDict):
    text: str
    start_ms: int
    end_ms: int


class CaptionPage(TypedDict):
    font_scale: float
    lines: list[list[CaptionWord]]


class Layer(IntEnum):
    BACKDROP = 0
    ACTIVE_BOX = 1
    TEXT = 2


@dataclass(frozen=True)
class Line:
    words: list[CaptionWord]
    preset: Preset
    font_scale: float
    center_y: float

    @property
    def pixels_per_font_unit(self) -> float:
        units_per_em = DESIGN.fonts[self.preset.font].units_per_em
        return self.preset.font_size * self.font_scale / units_per_em


def create_subtitles(pages: Sequence[CaptionPage], *, style: str) -> SSAFile:
    preset = DESIGN.presets[style]
    subtitles = SSAFile()
    subtitles.info.update(
        {
            "PlayResX": str(DESIGN.canvas.width),
            "PlayResY": str(DESIGN.canvas.height),
            "WrapStyle": "2",
            "Kerning": "yes",
            "YCbCr Matrix": "TV.601",
        }
    )
    subtitles.styles = {
        name: SSAStyle(
            fontname=DESIGN.fonts[preset.font].full_name,
            # Selects the bold weight of fallback fonts.
            bold=True,
            alignment=Alignment.BOTTOM_CENTER,
            borderstyle=border_style,
            outline=0,
            shadow=0,
            encoding=WHOLE_LINE_BIDI_ENCODING,
        )
        for name, border_style in (("Default", 1), ("Box", OPAQUE_BOX_BORDER_STYLE))
    }
    for page in pages:
        subtitles.extend(_create_page_events(page, preset))
    return subtitles


def _create_page_events(page: CaptionPage, preset: Preset) -> Iterator[SSAEvent]:
    words = [word for line_words in page["lines"] for word in line_words]
    line_height = preset.line_height * page["font_scale"]
    top = DESIGN.block.bottom - len(page["lines"]) * line_height
    for index, line_words in enumerate(page["lines"]):
        line = Line(line_words, preset, page["font_scale"], top + (index + 0.5) * line_height)
        for style, text in _format_backdrops(line):
            start_ms, end_ms = words[0]["start_ms"], words[-1]["end_ms"]
            yield SSAEvent(start_ms, end_ms, text, layer=Layer.BACKDROP, style=style)
        for word in words:
            for layer, style, text in _format_foregrounds(line, active_word=word):
                yield SSAEvent(word["start_ms"], word["end_ms"], text, layer=layer, style=style)


def _format_backdrops(line: Line) -> Iterator[tuple[str, str]]:
    """Yield the style and text of what stays the same while the page is shown."""
    preset, scale = line.preset, line.font_scale
    if shadow := preset.shadow:
        tags = _format_layout_tags(line, offset_y=shadow.offset_y * scale)
        tags += rf"\blur{shadow.blur_radius * scale * BLUR_PER_RADIUS:.2f}"
        yield "Default", _format_line(line, tags + format_fill_tags(shadow.color))
    if outline := preset.outline:
        tags = _format_layout_tags(line) + rf"\bord{outline.width * scale:.2f}"
        tags += format_fill_tags(outline.color) + format_border_tags(outline.color)
        yield "Default", _format_line(line, tags)
    if box := preset.box:
        tags = _format_box_tags(line, preset.line_height * scale, box.padding_x * scale)
        yield "Box", _format_line(line, tags + format_border_tags(box.color))


def _format_foregrounds(
    line: Line, *, active_word: CaptionWord
) -> Iterator[tuple[Layer, str, str]]:
    preset = line.preset
    if preset.box and any(word is active_word for word in line.words):
        font = DESIGN.fonts[preset.font]
        height = (font.ascent + font.descent) * line.pixels_per_font_unit
        text = _format_line(
            line,
            _format_box_tags(line, height, padding_x=0),
            active_word=active_word,
            active_tags=format_border_tags(preset.box.active_color),
            inactive_tags=format_border_tags(TRANSPARENT),
        )
        yield Layer.ACTIVE_BOX, "Box", text
    text = _format_line(
        line,
        _format_layout_tags(line),
        active_word=active_word,
        active_tags=format_fill_tags(preset.active_color),
        inactive_tags=format_fill_tags(preset.inactive_color),
    )
    yield Layer.TEXT, "Default", text


def _format_layout_tags(line: Line, *, offset_y: float = 0) -> str:
    """Size the text and centre its ascent and descent on the line, as a phone does."""
    font = DESIGN.fonts[line.preset.font]
    size = (font.win_ascent + font.win_descent) * line.pixels_per_font_unit
    baseline_y = line.center_y + (font.ascent - font.descent) / 2 * line.pixels_per_font_unit
    bottom_y = baseline_y + font.win_descent * line.pixels_per_font_unit + offset_y
    return rf"\fs{size:.2f}\pos({DESIGN.canvas.width / 2:g},{bottom_y:.2f})"


def _format_box_tags(line: Line, height: float, padding_x: float) -> str:
    """Draw a box around invisible text. The box is too tall, and a clip gives it `height`."""
    top, bottom = round(line.center_y - height / 2), round(line.center_y + height / 2)
    return (
        _format_layout_tags(line)
        + format_fill_tags(TRANSPARENT)
        + rf"\xbord{padding_x:.2f}\ybord{height / 2:.0f}"
        + rf"\clip(0,{top},{DESIGN.canvas.width},{bottom})"
    )


def _format_line(
    line: Line,
    line_tags: str,
    *,
    active_word: CaptionWord | None = None,
    active_tags: str = "",
    inactive_tags: str = "",
) -> str:
    padding = line.preset.word_padding
    texts = []
    for word in line.words:
        text = padding + escape_text(word["text"]) + padding
        texts.append(f"{{{active_tags}}}{text}{{{inactive_tags}}}" if word is active_word else text)
    return f"{{{line_tags}{inactive_tags}}}" + line.preset.word_separator.join(texts)
