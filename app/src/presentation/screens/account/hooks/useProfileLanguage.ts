import type { Language } from '@kwian/core/language';
import { useEffect } from 'react';
import { useServices } from '../../../hooks/app/useServices';
import { useDraft } from '../../../hooks/session/useDraft';
import { useProfile } from '../../../hooks/session/useProfile';

/**
 * Takes on the language saved in the profile, at sign-in and whenever it changes there.
 * Each value is taken once, so that a choice made offline is not undone at the next start.
 */
export function useProfileLanguage(): void {
  const { language } = useServices();
  const saved = useProfile().data?.language;
  const { draft: taken, saveDraft: markTaken } =
    useDraft<Language>('profileLanguage');

  useEffect(() => {
    if (!saved || saved === taken) return;
    language.choose(saved);
    markTaken(saved);
  }, [language, saved, taken, markTaken]);
}
