import { z } from 'zod';
import { id, instant, optional, text } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes } from '../common/route';

export const enquiryInputSchema = z.object({
  name: text(1, 120),
  organisation: text(1, 160),
  country: text(1, 80),
  commodities: text(1, 300),
  message: text(1, 2000),
  /** Any way to reply: an e-mail address, a phone number or a LINE ID. */
  contact: optional(text(1, 254)),
});
export type EnquiryInput = z.output<typeof enquiryInputSchema>;

const enquirySchema = enquiryInputSchema.extend({
  id,
  contact: z.string().nullable(),
  createdAt: instant,
});
export type Enquiry = z.output<typeof enquirySchema>;

export const enquiryRoutes = defineRoutes('enquiries', {
  create: {
    method: 'POST',
    path: '/enquiries',
    summary: 'Ask about setting up a market; a repeat is stored once',
    access: 'public',
    body: enquiryInputSchema,
    response: enquirySchema,
    creates: true,
  },
  list: {
    method: 'GET',
    path: '/admin/enquiries',
    summary: 'Market enquiries, newest first',
    access: ['admin'],
    query: pageQuery,
    response: pageOf(enquirySchema),
  },
  remove: {
    method: 'DELETE',
    path: '/admin/enquiries/:id',
    summary: 'Remove an enquiry that has been dealt with',
    access: ['admin'],
  },
});
