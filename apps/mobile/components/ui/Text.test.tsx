import { render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PALETTE } from '@/constants/theme';
import { SEVERITY_LOOKS } from '../alerts/alertLook';
import { Text } from './Text';
import { metrics, VARIANTS } from './typography';

jest.mock('expo-font', () => ({ loadAsync: async () => {} }));

/** Ascent plus descent, in ems, from the font's `hhea` and `head` tables. */
function fontHeight(path) {
  const font = readFileSync(join(__dirname, '../../../../node_modules', path));
  const table = (tag) => font.readUInt32BE(font.indexOf(tag) + 8);
  const hhea = table('hhea');
  return (
    (font.readInt16BE(hhea + 4) - font.readInt16BE(hhea + 6)) /
    font.readUInt16BE(table('head') + 18)
  );
}

test.each([
  ['si', 'noto-sans-sinhala/700Bold/NotoSansSinhala_700Bold.ttf'],
  ['ta', 'noto-sans-tamil/700Bold/NotoSansTamil_700Bold.ttf'],
])('every line height covers the %s font', (script, file) => {
  const height = fontHeight(`@expo-google-fonts/${file}`);
  expect(height).toBeGreaterThan(1);
  for (const variant of Object.keys(VARIANTS)) {
    const { fontSize, lineHeight } = metrics(variant, script);
    expect(lineHeight).toBeGreaterThanOrEqual(fontSize * height);
  }
});

test('Sinhala keeps its joiners and takes the bundled font', async () => {
  render(<Text bold>{'ශ්\u200dරී ලංකා'}</Text>);
  expect(await screen.findByText('ශ්\u200dරී ලංකා')).toBeOnTheScreen();
  expect(screen.getByText(/ලංකා/)).toHaveStyle({ fontFamily: 'si-bold' });
});

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

test.each(['light', 'dark'])('text has a contrast of 4.5 on its %s grounds', (scheme) => {
  const pairs = [
    ...['ground', 'surface', 'fill', 'primarySoft'].flatMap((ground) =>
      ['ink', 'muted', 'link', 'errorInk'].map((ink) => [ink, ground]),
    ),
    ...Object.values(SEVERITY_LOOKS).flatMap(({ solid, onSolid, soft, ink }) => [
      [onSolid, solid],
      [ink, soft],
      ['muted', soft],
      [ink, 'surface'],
    ]),
    ['onColor', 'primary'],
    ['onColor', 'drill'],
    ['infoInk', 'infoSoft'],
    ['errorInk', 'errorSoft'],
  ];
  const weak = pairs.filter((pair) => {
    const [a, b] = pair.map((name) => luminance(PALETTE[scheme][name]) + 0.05);
    return Math.max(a / b, b / a) < 4.5;
  });
  expect(weak).toEqual([]);
});
