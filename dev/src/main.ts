import { once } from 'node:events';
import { DEV_DATA_DIR, startDevServer } from './devServer';
import { startPreview } from './preview/startPreview';
import { welcomeText } from './welcome';

const server = await startDevServer(DEV_DATA_DIR, process.env.PORT ?? '3000');
const preview = await startPreview(server.url);
console.log(welcomeText(preview.origin, server.url));

await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
await preview.stop();
await server.stop();
