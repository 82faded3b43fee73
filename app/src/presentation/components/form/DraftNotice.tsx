import FilePen from 'lucide-react-native/icons/file-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../hooks/session/useDraft';
import { Callout } from '../display/Callout';

interface DraftNoticeProps {
  draftKey: string;
  /** Puts back the values that the form would have without its draft. */
  onDiscard: () => void;
}

/** Says that a form opened with a draft, and offers to discard it. Goes above the first field. */
export function DraftNotice({
  draftKey,
  onDiscard,
}: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { draft, discardDraft } = useDraft(draftKey);
  const [isRestored, setRestored] = useState(draft !== undefined);
  if (isRestored && draft === undefined) setRestored(false);
  if (!isRestored) return null;

  function discard(): void {
    onDiscard();
    discardDraft();
  }

  return (
    <Callout
      icon={FilePen}
      message={t('common.draft.restored')}
      action={{ label: t('common.draft.discard'), onPress: discard }}
    />
  );
}
