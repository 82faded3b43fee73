import { z } from 'zod';
import { LANGUAGES } from '../../language';
import { plainDigits } from '../../rules/common/typedInput';
import { calendarDay } from '../common/calendar';
import {
  baseRevision,
  COMMODITIES,
  commodity,
  id,
  instant,
  latitude,
  longitude,
  optional,
  photoUrl,
  text,
} from '../common/fields';
import { branchNumber, phone, taxId } from '../common/identity';
import { saying } from '../common/issues';
import { defineRoutes } from '../common/route';

/** Raise it whenever the wording of the market terms or the privacy notice changes. */
export const TERMS_VERSION = 2;

/** The version whose text the buyer was shown. */
const termsVersion = z.int().min(1).max(TERMS_VERSION);

export const TERMS_REQUIRED = {
  en: 'Accept the market terms to continue',
  th: 'กรุณายอมรับข้อกำหนดของตลาดก่อนส่งข้อมูล',
};

export const buyerStatus = z.enum([
  'pending',
  'verified',
  'rejected',
  'suspended',
]);
export type BuyerStatus = z.output<typeof buyerStatus>;

export const BUSINESS_KINDS = [
  'mill',
  'factory',
  'exporter',
  'dealer',
] as const;
const businessKind = z.enum(BUSINESS_KINDS);

export const DOCUMENT_KINDS = [
  'dbd_certificate',
  'por_por_20',
  'rice_licence',
  'rubber_licence',
] as const;
const documentKind = z.enum(DOCUMENT_KINDS);

/** The ID, or one of the supporting documents. */
export const paperKind = z.enum(['id', ...DOCUMENT_KINDS]);
export type PaperKind = z.output<typeof paperKind>;

const language = z.enum(LANGUAGES);

/** Each commodity once, in the market's order. */
export const commoditySet = z
  .array(commodity)
  .max(COMMODITIES.length)
  .overwrite(chosen => COMMODITIES.filter(each => chosen.includes(each)));

const documentsInput = z
  .array(
    z.object({
      kind: documentKind,
      url: photoUrl,
      number: optional(text(1, 60).overwrite(plainDigits)),
      expiresOn: optional(calendarDay),
    }),
  )
  .max(DOCUMENT_KINDS.length)
  .refine(
    documents =>
      new Set(documents.map(({ kind }) => kind)).size === documents.length,
    saying({
      en: 'Add each kind of document only once',
      th: 'แนบเอกสารได้ประเภทละหนึ่งฉบับ',
    }),
  );

export const profileInput = z
  .object({
    companyName: text(2, 120),
    taxId,
    branchNumber: optional(branchNumber),
    businessKind: optional(businessKind),
    commodities: optional(commoditySet),
    contactName: text(1, 120),
    phone,
    address: text(1, 500),
    lat: optional(latitude),
    lng: optional(longitude),
    idDocUrl: photoUrl,
    documents: documentsInput.nullish(),
    language: optional(language),
    acceptsTerms: z
      .boolean()
      .refine(accepted => accepted, saying(TERMS_REQUIRED)),
    termsVersion: optional(termsVersion),
    revision: baseRevision,
  })
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    saying(
      {
        en: 'A map pin needs both latitude and longitude',
        th: 'หมุดบนแผนที่ต้องมีทั้งละติจูดและลองจิจูด',
      },
      ['lat'],
    ),
  );
export type ProfileInput = z.output<typeof profileInput>;

const supportingDocumentSchema = z.object({
  kind: documentKind,
  url: z.string(),
  number: z.string().nullable(),
  expiresOn: z.iso.date().nullable(),
});
export type SupportingDocument = z.output<typeof supportingDocumentSchema>;

/** What a buyer states about themselves: the content of one revision. */
export const profileDetailsSchema = z.object({
  companyName: z.string(),
  taxId: z.string(),
  branchNumber: z.string().nullable(),
  businessKind: businessKind.nullable(),
  commodities: z.array(commodity),
  contactName: z.string(),
  phone: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  idDocUrl: z.string(),
  documents: z.array(supportingDocumentSchema),
});
export type ProfileDetails = z.output<typeof profileDetailsSchema>;

/** The details that take effect only when an admin approves them. */
export const reviewedDetailsSchema = profileDetailsSchema.pick({
  companyName: true,
  taxId: true,
  contactName: true,
  idDocUrl: true,
  documents: true,
});
export type ReviewedDetails = z.output<typeof reviewedDetailsSchema>;

/** The details as last submitted, with the buyer's standing. */
export const profileSchema = profileDetailsSchema.extend({
  userId: id,
  status: buyerStatus,
  revision: z.number(),
  /** What the buyer may bid on while verified. */
  approvedCommodities: z.array(commodity),
  /** What a verified buyer trades under while a change awaits review; otherwise null. */
  approvedDetails: reviewedDetailsSchema.nullable(),
  /** The trading limit; null for none. */
  limitTHB: z.number().nullable(),
  rejectReason: z.string().nullable(),
  /** Why the last change was rejected. The buyer stayed verified. */
  changeRejectReason: z.string().nullable(),
  suspendReason: z.string().nullable(),
  language,
  termsVersion: z.number(),
  termsAcceptedAt: instant,
  /** The version that a buyer must have accepted in order to bid. */
  requiredTermsVersion: z.number(),
  /** When the profile last joined the verification queue. */
  submittedAt: instant,
  updatedAt: instant,
});
export type Profile = z.output<typeof profileSchema>;

export const profileRoutes = defineRoutes('profile', {
  get: {
    method: 'GET',
    path: '/profile',
    summary: 'My profile; 404 until there is one',
    access: ['buyer'],
    response: profileSchema,
  },
  save: {
    method: 'PUT',
    path: '/profile',
    summary:
      'Submit or edit my profile; new names, IDs and documents await review',
    access: ['buyer'],
    body: profileInput,
    response: profileSchema,
  },
  acceptTerms: {
    method: 'PUT',
    path: '/profile/terms',
    summary: 'Accept a version of the market terms',
    access: ['buyer'],
    body: z.object({ termsVersion }),
    response: profileSchema,
  },
  setLanguage: {
    method: 'PUT',
    path: '/profile/language',
    summary: 'Set the language of my profile',
    access: ['buyer'],
    body: z.object({ language }),
  },
});
