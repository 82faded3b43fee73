import { createContext, use } from 'react';
import type { SentBids } from '../../store/SentBids';

export const SentBidsContext = createContext<SentBids | null>(null);

export function useSentBids(): SentBids {
  const sentBids = use(SentBidsContext);
  if (!sentBids) throw new Error('useSentBids is for signed-in screens');
  return sentBids;
}
