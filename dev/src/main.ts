import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { DEV_DATABASE_URL } from './databases';
import { runBots } from './demo/run-bots';
import { getDevAddresses } from './dev-addresses';
import { startExpoServer } from './expo-servers';
import { createLocalSettings } from './local-settings';
import { assertPortFree, isSetupError, prepareDatabase } from './preflight';
import { startDevServer } from './start-dev-server';

const { values } = parseArgs({
  options: {
    lan: { type: 'boolean', default: false },
    'server-only': { type: 'boolean', default: false },
  },
});

try {
  const { port } = createLocalSettings({ PORT: process.env.PORT, DATABASE_URL: DEV_DATABASE_URL });
  const addresses = getDevAddresses(port, values.lan);
  const apps = values['server-only']
    ? []
    : [
        { projectDirectory: 'dev/customer', url: addresses.customerUrl },
        { projectDirectory: 'partner', url: addresses.partnerUrl },
      ];

  for (const url of [addresses.serverUrl, ...apps.map((app) => app.url)]) {
    await assertPortFree(addresses.listenHost, Number(new URL(url).port));
  }
  await prepareDatabase(DEV_DATABASE_URL);

  const server = await startDevServer(addresses);
  closeWithGrace({ logger: false }, () => server.stop());

  if (apps.length > 0) console.log('Building the apps. The first build takes about a minute.');
  const { stopSignal } = server.context;
  await Promise.all(
    apps.map((app) =>
      startExpoServer({ ...app, apiUrl: addresses.serverUrl, isLan: values.lan, stopSignal }),
    ),
  );

  console.log(`\nChef Hire is running. Open ${addresses.serverUrl}`);
  await runBots(server);
} catch (error) {
  console.error(isSetupError(error) ? error.message : error);
  process.exit(1);
}
