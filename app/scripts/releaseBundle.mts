import { writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { transform } from 'esbuild';
import Metro from 'metro';
import { APP_DIR, REPOSITORY, type App, type Platform } from './apps.mts';

export interface Bundle {
  app: App;
  name: string;
  script: string;
  minifiedBytes: number;
  /** Every file that went in, as a path from the root of the repository. */
  sources: string[];
}

// Babel reads it, and `react-native bundle` sets it likewise.
process.env.NODE_ENV = 'production';

const config = {
  ...(await Metro.loadConfig({ cwd: APP_DIR })),
  transformerPath: join(APP_DIR, 'scripts/sharedTransforms.cjs'),
  // Keeps the transformer, and what it remembers, in this process.
  maxWorkers: 1,
  reporter: { update: (): void => undefined },
};

export async function makeReleaseBundle(
  app: App,
  platform: Platform,
  outDir: string,
): Promise<Bundle> {
  const name = `${app.flavour}.${platform}`;
  const script = join(outDir, `${name}.js`);
  const { code, map } = await Metro.runBuild(config, {
    entry: app.entry,
    platform,
    dev: false,
    // As in both native builds, which leave the shrinking to hermesc.
    minify: false,
  });
  await writeFile(script, code);

  const minified = await transform(code, { minify: true });
  const { sources } = JSON.parse(map) as { sources: string[] };
  return {
    app,
    name,
    script,
    minifiedBytes: Buffer.byteLength(minified.code),
    sources: sources.map(source => relative(REPOSITORY, source)),
  };
}
