/** Starts Expo for a phone on this computer's network. Arguments are passed on to `expo start`. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';

const DEFAULT_PORT = 3000;

if (existsSync('.env')) process.loadEnvFile();

/** Home routers hand out 192.168 addresses. Others are more often a VPN's or a container's. */
function backendOnThisComputer(): string | undefined {
  const addresses = Object.values(networkInterfaces())
    .flatMap((each) => each ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const address = addresses.find((each) => each.startsWith('192.168.')) ?? addresses[0];
  return address && `http://${address}:${process.env.PORT || DEFAULT_PORT}`;
}

const backend = process.env.EXPO_PUBLIC_API_URL || backendOnThisComputer();
if (!backend) {
  console.error('This computer is on no network. Join the phone’s, or set EXPO_PUBLIC_API_URL.');
  process.exit(1);
}

console.error(`The app will use the backend at ${backend}.`);
if (!process.env.EXPO_PUBLIC_API_URL) {
  console.error('Run it in another terminal with HOST=0.0.0.0, so that the phone can reach it.');
}

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(process.execPath, [expo, 'start', ...process.argv.slice(2)], {
  cwd: 'apps/mobile',
  env: { ...process.env, EXPO_PUBLIC_API_URL: backend, EXPO_NO_TELEMETRY: '1' },
  stdio: 'inherit',
});
process.exit(status ?? 1);
