import type { Role } from '@kwian/core/contract/common/route';
import { createContext, use } from 'react';

/** Which of the two apps this is: Kwian or Kwian Co-op. */
export type Edition = 'buyer' | 'coop';

export const EditionContext = createContext<Edition>('buyer');

export const useEdition = (): Edition => use(EditionContext);

export const editionFor = (role: Role): Edition =>
  role === 'seller' ? 'coop' : 'buyer';
