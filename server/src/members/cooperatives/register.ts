import type {
  Cooperative,
  CooperativeEditInput,
  CooperativeInput,
  CooperativeSummary,
} from '@kwian/core/contract/members/cooperatives';
import { cooperativeRefusals } from '@kwian/core/contract/refusals/cooperatives';
import { searchKey } from '@kwian/core/rules/common/typedInput';
import type { Admin } from '../../platform/actor';
import type { WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';
import { mergeEdit } from '../../platform/database/revisions';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { findCooperative } from './reading';

type CooperativeDetails = Omit<CooperativeSummary, 'id'> &
  Partial<Pick<Cooperative, 'contactName' | 'phone' | 'address'>>;

function saveCooperative(
  context: WriteContext,
  id: string,
  input: CooperativeDetails,
): Cooperative {
  const key = searchKey(input.name + input.province);
  const namesake = context.store.get(
    'SELECT 1 FROM cooperatives WHERE search_key = ? AND id <> ?',
    key,
    id,
  );
  if (namesake) throw cooperativeRefusals.cooperative_exists();
  context.store.run(
    `INSERT INTO cooperatives
       (id, name, province, lat, lng, contact_name, phone, address, search_key, created_at)
     VALUES (@id, @name, @province, @lat, @lng, @contactName, @phone, @address, @searchKey, @now)
     ON CONFLICT (id) DO UPDATE SET
       name = @name, province = @province, lat = @lat, lng = @lng,
       contact_name = @contactName, phone = @phone, address = @address, search_key = @searchKey`,
    {
      contactName: null,
      phone: null,
      address: null,
      ...input,
      id,
      searchKey: key,
      now: context.clock.now(),
    },
  );
  return findCooperative(context, id);
}

export function registerCooperative(
  context: WriteContext,
  admin: Admin,
  input: CooperativeInput,
): Cooperative {
  return context.store.transaction(() => {
    const cooperative = saveCooperative(context, newId(), input);
    recordAdminAction(context, admin, {
      action: 'cooperative_registered',
      refId: cooperative.id,
      note: cooperative.name,
    });
    return cooperative;
  });
}

export function updateCooperative(
  context: WriteContext,
  admin: Admin,
  cooperativeId: string,
  { revision, ...edited }: CooperativeEditInput,
): Cooperative {
  return context.store.transaction(() => {
    const { name, province, lat, lng, contactName, phone, address } =
      findCooperative(context, cooperativeId);
    const details = mergeEdit<CooperativeDetails>(context, {
      subjectId: cooperativeId,
      revision,
      current: { name, province, lat, lng, contactName, phone, address },
      edited,
      groups: [['lat', 'lng']],
    });
    recordAdminAction(context, admin, {
      action: 'cooperative_edited',
      refId: cooperativeId,
      note: details.name,
    });
    return saveCooperative(context, cooperativeId, details);
  });
}
