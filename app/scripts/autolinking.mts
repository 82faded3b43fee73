import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import manifest from '../package.json';
import { APP_DIR, PLATFORMS, type Platform } from './apps.mts';

type PerPlatform = Partial<Record<Platform, object | null>>;

interface CliConfig {
  project: PerPlatform;
  dependencies: Record<string, { platforms: PerPlatform }>;
}

const hasNativeCode = (name: string): boolean =>
  ['node_modules', '../node_modules']
    .map(packages => join(APP_DIR, packages, name))
    .filter(folder => existsSync(folder))
    .flatMap(folder => readdirSync(folder))
    .some(file => file.endsWith('.podspec'));

/** Those that the app declares, and any that a bundle pulled in undeclared. */
export const nativeModules = (bundled: string[]): string[] =>
  [...new Set([...Object.keys(manifest.dependencies), ...bundled])].filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );

export function autolinkingFaults(modules: string[]): string[] {
  const config = JSON.parse(
    execFileSync('react-native', ['config'], {
      cwd: APP_DIR,
      encoding: 'utf8',
    }),
  ) as CliConfig;
  return PLATFORMS.flatMap(platform =>
    config.project[platform]
      ? modules
          .filter(name => !config.dependencies[name]?.platforms[platform])
          .map(name => `Autolinking misses ${name} on ${platform}`)
      : [`Autolinking finds no ${platform} project`],
  );
}
