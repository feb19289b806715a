import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Env } from '@lanka/server/config';
import { textPdf } from '@lanka/server/demo/pdf';
import { gaugeLayer, reportList } from '@lanka/server/demo/publishers';
import type { StandIn } from '@lanka/server/demo/standIn';
import { PACKAGE_ROOT } from '@lanka/server/paths';

interface Station {
  station: string;
  basin: string;
  unit: string;
  thresholds: Record<string, number> | null;
  thresholds2025?: Record<string, number>;
}

export const CAPTURES = join(PACKAGE_ROOT, '../shared/sources');
export const DITWAH = {
  from: Date.parse('2025-11-27T00:00:00+05:30'),
  until: Date.parse('2025-12-01T00:00:00+05:30'),
};

const METRES_PER_FOOT = 0.3048;
const water = (name: string): Buffer => readFileSync(join(CAPTURES, 'floods-landslides', name));
const weather = (name: string): Buffer => readFileSync(join(CAPTURES, 'weather-warnings', name));

function gaugeRows(): { CreationDate: number }[] {
  const stations: Station[] = JSON.parse(String(water('stations.json'))).stations;
  const lines = String(water('gauges/ditwah-readings.tsv')).trim().split('\n').slice(1);
  const rows = lines.map((line) => {
    const [gauge, seconds, metres] = line.split('\t');
    const station = stations.find((each) => each.station === gauge);
    const {
      alert = null,
      minor = null,
      major = null,
    } = station?.thresholds2025 ?? station?.thresholds ?? {};
    const level = Number(
      (Number(metres) / (station?.unit === 'ft' ? METRES_PER_FOOT : 1)).toFixed(2),
    );
    return {
      gauge,
      basin: station?.basin ?? null,
      water_level: level,
      CreationDate: Number(seconds) * 1000,
      alertpull: alert,
      minorpull: minor,
      majorpull: major,
    };
  });
  return rows.sort((a, b) => a.CreationDate - b.CreationDate);
}

/** Serves Cyclone Ditwah's real notices and readings as the clock reaches them. Returns the settings. */
export async function serveDitwah(standIn: StandIn, now: () => number): Promise<Env> {
  const lists = {
    landslide: reportList(standIn, 'landslide', now),
    flood: reportList(standIn, 'flood', now),
    bulletins: reportList(standIn, 'weather', now),
  };
  const bulletins = Object.entries<{ expected?: { issuedAt?: string } }>(
    JSON.parse(String(weather('expected.json'))),
  );
  const notices: { file: string; issuedAt?: string }[] = [
    ...JSON.parse(String(water('expected.json'))).notices,
    ...bulletins.map(([file, { expected }]) => ({ file, issuedAt: expected?.issuedAt })),
  ];
  for (const { file, issuedAt } of notices.filter((each) =>
    /2025-11-(2[5-9]|30)/.test(each.file),
  )) {
    const bytes = (file.startsWith('bulletins') ? weather : water)(file);
    const postedAt = Date.parse(issuedAt ?? `${/\d{4}-\d\d-\d\d/.exec(file)}T12:00:00+05:30`);
    lists[file.split('/')[0] as keyof typeof lists].post(
      postedAt,
      file.endsWith('.pdf') ? bytes : await textPdf(String(bytes)),
    );
  }
  const rows = gaugeRows();
  return {
    SOURCES: 'dmc-landslide,dmc-river,dmc-weather,irrigation-gauges',
    DMC_LANDSLIDE_URL: lists.landslide.address,
    DMC_RIVER_URL: lists.flood.address,
    DMC_WEATHER_URL: lists.bulletins.address,
    GAUGES_URL: gaugeLayer(standIn, () => rows.filter((row) => row.CreationDate <= now())),
  };
}
