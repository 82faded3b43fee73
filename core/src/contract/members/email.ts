import { z } from 'zod';
import { LANGUAGES } from '../../language';
import { email } from '../common/fields';
import { defineRoutes, ROLES } from '../common/route';
import { oneTimeCode, password } from './auth';

export const CONFIRMATION_CODE_MINUTES = 30;

export const emailChangeSchema = z.object({ email, currentPassword: password });
export type EmailChange = z.output<typeof emailChangeSchema>;

export const emailConfirmationSchema = z.object({ code: oneTimeCode });

const mailPreferencesSchema = z.object({
  mailsNotices: z.boolean().optional(),
  /** A buyer's profile overrides it. */
  language: z.enum(LANGUAGES).optional(),
});
export type MailPreferences = z.output<typeof mailPreferencesSchema>;

const emailSettingsSchema = z.object({
  email: z.string(),
  isConfirmed: z.boolean(),
  /** The address whose code is awaited: the current one, or its replacement. */
  codeSentTo: z.string().nullable(),
  mailsNotices: z.boolean(),
  /** False if the market has no SMTP server, so that no address can be confirmed. */
  marketSendsMail: z.boolean(),
});
export type EmailSettings = z.output<typeof emailSettingsSchema>;

export const emailRoutes = defineRoutes('email', {
  get: {
    method: 'GET',
    path: '/auth/email',
    summary: 'My e-mail address, and whether it is confirmed and gets notices',
    access: ROLES,
    response: emailSettingsSchema,
  },
  change: {
    method: 'PUT',
    path: '/auth/email',
    summary:
      'Change my address: once its code is confirmed, or at once without SMTP',
    access: ROLES,
    body: emailChangeSchema,
    response: emailSettingsSchema,
  },
  sendCode: {
    method: 'POST',
    path: '/auth/email/code',
    summary: 'Mail the awaited code again, or else one for my current address',
    access: ROLES,
    response: emailSettingsSchema,
  },
  cancelCode: {
    method: 'DELETE',
    path: '/auth/email/code',
    summary: 'Cancel the awaited code, and with it a change of address',
    access: ROLES,
    response: emailSettingsSchema,
  },
  confirm: {
    method: 'POST',
    path: '/auth/email/confirm',
    summary: 'Confirm an address with its code',
    access: ROLES,
    body: emailConfirmationSchema,
    response: emailSettingsSchema,
  },
  setPreferences: {
    method: 'PUT',
    path: '/auth/email/preferences',
    summary: 'Turn mailed notices on or off, or set their language',
    access: ROLES,
    body: mailPreferencesSchema,
    response: emailSettingsSchema,
  },
});
