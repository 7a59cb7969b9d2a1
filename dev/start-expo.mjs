// Starts Expo with the address at which a phone on this network reaches the dev server.
import { spawnSync } from 'node:child_process';

import { lanNetwork } from 'lan-network';

const { address } = await lanNetwork();
const apiUrl = `http://${address}:${process.env.PORT ?? 8000}`;

const { status } = spawnSync('expo', ['start'], {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: apiUrl, ...process.env },
});
process.exitCode = status ?? 0;
