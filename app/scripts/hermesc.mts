import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { REPOSITORY } from './apps.mts';

// The compiler that android/app/build.gradle names.
const HERMESC = join(
  REPOSITORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** What runs that compiler on a Linux machine that is not x86-64, such as qemu-x86_64. */
const EMULATOR = process.env.HERMESC_EMULATOR;

/** Throws if Hermes refuses the script. The optimiser, which takes most of the time, is left out. */
export function compileToBytecode(script: string): void {
  const bytecode = script.replace(/\.js$/, '.hbc');
  const args = ['-w', '-O0', '-emit-binary', '-out', bytecode, script];
  if (EMULATOR) execFileSync(EMULATOR, [HERMESC, ...args]);
  else execFileSync(HERMESC, args);
}
