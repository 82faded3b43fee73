import { readSettings } from './platform/settings';
import { runProgram, stopSignal } from './platform/system/lifecycle';
import { createLog } from './platform/system/log';
import { createGateway } from './sockets/relay/createGateway';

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
