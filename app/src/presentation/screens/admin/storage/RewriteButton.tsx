import { operationRoutes } from '@kwian/core/contract/admin/operations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/form/ConfirmButton';
import { useApiMutation } from '../../../hooks/api/useApiMutation';

export function RewriteButton(): ReactElement {
  const { t } = useTranslation();
  const rewrite = useApiMutation(operationRoutes.rewriteDatabase);
  return (
    <ConfirmButton
      small
      variant="primary"
      label={t('adminStorage.rewrite.run')}
      question={t('adminStorage.rewrite.question')}
      message={t('adminStorage.rewrite.warning')}
      onConfirm={() => rewrite.mutateAsync({})}
    />
  );
}
