import { runCommand } from './cli/commands';
import { readSettings } from './platform/settings';
import { runProgram } from './platform/system/lifecycle';

await runProgram(async () => {
  const settings = readSettings(process.env);
  console.log(await runCommand(settings, process.argv.slice(2)));
});
