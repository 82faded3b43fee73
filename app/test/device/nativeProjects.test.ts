import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it } from '@jest/globals';
import { fonts } from '../../src/presentation/theme/typography';

const inApp = (...path: string[]) => join(__dirname, '../..', ...path);

const captures = (file: string, pattern: RegExp) =>
  [...readFileSync(inApp(file), 'utf8').matchAll(pattern)].map(
    match => match[1],
  );

it.each([
  ['android/app/build.gradle', /\$packages\/([^"%]+)/g, '../node_modules'],
  ['android/app/build.gradle', /assets\.srcDir "(.+)"/g, 'android/app'],
  ['android/settings.gradle', /includeBuild\(.(.+?).\)/g, 'android'],
  ['ios/Podfile', /:path => '(.+)'/g, 'ios'],
  [
    'ios/Kwian.xcodeproj/project.pbxproj',
    /path = "?((?:Kwian|KwianCoop|Shared|\.\.)\/[^";]+)/g,
    'ios',
  ],
])('%s names only paths that exist', (file, pattern, base) => {
  const paths = captures(file, pattern);
  expect(paths).not.toEqual([]);
  expect(paths.filter(path => !existsSync(inApp(base, path)))).toEqual([]);
});

it("links each of the theme's fonts, with their licence", () => {
  const files = Object.values(fonts).map(family => `${family}.ttf`);
  expect(
    new Set(captures('ios/Shared/Info.plist', /fonts\/(.+\.ttf)/g)),
  ).toEqual(new Set(files));
  expect(new Set(readdirSync(inApp('assets/fonts')))).toEqual(
    new Set([...files, 'OFL.txt']),
  );
});

it.each(['Kwian/en', 'Kwian/th', 'KwianCoop/en', 'KwianCoop/th'])(
  'gives %s a text for each permission',
  folder => {
    const purposes = /(NS\w+UsageDescription)/g;
    expect(
      captures(`ios/${folder}.lproj/InfoPlist.strings`, purposes).sort(),
    ).toEqual(captures('ios/Shared/Info.plist', purposes));
  },
);

it.each([
  ['https', 0],
  ['http', 1],
])(
  "ends an iOS release's check of an %s address with status %d",
  (scheme, status) => {
    const folder = mkdtempSync(join(tmpdir(), 'kwian-env-'));
    const ENVFILE = join(folder, '.env');
    writeFileSync(ENVFILE, `API_URL=${scheme}://market.example.com\n`);
    const phase = spawnSync(inApp('ios/secure-transport.sh'), {
      env: {
        ...process.env,
        CONFIGURATION: 'Release',
        SRCROOT: inApp('ios'),
        ENVFILE,
      },
    });
    rmSync(folder, { recursive: true });
    expect(phase.status).toBe(status);
  },
);
