import { createServer } from './createServer';
import { systemClock } from './platform/clock';
import { lockDataDir } from './platform/database/lock';
import { openStore } from './platform/database/openStore';
import { smtpMailer } from './platform/mail/smtpMailer';
import { readSettings } from './platform/settings';
import { runProgram, stopSignal } from './platform/system/lifecycle';
import { createLog } from './platform/system/log';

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
  mailer?.close();
  await server.stop();
  store.db.close();
  unlock();
  log.info('stopped');
});
