import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';

const { PORT = '4000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;

/** Docker and VPN interfaces also have private addresses, so the ranges of home networks come first. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith('192.168.')) ?? addresses[0] ?? 'localhost';
}

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const lanAddress = process.env.LAN_ADDRESS ?? findLanAddress();
const apiUrl = `http://${lanAddress}:${PORT}`;
const expoEnvironment = { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone (Metro)    http://${lanAddress}:${METRO_PORT}
  API              ${apiUrl}
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'npm run --silent dev --prefix server',
      env: { HOST: process.env.HOST ?? '0.0.0.0', PORT, PUBLIC_URL: apiUrl },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    },
    {
      name: 'preview',
      command: `expo start --web --port ${PREVIEW_PORT} dev/preview`,
      env: { ...expoEnvironment, BROWSER: 'none' },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'cyan', 'green'] },
);
result.catch(() => process.exit(1));
