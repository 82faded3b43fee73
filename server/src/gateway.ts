import { createGateway } from './relay/createGateway';
import { readSettings } from './settings';
import { runProgram, stopSignal } from './system/lifecycle';
import { createLog } from './system/log';

await runProgram(async () => {
  const stopping = stopSignal();
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const gateway = createGateway(settings, log);
  await gateway.start();

  log.info({ signal: await stopping }, 'stopping');
  await gateway.stop();
  log.info('stopped');
});
