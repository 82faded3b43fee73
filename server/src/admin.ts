import { runCommand } from './cli/commands';
import { readSettings } from './settings';
import { runProgram } from './system/lifecycle';

await runProgram(async () => {
  const settings = readSettings(process.env);
  console.log(await runCommand(settings, process.argv.slice(2)));
});
