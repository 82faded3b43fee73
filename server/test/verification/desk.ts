import { accountRoutes } from '@kwian/core/contract/admin/account';
import {
  buyerRoutes,
  type Approval,
  type BuyerFile,
  type TradingRecord,
} from '@kwian/core/contract/admin/buyers';
import { deskRoutes } from '@kwian/core/contract/admin/desk';
import {
  profileRoutes,
  type Profile,
  type profileInput,
} from '@kwian/core/contract/members/profile';
import type { AuditLogEntry } from '@kwian/core/contract/services/auditLog';
import type { Notification } from '@kwian/core/contract/services/notifications';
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

  async approve(
    buyer: Client,
    approval: Omit<Approval, 'revision'>,
  ): Promise<BuyerFile> {
    const { userId, revision } = await this.file(buyer);
    return this.market.admin.call(buyerRoutes.approve, {
      params: { userId },
      body: { revision, ...approval },
    });
  }

  async reject(
    buyer: Client,
    reason = 'Blurred',
    options: { suspend?: boolean } = {},
  ): Promise<BuyerFile> {
    const { userId, revision } = await this.file(buyer);
    return this.market.admin.call(buyerRoutes.reject, {
      params: { userId },
      body: { revision, reason, ...options },
    });
  }

  setLimit(
    { userId }: Client,
    limitTHB: number | string | null,
  ): Promise<BuyerFile> {
    return this.market.admin.call(buyerRoutes.setLimit, {
      params: { userId },
      body: { limitTHB },
    });
  }

  getTradingRecord({ userId }: Client): Promise<TradingRecord> {
    return this.market.admin.call(buyerRoutes.tradingRecord, {
      params: { userId },
    });
  }

  /** The ids of the buyers who await review, in order. */
  async listQueue(): Promise<string[]> {
    const page = await this.market.admin.call(buyerRoutes.list, {
      query: { status: 'pending' },
    });
    return page.items.map(file => file.userId);
  }

  /** A buyer's notices, oldest first. */
  async listNotices(buyer: Client): Promise<Notification[]> {
    return (await this.market.notifications(buyer)).reverse();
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

  async erase(user: Client): Promise<void> {
    const { id } = await user.call(accountRoutes.requestDeletion);
    await this.market.admin.call(accountRoutes.completeDeletion, {
      params: { id },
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
