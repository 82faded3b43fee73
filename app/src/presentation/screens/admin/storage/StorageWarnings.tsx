import {
  OPENING_SOON_MINUTES,
  type StorageStatus,
} from '@kwian/core/contract/admin/operations';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/display/Callout';
import { Stack } from '../../../components/layout/Stack';
import { useFormat } from '../../../i18n/useFormat';
import { RewriteButton } from './RewriteButton';

function OverdueRewrite({
  pendingSince,
  isBlocked,
}: NonNullable<StorageStatus['rewrite']>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const title = t('adminStorage.rewrite.title');
  const message = t('adminStorage.rewrite.message', {
    date: format.time(pendingSince, 'date'),
  });
  if (!isBlocked) {
    return (
      <Stack gap="sm">
        <Callout tone="warning" title={title} message={message} />
        <RewriteButton />
      </Stack>
    );
  }
  return (
    <Callout
      tone="warning"
      title={title}
      message={`${message} ${t('adminStorage.rewrite.blocked', { minutes: OPENING_SOON_MINUTES })}`}
      action={{
        label: t('adminStorage.rewrite.openAuctions'),
        onPress: () => navigation.navigate('AdminAuctions'),
      }}
    />
  );
}

export function StorageWarnings({
  backup,
  rewrite,
  disk,
}: StorageStatus): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const warnings = [
    { name: 'lowDisk', applies: disk.isLow },
    { name: 'noBackup', applies: !backup },
    { name: 'staleBackup', applies: backup?.isStale },
    // Stopped backups are not pruned either, and one warning covers both.
    {
      name: 'pruneOverdue',
      applies: backup?.isPruneOverdue && !backup.isStale,
    },
  ] as const;
  const time = backup ? format.time(backup.upToDateAt, 'dateTime') : '';
  return (
    <>
      {warnings
        .filter(warning => warning.applies)
        .map(({ name }) => (
          <Callout
            key={name}
            tone="warning"
            title={t(`adminStorage.${name}.title`)}
            message={t(`adminStorage.${name}.message`, { time })}
          />
        ))}
      {rewrite?.isOverdue && <OverdueRewrite {...rewrite} />}
    </>
  );
}
