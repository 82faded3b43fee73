import { buyerRoutes, type BuyerFile } from '@kwian/core/contract/admin/buyers';
import { deskRoutes } from '@kwian/core/contract/admin/desk';
import {
  profileRoutes,
  type Profile,
  type profileInput,
} from '@kwian/core/contract/members/profile';
import type { AuditLogEntry } from '@kwian/core/contract/services/auditLog';
import sharp from 'sharp';
import type { z } from 'zod';
import type { Client } from '../support/client';
import type { Scenario } from '../support/scenario';

type Changes = Partial<z.input<typeof profileInput>>;

/** Sends a buyer's whole profile again, with these changes. */
export async function edit(
  buyer: Client,
  changes: Changes = {},
): Promise<Profile> {
  const profile = await buyer.call(profileRoutes.get);
  return buyer.call(profileRoutes.save, {
    body: { ...profile, acceptsTerms: true, ...changes },
  });
}

export const plainPicture = (
  background: string,
  width = 64,
  height = 48,
): ReturnType<typeof sharp> =>
  sharp({ create: { width, height, channels: 3, background } });

export const statusOfPhoto = async (
  reader: Client,
  url: string,
): Promise<number> => {
  await reader.renew();
  return (await reader.request('GET', url)).status;
};

/** What the market's admin does to buyers. */
export class Desk {
  constructor(private readonly market: Scenario) {}

  file({ userId }: Client): Promise<BuyerFile> {
    return this.market.admin.call(buyerRoutes.get, { params: { userId } });
  }

  async reject(buyer: Client, reason = 'Blurred'): Promise<BuyerFile> {
    const { userId, revision } = await this.file(buyer);
    return this.market.admin.call(buyerRoutes.reject, {
      params: { userId },
      body: { revision, reason },
    });
  }

  suspend({ userId }: Client, reason = 'Unpaid order'): Promise<BuyerFile> {
    return this.market.admin.call(buyerRoutes.suspend, {
      params: { userId },
      body: { reason },
    });
  }

  reinstate({ userId }: Client, reason = 'Paid'): Promise<BuyerFile> {
    return this.market.admin.call(buyerRoutes.reinstate, {
      params: { userId },
      body: { reason },
    });
  }

  /** Oldest first. */
  async history({ userId }: Client): Promise<AuditLogEntry[]> {
    const page = await this.market.admin.call(deskRoutes.auditLog, {
      query: { buyerId: userId },
    });
    return page.items.reverse();
  }
}
