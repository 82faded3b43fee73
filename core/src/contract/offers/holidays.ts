import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../../limits';
import { calendarDay } from '../common/calendar';
import { text } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes } from '../common/route';

/** So that one page can hold them all, for the preview of a schedule's runs. */
export const MAX_COMING_HOLIDAYS = MAX_PAGE_SIZE;

export const holidaySchema = z.object({
  /** A Bangkok calendar day. */
  day: z.iso.date(),
  name: z.string(),
});
export type Holiday = z.output<typeof holidaySchema>;

export const holidayInput = z.object({ day: calendarDay, name: text(2, 80) });

export const holidayRoutes = defineRoutes('holidays', {
  list: {
    method: 'GET',
    path: '/holidays',
    summary: 'Market holidays from today on, soonest first',
    access: ['seller', 'admin'],
    query: pageQuery,
    response: pageOf(holidaySchema),
  },
  add: {
    method: 'POST',
    path: '/admin/holidays',
    summary: 'Add a holiday, calling off the runs of schedules that skip it',
    access: ['admin'],
    body: holidayInput,
    response: holidaySchema,
    creates: true,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/holidays/:day',
    summary: 'Remove a holiday, so that schedules run on that day again',
    access: ['admin'],
  },
});
