import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { runCommand } from '@cavalcade/backend/command';
import { spawnExpo } from './expo.js';
import { REGION_NAME } from './region/generateRegion.js';
import { LOGINS } from './seed/logins.js';
import { startDevServer } from './server.js';

const METRO_PORT = process.env.METRO_PORT || '8081';

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

async function printSummary({ config, roadData }) {
  const logins = Object.values(LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(26)} ${description}`,
  );
  console.log(`
API              ${config.publicUrl}
App in a browser http://localhost:${METRO_PORT}
App on a phone   open a development build on this network and scan Expo's code

Test logins (choose "Continue with email"; the code is printed here):
${logins.join('\n')}
`);
  const regions = await roadData.listRegions();
  if (regions.every((region) => region.name === REGION_NAME)) {
    console.log(`The roads are fictional, so they do not match the phone's map. For real roads:
  OSM_FILE=path/to/region.osm.pbf npm run dev
`);
  }
}

await runCommand(async () => {
  const server = await startDevServer({ lanAddress: getLanAddress(), metroPort: METRO_PORT });
  await printSummary(server.context);

  const expo = spawnExpo(['start', '--dev-client', '--port', METRO_PORT], {
    cwd: import.meta.dirname,
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_PORT: String(server.context.config.port) },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  await server.close();
  process.exitCode = exitCode ?? 0;
});
