"""Caption presets, read from the file that the app also imports. Lengths are canvas pixels."""

from pathlib import Path

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

ASSET_DIRECTORY = Path(__file__).parent / "assets"
FONT_DIRECTORY = ASSET_DIRECTORY / "fonts"


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, frozen=True, extra="forbid")


class Canvas(CamelCaseModel):
    width: int
    height: int


class Block(CamelCaseModel):
    max_width: int
    max_line_count: int
    bottom: int


class Font(CamelCaseModel):
    """Metrics in font units. Phones use `ascent` and `descent`, and libass the `win` pair."""

    full_name: str
    units_per_em: int
    ascent: int
    descent: int
    win_ascent: int
    win_descent: int


class Shadow(CamelCaseModel):
    color: str
    offset_y: float
    blur_radius: float


class Outline(CamelCaseModel):
    color: str
    width: float


class Box(CamelCaseModel):
    color: str
    active_color: str
    padding_x: float


class Preset(CamelCaseModel):
    font: str
    font_size: float
    line_height: float
    uppercase: bool
    max_word_count: int
    # Text on both sides of each word. It is highlighted with the word.
    word_padding: str
    word_separator: str
    inactive_color: str
    active_color: str
    shadow: Shadow | None
    outline: Outline | None
    box: Box | None


class CaptionDesign(CamelCaseModel):
    canvas: Canvas
    block: Block
    fonts: dict[str, Font]
    presets: dict[str, Preset]


DESIGN = CaptionDesign.model_validate_json((ASSET_DIRECTORY / "caption-presets.json").read_bytes())
