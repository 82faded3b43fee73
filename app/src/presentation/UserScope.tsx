import type { User } from '@kwian/core/contract/members/auth';
import { QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { UserStorage } from '../domain/session';
import { useServices } from './hooks/app/useServices';
import { LiveListsProvider } from './hooks/auctions/useAreListsLive';
import { SentBidsContext } from './hooks/auctions/useSentBids';
import { UserContext } from './hooks/session/useUser';
import { createDraftStore, DraftContext } from './store/draftStore';
import { followServer } from './store/followServer';
import { createQueryClient } from './store/queryClient';
import { savedCacheOptions } from './store/savedCache';
import { SentBids } from './store/SentBids';

interface UserScopeProps {
  user: User;
  storage: UserStorage;
  whileRestoring: ReactElement;
  children: ReactNode;
}

/** One user's cache, drafts and sent bids. Key it by the user, and nothing in memory outlives their sign-in. */
export function UserScope({
  user,
  storage,
  whileRestoring,
  children,
}: UserScopeProps): ReactElement {
  const services = useServices();
  const { realtime } = services;
  const { id, role } = user;
  const [client] = useState(() => createQueryClient(realtime.connection));
  const [drafts] = useState(() => createDraftStore(storage));
  const [sentBids] = useState(() => new SentBids(services, client, storage));
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    const [stopSaving, cacheRestored] = persistQueryClient({
      queryClient: client,
      ...savedCacheOptions(storage),
    });
    void Promise.allSettled([
      cacheRestored,
      Promise.resolve(drafts.persist.rehydrate()),
      Promise.resolve(sentBids.state.persist.rehydrate()),
    ]).then(() => setRestored(true));
    return () => {
      stopSaving();
      client.clear();
    };
  }, [client, drafts, sentBids, storage]);

  useEffect(
    () => followServer(realtime, client, { id, role }),
    [realtime, client, id, role],
  );
  useEffect(() => {
    if (isRestored) return sentBids.keepAsking();
  }, [isRestored, sentBids]);

  if (!isRestored) return whileRestoring;
  return (
    <QueryClientProvider client={client}>
      <UserContext value={user}>
        <DraftContext value={drafts}>
          <SentBidsContext value={sentBids}>
            <LiveListsProvider>{children}</LiveListsProvider>
          </SentBidsContext>
        </DraftContext>
      </UserContext>
    </QueryClientProvider>
  );
}
