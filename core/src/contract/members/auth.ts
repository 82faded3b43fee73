import { z } from 'zod';
import { plainDigits } from '../../rules/common/typedInput';
import { email, id, optional, text } from '../common/fields';
import { REQUIRED, saying } from '../common/issues';
import { defineRoutes, ROLES } from '../common/route';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 15;

export const password = z
  .string()
  .max(MAX_PASSWORD_LENGTH)
  .refine(value => value !== '', { ...saying(REQUIRED), abort: true });

const newPassword = password.refine(
  value => value.length >= MIN_PASSWORD_LENGTH,
  saying({
    en: `Use a password of at least ${MIN_PASSWORD_LENGTH} characters`,
    th: `รหัสผ่านต้องมีอย่างน้อย ${MIN_PASSWORD_LENGTH} ตัวอักษร`,
  }),
);

export const oneTimeCode = text(1, 40)
  .overwrite(typed => plainDigits(typed).replace(/[\s-]/g, ''))
  .refine(
    code => code.length === CODE_DIGITS && /^\d+$/.test(code),
    saying({
      en: `Enter the ${CODE_DIGITS}-digit code`,
      th: `กรุณากรอกรหัสยืนยัน ${CODE_DIGITS} หลัก`,
    }),
  );

export const loginSchema = z.object({ email, password });
export type Login = z.output<typeof loginSchema>;

const invitationCode = text(1, 64);

export const signupSchema = z.object({
  email,
  password: newPassword,
  /** Makes the account a seller of the cooperative that the code was issued for. */
  invitationCode: optional(invitationCode),
});
export type Signup = z.output<typeof signupSchema>;

/** Kwian Co-op's form, where a missing code must not open a buyer's account. */
export const staffSignupSchema = signupSchema.extend({ invitationCode });

export const passwordChangeSchema = z.object({
  currentPassword: password,
  newPassword,
  /** Spares the calling session, so that it can repeat the request. Log it out once answered. */
  keepSession: z.boolean().optional(),
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const resetRequestSchema = z.object({ email });

export const passwordResetSchema = z.object({
  email,
  code: oneTimeCode,
  newPassword,
});
export type PasswordReset = z.output<typeof passwordResetSchema>;

const refreshSchema = z.object({ refreshToken: text(1, 200) });

const userSchema = z.object({
  id,
  role: z.enum(ROLES),
  email: z.string(),
  /** Set for a seller. */
  cooperativeId: id.nullable(),
});
export type User = z.output<typeof userSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.output<typeof sessionSchema>;

export const authRoutes = defineRoutes('auth', {
  signup: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Open a buyer account, or a seller account with an invitation',
    access: 'public',
    body: signupSchema,
    response: sessionSchema,
    creates: true,
    idempotent: true,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: loginSchema,
    response: sessionSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens; safe to send again',
    access: 'public',
    body: refreshSchema,
    response: sessionSchema,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End a session, with its tokens and sockets',
    access: 'public',
    body: refreshSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    summary: 'Change my password, ending every session and starting a new one',
    access: ROLES,
    body: passwordChangeSchema,
    response: sessionSchema,
    idempotent: true,
  },
  resetOptions: {
    method: 'GET',
    path: '/auth/reset',
    summary: 'Whether this market can send a reset code by e-mail now',
    access: 'public',
    response: z.object({ mailAvailable: z.boolean() }),
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset/code',
    summary: 'E-mail a reset code; answers alike for an unknown address',
    access: 'public',
    body: resetRequestSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a password with a reset code, and sign in',
    access: 'public',
    body: passwordResetSchema,
    response: sessionSchema,
  },
});
