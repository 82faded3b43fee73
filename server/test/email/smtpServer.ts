import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { smtpMailer } from '../../src/platform/mail/smtpMailer';
import { readSettings } from '../../src/platform/settings';

const OPENSSL_ARGUMENTS =
  'req -x509 -newkey ed25519 -nodes -subj /CN=smtp -addext subjectAltName=IP:127.0.0.1 -keyout -';

/** A private key, followed by its self-signed certificate. */
const PEM = execFileSync('openssl', OPENSSL_ARGUMENTS.split(' '), {
  encoding: 'utf8',
  stdio: 'pipe',
});

/** A real SMTP server on loopback, for one test. `fault` is a reply code for each recipient, or 'hang'. */
export async function startSmtpServer(options = {}) {
  const smtp = { fault: undefined, messages: [], hungCount: 0, createMailer };
  const server = new SMTPServer({
    key: PEM,
    cert: PEM,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _session, done) =>
      password === 'secret'
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    onRcptTo({ address }, _session, done) {
      if (smtp.fault === 'hang') smtp.hungCount += 1;
      else
        done(
          smtp.fault &&
            Object.assign(new Error(`<${address}> refused`), {
              responseCode: smtp.fault,
            }),
        );
    },
    async onData(stream, { secure, envelope }, done) {
      smtp.messages.push({
        isEncrypted: secure,
        from: envelope.mailFrom.address,
        to: envelope.rcptTo[0].address,
        source: await text(stream),
      });
      done();
    },
    ...options,
  });
  // Clients abort and refuse certificates on purpose here.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => server.close(resolve)));

  function createMailer({
    password = 'secret',
    query = { 'tls.ca': PEM },
  } = {}) {
    const scheme = options.secure ? 'smtps' : 'smtp';
    const authority = `127.0.0.1:${server.server.address().port}`;
    return smtpMailer(
      readSettings({
        SMTP_URL: `${scheme}://market:${password}@${authority}?${new URLSearchParams(query)}`,
        MAIL_FROM: 'Kwian <market@example.com>',
      }),
    );
  }
  return smtp;
}
