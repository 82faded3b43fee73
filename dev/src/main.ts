import { fileURLToPath } from 'node:url';
import { SetupError } from '@kwian/server/platform/settings';
import { openDemoMarket } from './market/demoMarket';
import { startPreview } from './preview/startPreview';
import { welcomeText } from './welcome';

const DATA_DIR = fileURLToPath(new URL('../.data', import.meta.url));

async function main(): Promise<void> {
  console.log('Opening the demo market...');
  const market = await openDemoMarket(DATA_DIR, process.env.PORT ?? '3000');
  const preview = await startPreview(market.url);
  console.log(welcomeText(preview.origin, market.url));

  const stopping = new AbortController();
  process.on('SIGINT', () => stopping.abort());
  await market.trade(stopping.signal);
  await preview.stop();
  await market.stop();
}

try {
  await main();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
