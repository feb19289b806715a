/** Draws the app's icons into `apps/mobile/assets`: the island, sending out a warning. */
import { mkdirSync } from 'node:fs';
import { BOUNDARIES } from '@lanka/core/places/boundaries';
import { geoMercator, geoPath } from 'd3-geo';
import sharp from 'sharp';
import palette from '../apps/mobile/constants/palette.json';

const { primary, primaryDeep, onColor } = palette.light;

const island = { type: 'FeatureCollection' as const, features: BOUNDARIES };
const fitted = geoMercator().fitExtent(
  [
    [33, 19],
    [67, 79],
  ],
  island,
);

/** On a square of 100. A thick outline closes the seams between districts and softens the coast. */
function mark(scale: number, { plain = false } = {}): string {
  const waves = [29, 38].map((radius, at) => {
    const [x, y] = [radius * Math.cos(0.55), radius * Math.sin(0.55)];
    const arc = (side: number): string =>
      `M${50 + side * x} ${54 - y}A${radius} ${radius} 0 0 ${side > 0 ? 1 : 0} ${50 + side * x} ${54 + y}`;
    return `<path d="${arc(1)}${arc(-1)}" fill="none" stroke-width="3.6" opacity="${at && !plain ? 0.55 : 1}"/>`;
  });
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${onColor}"
      stroke="${onColor}" stroke-linejoin="round" stroke-linecap="round">
    <path d="${geoPath(fitted)(island)}" stroke-width="1.6"/>${waves.join('')}
  </g>`;
}

function ground(radius: number): string {
  return `<linearGradient id="teal" x2="1" y2="1">
    <stop stop-color="${primary}"/><stop offset="1" stop-color="${primaryDeep}"/>
  </linearGradient><rect width="100" height="100" rx="${radius}" fill="url(#teal)"/>`;
}

const PICTURES: Record<string, [size: number, drawing: string]> = {
  icon: [1024, ground(0) + mark(1)],
  // Android keeps only the middle two thirds of an adaptive icon or a splash picture.
  'adaptive-icon': [1024, mark(0.7)],
  'monochrome-icon': [1024, mark(0.7, { plain: true })],
  'notification-icon': [96, mark(1.2, { plain: true })],
  mark: [288, ground(24) + mark(1)],
};

mkdirSync('apps/mobile/assets', { recursive: true });
for (const [name, [size, drawing]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(`apps/mobile/assets/${name}.png`);
}
