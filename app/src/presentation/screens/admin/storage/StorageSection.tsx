import type { StorageStatus } from '@kwian/core/contract/admin/operations';
import { MINUTE_MS } from '@kwian/core/limits';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Eraser from 'lucide-react-native/icons/eraser';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { Section } from '../../../components/layout/Section';
import { useServerNow } from '../../../hooks/connection/useServerNow';
import { useFormat } from '../../../i18n/useFormat';
import { RewriteButton } from './RewriteButton';

const GIGABYTE = 1e9;

/** Counts on from the server's clock, so that a cached answer never looks fresh. */
function useBackupAge(backup: StorageStatus['backup']): string {
  const { t } = useTranslation();
  const format = useFormat();
  const nowMs = useServerNow();
  if (!backup) return t('adminStorage.never');
  const minutes = Math.floor(
    (nowMs - Date.parse(backup.upToDateAt)) / MINUTE_MS,
  );
  if (minutes < 1) return t('adminStorage.withinMinute');
  return t('adminStorage.age', {
    duration: format.duration(minutes * MINUTE_MS),
  });
}

export function StorageSection({
  backup,
  rewrite,
  disk,
}: StorageStatus): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const backupAge = useBackupAge(backup);
  return (
    <Section title={t('adminStorage.title')} gap="none">
      <ListRow
        flush
        icon={DatabaseBackup}
        tone={backup && !backup.isStale ? 'success' : 'warning'}
        title={t('adminStorage.lastBackup')}
        subtitle={backupAge}
      />
      <ListRow
        flush
        icon={HardDrive}
        tone={disk.isLow ? 'warning' : 'success'}
        title={t('adminStorage.freeSpace')}
        subtitle={t('adminStorage.gigabytes', {
          size: format.number(disk.freeBytes / GIGABYTE, 1),
        })}
      />
      {rewrite && !rewrite.isOverdue && (
        <>
          <ListRow
            flush
            icon={Eraser}
            title={t('adminStorage.rewrite.row')}
            subtitle={t('adminStorage.rewrite.waiting')}
          />
          {!rewrite.isBlocked && <RewriteButton />}
        </>
      )}
    </Section>
  );
}
