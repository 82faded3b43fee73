import type { AddressInfo } from 'node:net';
import { createLogger, createServer, type Logger } from 'vite';
import { apiProxy } from './apiProxy';
import { viteConfig } from './viteConfig';

const HOST = '127.0.0.1';
const HANG_UP = /ws proxy.*(ECONNRESET|EPIPE|ended by the other party)/s;

interface Preview {
  readonly origin: string;
  stop(): Promise<void>;
}

/** Closing or reloading a tab resets its socket, which the proxy would print as an error. */
function loggerWithoutHangUps(): Logger {
  const logger = createLogger('warn', { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!HANG_UP.test(message)) logger.error(message, options);
    },
  };
}

/** Serves both apps with hot reloading, in front of the API at `apiUrl`. */
export async function startPreview(apiUrl: string): Promise<Preview> {
  const vite = await createServer({
    ...viteConfig,
    customLogger: loggerWithoutHangUps(),
    server: {
      host: HOST,
      proxy: apiProxy(apiUrl),
      warmup: { clientFiles: ['./src/browser/buyer.ts'] },
      watch: { ignored: ['**/.data/**'] },
      fs: {
        deny: ['.env*', '**/.git/**', '**/.data/**', '*.{db,db-wal,key,pem}'],
      },
    },
  });
  await vite.listen();
  const { port } = vite.httpServer?.address() as AddressInfo;
  return { origin: `http://${HOST}:${port}`, stop: () => vite.close() };
}
