import { rm } from 'node:fs/promises';
import { viteConfig } from '@kwian/dev/preview/viteConfig';
import { build, mergeConfig } from 'vite';
import { PREVIEW_DIR } from './runDir';

/** Builds both apps once for the whole run, and returns the teardown. */
export default async function buildPreview(): Promise<() => Promise<void>> {
  await build(
    mergeConfig(viteConfig, {
      build: { outDir: PREVIEW_DIR, emptyOutDir: true },
    }),
  );
  return () => rm(PREVIEW_DIR, { recursive: true });
}
