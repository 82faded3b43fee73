import { authRoutes } from '@kwian/core/contract/members/auth';
import { MINUTE_MS } from '@kwian/core/limits';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MailRejectedError } from '../../src/platform/mail/mailer';
import { requiresTls, smtpMailer } from '../../src/platform/mail/smtpMailer';
import { readSettings } from '../../src/platform/settings';
import { createLog } from '../../src/platform/system/log';
import { startMarket } from '../support/testMarket';
import { confirmEmail } from './confirmEmail';
import { startSmtpServer } from './smtpServer';

const MAIL = {
  to: 'buyer@example.com',
  subject: 'Code',
  text: 'It is 12345678',
};

describe('the mailer', () => {
  it('does not exist without SMTP_URL', () => {
    expect(smtpMailer(readSettings({}))).toBeUndefined();
  });

  it.each([
    ['TLS', true],
    ['STARTTLS', false],
  ])('delivers over %s', async (_, secure) => {
    const smtp = await startSmtpServer({ secure });
    await smtp.createMailer().send(MAIL);
    expect(smtp.messages).toEqual([
      {
        isEncrypted: true,
        from: 'market@example.com',
        to: MAIL.to,
        source: expect.stringContaining(MAIL.text),
      },
    ]);
  });

  it('refuses a certificate that it does not trust', async () => {
    const smtp = await startSmtpServer();
    await expect(smtp.createMailer({ query: {} }).send(MAIL)).rejects.toThrow(
      'self-signed',
    );
  });

  it.each([
    ['smtp://[::1]:25', false],
    ['smtp://127.0.0.1', false],
    ['smtp://[2001:db8::1]', true],
    ['smtp://mail.example.com', true],
  ])('decides whether %s requires TLS: %s', (url, expected) => {
    expect(requiresTls(new URL(url))).toBe(expected);
  });

  it.each([
    [451, Error],
    [550, MailRejectedError],
  ])('reports a %i without the address', async (fault, errorClass) => {
    const smtp = Object.assign(await startSmtpServer(), { fault });
    await expect(smtp.createMailer().send(MAIL)).rejects.toSatisfy(
      error =>
        error.constructor === errorClass &&
        error.message.endsWith(`${fault} <recipient> refused`),
    );
  });

  it("treats the market's own wrong password as worth a retry", async () => {
    const mailer = (await startSmtpServer()).createMailer({
      password: 'wrong',
    });
    await expect(mailer.send(MAIL)).rejects.not.toBeInstanceOf(
      MailRejectedError,
    );
  });
});

describe('a market on a real SMTP server', () => {
  /** The buyer's "You are verified" is due to be mailed. */
  async function startMailingMarket(mailerOptions?) {
    const market = await startMarket({ log: createLog('silent') });
    onTestFinished(() => market.stop());
    const buyer = await confirmEmail(market, await market.pendingBuyer());
    const smtp = await startSmtpServer();
    const mailer = smtp.createMailer(mailerOptions);
    Object.assign(market.mailbox, mailer);
    await market.approve(buyer);
    return { market, buyer, smtp, mailer };
  }

  it('delivers a notice once, after a temporary refusal and a restart', async () => {
    const { market, buyer, smtp } = await startMailingMarket();
    smtp.fault = 451;
    await market.runJobs();
    expect(smtp.messages).toEqual([]);

    smtp.fault = undefined;
    await market.restart();
    await market.advance(MINUTE_MS);
    await market.advance(10 * MINUTE_MS);
    expect(smtp.messages).toMatchObject([
      { to: buyer.email, isEncrypted: true },
    ]);
  });

  it('takes a bid and shuts down while the mail server hangs', async () => {
    const { market, buyer, smtp, mailer } = await startMailingMarket();
    const auction = await market.offer((await market.cooperative()).seller);
    smtp.fault = 'hang';
    const jobs = market.runJobs();
    await vi.waitUntil(() => smtp.hungCount > 0, { timeout: 10_000 });

    expect(await market.bid(buyer, auction, 10, 15_000)).toMatchObject({
      filledT: 10,
    });
    mailer.close();
    await jobs;
    expect(market.store.all('SELECT attempt_count FROM mail_outbox')).toEqual([
      { attempt_count: 1 },
    ]);
  });

  it.each([
    ['secret', true],
    ['wrong', false],
  ])(
    'with the SMTP password "%s", offers a reset by mail: %s',
    async (password, mailAvailable) => {
      const { market } = await startMailingMarket({ password });
      expect(await market.visitor().call(authRoutes.resetOptions)).toEqual({
        mailAvailable,
      });
    },
  );
});
