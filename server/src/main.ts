import { systemClock } from './clock';
import { createServer } from './createServer';
import { smtpMailer } from './mail/smtpMailer';
import { readSettings } from './settings';
import { lockDataDir } from './store/lock';
import { openStore } from './store/openStore';
import { runProgram, stopSignal } from './system/lifecycle';
import { createLog } from './system/log';

await runProgram(async () => {
  const stopping = stopSignal();
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const unlock = lockDataDir(settings.DATA_DIR);
  const store = openStore(settings.DATA_DIR);
  const mailer = smtpMailer(settings);
  const server = createServer({
    store,
    clock: systemClock,
    mailer,
    settings,
    log,
  });
  await server.start();

  log.info({ signal: await stopping }, 'stopping');
  await server.stop();
  store.db.close();
  unlock();
  log.info('stopped');
});
