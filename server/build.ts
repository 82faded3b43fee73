import { mkdir, rename, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

const { outputFiles } = await build({
  entryPoints: [
    'src/main.ts',
    'src/admin.ts',
    'src/gateway.ts',
    'src/documentProcess.ts',
  ],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The core ships as TypeScript, so it is the one dependency that goes into the bundles.
  external: Object.keys(manifest.dependencies).filter(
    name => name !== '@kwian/core',
  ),
  write: false,
});

// Renamed into place, so that a process starting meanwhile never reads half a bundle.
await mkdir('dist', { recursive: true });
for (const { path, contents } of outputFiles) {
  await writeFile(`${path}.${process.pid}`, contents);
  await rename(`${path}.${process.pid}`, path);
}
