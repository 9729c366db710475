"""Draws caption pages with libass and inspects the pixels."""

import subprocess

import pytest

from daytake.takes.rendering.presets import DESIGN, FONT_DIRECTORY
from daytake.takes.rendering.subtitles import create_subtitles
from daytake.takes.tests.media_files import find_color, get_bounds, parse_frame

BACKGROUND = (128, 128, 128)
WHITE = (255, 255, 255)


@pytest.fixture
def draw_page(tmp_path):
    """Return a function that draws `lines` of words, each highlighted for one second."""

    def draw(lines, *, style="bold", second=0):
        start_times = iter(range(0, 60_000, 1000))
        page_lines = [
            [
                {"text": text, "start_ms": start_ms, "end_ms": start_ms + 1000}
                for text, start_ms in zip(line, start_times, strict=False)
            ]
            for line in lines
        ]
        path = tmp_path / "captions.ass"
        create_subtitles([{"font_scale": 1, "lines": page_lines}], style=style).save(str(path))
        graph = (
            f"color=0x808080:size=1080x1920,format=rgb24,setpts=PTS+{second}/TB,"
            f"ass={path}:fontsdir={FONT_DIRECTORY}:shaping=complex"
        )
        output = ["-frames:v", "1", "-vsync", "passthrough", "-f", "rawvideo", "-"]
        result = subprocess.run(
            ["ffmpeg", "-f", "lavfi", "-i", graph, *output], capture_output=True, check=True
        )
        draw.log = result.stderr.decode()
        return parse_frame(result.stdout)

    return draw


def get_caption_bounds(frame):
    return get_bounds(~find_color(frame, BACKGROUND))


def get_caption_width(frame):
    left, _, right, _ = get_caption_bounds(frame)
    return right - left


@pytest.mark.parametrize("style", DESIGN.presets)
def test_page_does_not_move_with_highlight(draw_page, style):
    lines = [["WAIT", "AVA"], ["TODAY"]]

    first, second = (draw_page(lines, style=style, second=second) for second in (0, 1))

    assert (first != second).any()
    assert get_caption_bounds(first) == get_caption_bounds(second)


@pytest.mark.parametrize("style", DESIGN.presets)
def test_text_uses_bundled_font(draw_page, style):
    draw_page([["Text"]], style=style)

    font = DESIGN.presets[style].font
    assert f"-> {font}, 0, {font}" in draw_page.log


def test_block_is_centred_above_its_bottom_edge(draw_page):
    left, top, right, bottom = get_caption_bounds(draw_page([["one"], ["two"]], style="boxed"))

    assert left + right == pytest.approx(DESIGN.canvas.width, abs=2)
    assert (top, bottom) == (1400 - 2 * DESIGN.presets["boxed"].line_height, 1400)


def test_only_active_word_is_highlighted(draw_page):
    frame = draw_page([["ONE", "TWO"]], second=1)

    _, _, white_right, _ = get_bounds(find_color(frame, WHITE))
    yellow_left, *_ = get_bounds(find_color(frame, (255, 214, 10)))

    assert white_right < yellow_left


def test_nothing_is_drawn_after_last_word(draw_page):
    assert find_color(draw_page([["ONE"]], second=1), BACKGROUND).all()


def test_other_scripts_and_emoji_have_glyphs(draw_page):
    frame = draw_page([["café", "你好"], ["नमस्ते", "🔥"]])

    assert get_caption_width(frame) > 300
    assert "failed to find any fallback" not in draw_page.log
    assert "Error opening font" not in draw_page.log


@pytest.mark.parametrize(
    ("text", "similar_text"), [(r"{\b1}", "(/b1)"), (r"a\Nb", "a/Nb"), ("a\nb\\", "a b/")]
)
def test_subtitle_syntax_is_drawn_as_text(draw_page, text, similar_text):
    expected_bounds = get_caption_bounds(draw_page([[similar_text]]))

    assert get_caption_bounds(draw_page([[text]])) == pytest.approx(expected_bounds, abs=12)
