import { PALETTES } from './palettes';
import { NIGHT_RED_SCENE_PALETTE, SCENE_PALETTES } from './scenePalettes';

const TEXT_TOKENS = ['text', 'textSecondary', 'primary', 'flood', 'ebb', 'slack', 'error'];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((hexChannel) => parseInt(hexChannel, 16) / 255);
}

function blendColors(topColor, opacity, bottomColor) {
  const bottomChannels = parseChannels(bottomColor);
  return parseChannels(topColor).map(
    (channel, index) => channel * opacity + bottomChannels[index] * (1 - opacity),
  );
}

/** WCAG 2 contrast ratio. */
function getContrast(...channelLists) {
  const luminances = channelLists.map((channels) => {
    const [red, green, blue] = channels.map((channel) =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  });
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each(Object.keys(PALETTES))('gives every text color of %s a contrast of 4.5', (themeName) => {
  const palette = PALETTES[themeName];
  const contrasts = TEXT_TOKENS.flatMap((token) =>
    [palette.background, palette.surface, palette.surfaceRaised].map((background) =>
      getContrast(parseChannels(palette[token]), parseChannels(background)),
    ),
  );
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});

// The fills are BlurCard's.
it.each([
  ['dark', 'background', 0.5],
  ['light', 'surface', 0.8],
])(
  'keeps text of %s at 4.5 on an unblurred card over the scene',
  (themeName, fillToken, opacity) => {
    const palette = PALETTES[themeName];
    const contrasts = Object.values(SCENE_PALETTES)
      .flatMap(({ sky, water, farHills, headland }) => [...sky, ...water, farHills, headland])
      .map((sceneColor) =>
        getContrast(
          parseChannels(palette.text),
          blendColors(palette[fillToken], opacity, sceneColor),
        ),
      );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);

it('has no green or blue component in Night red', () => {
  const colors = [PALETTES.nightRed, NIGHT_RED_SCENE_PALETTE].flatMap(Object.values).flat();
  expect(colors.filter((color) => !color.endsWith('0000'))).toEqual([]);
});
