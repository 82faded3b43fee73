import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function chromiumOnPath(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = COMMANDS.flatMap(command =>
    folders.map(folder => join(folder, command)),
  ).find(path => existsSync(path));
  if (found) return found;
  throw new Error(
    'The browser tests need Chromium or Chrome: put it on PATH, or set CHROMIUM_PATH to its executable.',
  );
}

export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath(),
  // Playwright already turns off Chromium's background traffic.
  args: ['--disable-gpu', '--disable-quic'],
};
