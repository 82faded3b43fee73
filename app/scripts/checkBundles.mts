// Everything about a release that can be checked without Xcode or the Android SDK.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_DIR, APPS, PLATFORMS } from './apps.mts';
import { autolinkingFaults, nativeModules } from './autolinking.mts';
import { compileToBytecode } from './hermesc.mts';
import { makeReleaseBundle, type Bundle } from './releaseBundle.mts';

const OUT_DIR = join(APP_DIR, 'build/bundles');
const MAX_MINIFIED_BYTES = 6_000_000;
const COOP_SCREENS = 'app/src/presentation/screens/coop/';
const NEVER_SHIPPED =
  /^(dev|e2e|server|app\/test|node_modules\/(react-dom|react-native-web))\//;
const PACKAGE_NAME = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;

function faultsOf({ app, name, sources, minifiedBytes }: Bundle): string[] {
  const coopScreens = sources.filter(path => path.startsWith(COOP_SCREENS));
  const strays = sources.filter(path => NEVER_SHIPPED.test(path));
  if (app.flavour === 'buyer') strays.push(...coopScreens);

  const faults = strays.map(path => `${name} holds ${path}`);
  // This also shows that the paths above are ones that the source maps use.
  if (app.flavour === 'coop' && coopScreens.length === 0) {
    faults.push(`${name} holds nothing from ${COOP_SCREENS}`);
  }
  if (minifiedBytes > MAX_MINIFIED_BYTES) {
    faults.push(`${name} is over ${megabytes(MAX_MINIFIED_BYTES)} minified`);
  }
  return faults;
}

await mkdir(OUT_DIR, { recursive: true });
const bundles: Bundle[] = [];
for (const app of APPS) {
  for (const platform of PLATFORMS) {
    const bundle = await makeReleaseBundle(app, platform, OUT_DIR);
    compileToBytecode(bundle.script);
    console.log(
      `${bundle.name.padEnd(14)} compiles, ${megabytes(bundle.minifiedBytes)} minified`,
    );
    bundles.push(bundle);
  }
}

const modules = nativeModules(
  bundles
    .flatMap(bundle => bundle.sources)
    .flatMap(path => PACKAGE_NAME.exec(path)?.[1] ?? []),
);
const faults = [...bundles.flatMap(faultsOf), ...autolinkingFaults(modules)];
if (faults.length > 0) {
  console.error(faults.join('\n'));
  process.exitCode = 1;
} else {
  console.log(
    `All ${modules.length} native modules autolink on both platforms.`,
  );
}
