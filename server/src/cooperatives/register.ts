import type {
  Cooperative,
  CooperativeInput,
} from '@kwian/core/contract/cooperatives';
import { cooperativeRefusals } from '@kwian/core/contract/refusals/cooperatives';
import { searchKey } from '@kwian/core/rules/typedInput';
import type { Admin } from '../actor';
import { recordAdminAction } from '../desk/record';
import type { Market } from '../market';
import { newId } from '../store/ids';
import { findCooperative } from './reading';

function saveCooperative(
  market: Market,
  id: string,
  input: CooperativeInput,
): Cooperative {
  const key = searchKey(input.name + input.province);
  const namesake = market.store.get(
    'SELECT 1 FROM cooperatives WHERE search_key = ? AND id <> ?',
    key,
    id,
  );
  if (namesake) throw cooperativeRefusals.cooperative_exists();
  market.store.run(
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
      now: market.clock.now(),
    },
  );
  return findCooperative(market, id);
}

export function registerCooperative(
  market: Market,
  admin: Admin,
  input: CooperativeInput,
): Cooperative {
  return market.store.transaction(() => {
    const cooperative = saveCooperative(market, newId(), input);
    recordAdminAction(market, admin, {
      action: 'cooperative_registered',
      refId: cooperative.id,
      note: cooperative.name,
    });
    market.publisher.changed('admins', 'cooperatives');
    return cooperative;
  });
}

export function updateCooperative(
  market: Market,
  admin: Admin,
  cooperativeId: string,
  input: CooperativeInput,
): Cooperative {
  return market.store.transaction(() => {
    const { id } = findCooperative(market, cooperativeId);
    recordAdminAction(market, admin, {
      action: 'cooperative_edited',
      refId: id,
      note: input.name,
    });
    market.publisher.changed('everyone', 'cooperatives', 'auctions', 'orders');
    return saveCooperative(market, id, input);
  });
}
