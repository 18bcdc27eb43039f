import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import { concurrently } from 'concurrently';

const apiPort = 4000;
const metroPort = 8081;

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

console.log(`
  Phone            open exp://${findLanAddress() ?? 'localhost'}:${metroPort} in Expo Go, on this computer's Wi-Fi
  Browser preview  http://localhost:${metroPort}
  Back office      http://localhost:${apiPort}/backoffice/

  Ctrl-C stops the app and the server.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm --prefix server run --silent dev', env: { PORT: apiPort } },
    // Offline mode skips Expo's account and version checks, so the app starts without a network.
    { name: 'app', command: `expo start dev --port ${metroPort}`, env: { EXPO_OFFLINE: '1' } },
  ],
  { prefix: 'name', prefixColors: ['cyan', 'magenta'], killOthersOn: ['failure', 'success'] },
);
result.catch(() => {
  process.exitCode = 1;
});
