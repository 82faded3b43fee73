import type {
  Enquiry,
  EnquiryInput,
} from '@kwian/core/contract/admin/enquiries';
import type { Page, PageQuery } from '@kwian/core/contract/common/paging';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import type { Admin } from '../../platform/actor';
import type { QueryContext, WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';
import { readCursor, toPage } from '../../platform/database/paging';
import { recordAdminAction } from '../../services/auditLog/auditLog';

const REPEAT_WINDOW_MS = DAY_MS;

type EnquiryRow = Omit<Enquiry, 'createdAt'> & { created_at: number };

const toEnquiry = ({ created_at, ...row }: EnquiryRow): Enquiry => ({
  ...row,
  createdAt: toIso(created_at),
});

/** A repeat of a recent enquiry returns the stored one, and may add the contact that it lacked. */
export function saveEnquiry(
  { store, clock }: WriteContext,
  input: EnquiryInput,
): Enquiry {
  const row: EnquiryRow = {
    ...input,
    id: newId(),
    contact: input.contact ?? null,
    created_at: clock.now(),
  };
  const [original] = store.runReturning<EnquiryRow>(
    `UPDATE enquiries SET contact = :contact
     WHERE created_at > :since AND (contact IS NULL OR contact = :contact)
       AND (name, organisation, country, commodities, message)
         = (:name, :organisation, :country, :commodities, :message)
     RETURNING *`,
    { ...row, since: row.created_at - REPEAT_WINDOW_MS },
  );
  if (original) return toEnquiry(original);
  store.run(
    `INSERT INTO enquiries (id, name, organisation, country, commodities, message, contact, created_at)
     VALUES (:id, :name, :organisation, :country, :commodities, :message, :contact, :created_at)`,
    row,
  );
  return toEnquiry(row);
}

export function listEnquiries(
  { store }: QueryContext,
  { cursor, limit }: PageQuery,
): Page<Enquiry> {
  const rows = store.all<EnquiryRow>(
    `SELECT * FROM enquiries WHERE (created_at, id) < (?, ?)
     ORDER BY created_at DESC, id DESC LIMIT ?`,
    ...readCursor(cursor, [Number.MAX_SAFE_INTEGER, '']),
    limit + 1,
  );
  return toPage(rows, limit, row => [row.created_at, row.id], toEnquiry);
}

/** Removing one that is already gone succeeds, and is not recorded again. */
export function removeEnquiry(
  context: WriteContext,
  admin: Admin,
  id: string,
): void {
  context.store.transaction(() => {
    if (context.store.run('DELETE FROM enquiries WHERE id = ?', id) === 0)
      return;
    recordAdminAction(context, admin, { action: 'enquiry_removed', refId: id });
  });
}
