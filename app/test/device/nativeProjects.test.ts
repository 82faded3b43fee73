import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it } from '@jest/globals';
import { fonts } from '../../src/presentation/theme/typography';
import { findAll, getAppPath, readAppFile } from './projectFiles';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const findInFile = (file: string, pattern: RegExp) =>
  findAll(readAppFile(file), pattern);

it.each([
  ['android/app/build.gradle', /\$packages\/([^"%]+)/g, '../node_modules'],
  ['android/app/build.gradle', /assets\.srcDir "(.+)"/g, 'android/app'],
  ['android/settings.gradle', /includeBuild\(.(.+?).\)/g, 'android'],
  ['ios/Podfile', /:path => '(.+)'/g, 'ios'],
])('%s names only paths that exist', (file, pattern, base) => {
  const paths = findInFile(file, pattern);
  expect(paths).not.toEqual([]);
  expect(paths.filter(path => !existsSync(getAppPath(base, path)))).toEqual([]);
});

it("runs Gradle in an English locale, whatever the machine's", () => {
  expect(
    findInFile('android/gradle.properties', /^org\.gradle\.jvmargs=(.+)/gm),
  ).toEqual([expect.stringContaining('-Duser.language=en -Duser.country=US')]);
});

it('declares the foreground service as dataSync, with its permissions', () => {
  expect(findInFile(MAIN_MANIFEST, /foregroundServiceType="(\w+)"/g)).toEqual([
    'dataSync',
  ]);
  expect(
    findInFile(MAIN_MANIFEST, /permission\.(FOREGROUND\w+)" \/>/g),
  ).toEqual(['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_DATA_SYNC']);
});

it("links each of the theme's fonts, with their licence", () => {
  const files = Object.values(fonts).map(family => `${family}.ttf`);
  expect(
    new Set(findInFile('ios/Shared/Info.plist', /fonts\/(.+\.ttf)/g)),
  ).toEqual(new Set(files));
  expect(new Set(readdirSync(getAppPath('assets/fonts')))).toEqual(
    new Set([...files, 'OFL.txt']),
  );
});

it.each(['Kwian/en', 'Kwian/th', 'KwianCoop/en', 'KwianCoop/th'])(
  'gives %s a text for each permission',
  folder => {
    const purposes = /(NS\w+UsageDescription)/g;
    expect(
      findInFile(`ios/${folder}.lproj/InfoPlist.strings`, purposes).sort(),
    ).toEqual(findInFile('ios/Shared/Info.plist', purposes));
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
    const phase = spawnSync(getAppPath('ios/secure-transport.sh'), {
      env: {
        ...process.env,
        CONFIGURATION: 'Release',
        SRCROOT: getAppPath('ios'),
        ENVFILE,
      },
    });
    rmSync(folder, { recursive: true });
    expect(phase.status).toBe(status);
  },
);
