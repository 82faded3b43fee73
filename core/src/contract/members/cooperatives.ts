import { z } from 'zod';
import { UNITS } from '../../rules/common/units';
import { typedNumber } from '../common/amounts';
import {
  baseRevision,
  id,
  instant,
  latitude,
  longitude,
  optional,
  text,
} from '../common/fields';
import { phone } from '../common/identity';
import { saying } from '../common/issues';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes } from '../common/route';

export const INVITATION_DAYS = 7;
export const MAX_STAFF = 200;
export const MAX_NAME_LENGTH = 120;
const MAX_REASON_LENGTH = 500;

/** What every buyer sees of a cooperative. */
export const cooperativeSummarySchema = z.object({
  id,
  name: z.string(),
  province: z.string(),
  lat: latitude,
  lng: longitude,
});
export type CooperativeSummary = z.output<typeof cooperativeSummarySchema>;

/** Of the orders that were delivered or fell due, how many came by their deadline. */
export const deliveryRecordSchema = z.object({
  onTime: z.number().int(),
  total: z.number().int(),
});

const cooperativeSchema = cooperativeSummarySchema.extend({
  contactName: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
  /** Null unless an admin has stopped it from offering lots. */
  suspension: z.object({ reason: z.string(), since: instant }).nullable(),
});
export type Cooperative = z.output<typeof cooperativeSchema>;

const staffMemberSchema = z.object({
  userId: id,
  email: z.string(),
  joinedAt: instant,
});
export type StaffMember = z.output<typeof staffMemberSchema>;

const invitationSchema = z.object({
  id,
  issuedAt: instant,
  expiresAt: instant,
});
export type Invitation = z.output<typeof invitationSchema>;

/** The only answer that carries the code: the server keeps just its hash. */
const issuedInvitationSchema = invitationSchema.extend({ code: z.string() });
export type IssuedInvitation = z.output<typeof issuedInvitationSchema>;

const cooperativeFileSchema = cooperativeSchema.extend({
  /** An edit that sends it is merged with those made since. */
  revision: z.int(),
  staff: z.array(staffMemberSchema),
  /** Those that can still be used. */
  invitations: z.array(invitationSchema),
});
export type CooperativeFile = z.output<typeof cooperativeFileSchema>;

/** A box around Thailand. Its two ranges are disjoint, so swapped coordinates fall outside. */
const THAILAND_BOUNDS = {
  lat: { min: 5, max: 21 },
  lng: { min: 97, max: 106 },
};

/** From a map's pin, or typed where there is no map. The pin decides which buyers must collect. */
const createDegreesSchema = ({
  min,
  max,
}: typeof THAILAND_BOUNDS.lat): z.ZodType<number, number | string> =>
  typedNumber({
    decimals: 20,
    min: -180,
    max: 180,
    unit: UNITS.degrees,
  }).refine(
    degrees => degrees >= min && degrees <= max,
    saying({
      en: `This is outside Thailand, which lies between ${min} and ${max}`,
      th: `พิกัดนี้อยู่นอกประเทศไทย ต้องอยู่ระหว่าง ${min} ถึง ${max}`,
    }),
  );

export const cooperativeInput = z.object({
  name: text(2, MAX_NAME_LENGTH),
  province: text(2, 60),
  lat: createDegreesSchema(THAILAND_BOUNDS.lat),
  lng: createDegreesSchema(THAILAND_BOUNDS.lng),
  contactName: optional(text(2, MAX_NAME_LENGTH)),
  phone: optional(phone),
  /** Where buyers collect their goods. */
  address: optional(text(2, 500)),
});
export type CooperativeInput = z.output<typeof cooperativeInput>;

const cooperativeEditInput = cooperativeInput.extend({
  revision: baseRevision,
});
export type CooperativeEditInput = z.output<typeof cooperativeEditInput>;

const cooperativesQuery = pageQuery.extend({
  search: optional(z.string().max(MAX_NAME_LENGTH)),
});
export type CooperativesQuery = z.output<typeof cooperativesQuery>;

export const cooperativeRoutes = defineRoutes('cooperatives', {
  mine: {
    method: 'GET',
    path: '/coop/cooperative',
    summary: 'The cooperative that I work for, with its on-time record',
    access: ['seller'],
    response: cooperativeSchema.extend({
      deliveryRecord: deliveryRecordSchema,
    }),
  },
  list: {
    method: 'GET',
    path: '/admin/cooperatives',
    summary: 'List cooperatives, newest first, by name or province',
    access: ['admin'],
    query: cooperativesQuery,
    response: pageOf(cooperativeSchema),
  },
  register: {
    method: 'POST',
    path: '/admin/cooperatives',
    summary: 'Register a cooperative',
    access: ['admin'],
    body: cooperativeInput,
    response: cooperativeSchema,
    creates: true,
  },
  get: {
    method: 'GET',
    path: '/admin/cooperatives/:id',
    summary: 'A cooperative with its staff and open invitations',
    access: ['admin'],
    response: cooperativeFileSchema,
  },
  update: {
    method: 'PUT',
    path: '/admin/cooperatives/:id',
    summary: "Correct a cooperative's details",
    access: ['admin'],
    body: cooperativeEditInput,
    response: cooperativeSchema,
  },
  suspend: {
    method: 'POST',
    path: '/admin/cooperatives/:id/suspend',
    summary:
      'Stop a cooperative from offering, and call off its announced lots. Live lots and orders go on',
    access: ['admin'],
    body: z.object({ reason: text(1, MAX_REASON_LENGTH) }),
    response: cooperativeSchema,
  },
  reinstate: {
    method: 'POST',
    path: '/admin/cooperatives/:id/reinstate',
    summary:
      'Let a suspended cooperative offer again. Its running schedules resume',
    access: ['admin'],
    response: cooperativeSchema,
  },
  invite: {
    method: 'POST',
    path: '/admin/cooperatives/:id/invitations',
    summary: `Issue a sign-up code for one member of staff, good once and for ${INVITATION_DAYS} days`,
    access: ['admin'],
    response: issuedInvitationSchema,
    creates: true,
  },
  revokeInvitation: {
    method: 'DELETE',
    path: '/admin/cooperatives/:id/invitations/:invitationId',
    summary: 'Revoke an unused invitation',
    access: ['admin'],
  },
  removeStaff: {
    method: 'DELETE',
    path: '/admin/cooperatives/:id/staff/:userId',
    summary: 'Remove a member of staff and sign them out. Their offers stand',
    access: ['admin'],
  },
});
