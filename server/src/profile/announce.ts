import type { Market } from '../market';

export function announceProfileChange(market: Market, userId: string): void {
  market.publisher.changed({ userId }, 'profile');
  market.publisher.changed('admins', 'buyers', 'desk');
}
