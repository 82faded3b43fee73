import { createContext } from 'react';
import { createStore, type Mutate, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { UserStorage } from '../../domain/session';

type Drafts = Record<string, unknown>;
type DraftStore = Mutate<StoreApi<Drafts>, [['zustand/persist', unknown]]>;

export const createDraftStore = (storage: UserStorage): DraftStore =>
  createStore<Drafts>()(
    persist(() => ({}), {
      name: 'drafts',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );

export const DraftContext = createContext<DraftStore | null>(null);
