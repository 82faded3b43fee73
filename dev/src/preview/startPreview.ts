import type { AddressInfo } from 'node:net';
import { createServer } from 'vite';
import { apiProxy } from './apiProxy';
import { viteConfig } from './viteConfig';

const HOST = '127.0.0.1';

export interface Preview {
  readonly origin: string;
  stop(): Promise<void>;
}

/** Serves both apps with hot reloading, in front of the API at `apiUrl`. */
export async function startPreview(apiUrl: string): Promise<Preview> {
  const vite = await createServer({
    ...viteConfig,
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
