import { readFile, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { APP_DIR, type App, type Platform } from './apps.mts';
import { reactNative, run } from './reactNativeCli.mts';

const REPOSITORY = join(APP_DIR, '..');

// The compiler that android/app/build.gradle names.
const HERMESC =
  process.env.HERMESC ??
  join(
    REPOSITORY,
    'node_modules/hermes-compiler/hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
  );

export interface Bundle {
  app: App;
  name: string;
  minifiedBytes: number;
  bytecodeBytes: number;
  /** Every file that went in, as a path from the root of the repository. */
  sources: string[];
}

export async function makeReleaseBundle(
  app: App,
  platform: Platform,
  outDir: string,
): Promise<Bundle> {
  const name = `${app.flavour}.${platform}`;
  const script = join(outDir, `${name}.js`);
  const sourceMap = `${script}.map`;
  const bytecode = join(outDir, `${name}.hbc`);

  await reactNative(
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${app.entry}`,
    '--dev=false',
    '--minify=true',
    // The two platforms run side by side, and each further worker warms up Babel afresh.
    '--max-workers=1',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
  );
  await run(HERMESC, ['-w', '-O', '-emit-binary', '-out', bytecode, script]);

  const { sources } = JSON.parse(await readFile(sourceMap, 'utf8')) as {
    sources: string[];
  };
  return {
    app,
    name,
    minifiedBytes: (await stat(script)).size,
    bytecodeBytes: (await stat(bytecode)).size,
    sources: sources.map(source => relative(REPOSITORY, source)),
  };
}
