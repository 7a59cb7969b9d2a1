// Starts Expo with the address at which a phone on this network reaches the dev server.
const { spawnSync } = require('node:child_process');

const { lanNetworkSync } = require('lan-network');

const apiUrl = `http://${lanNetworkSync().address}:${process.env.PORT ?? 8000}`;

const { status } = spawnSync('expo', ['start'], {
  stdio: 'inherit',
  env: { EXPO_PUBLIC_API_URL: apiUrl, ...process.env },
});
process.exitCode = status ?? 0;
