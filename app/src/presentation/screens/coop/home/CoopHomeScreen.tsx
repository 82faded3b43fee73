import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { NewOfferButton } from '../lots/components/NewOfferButton';
import { Agenda } from './components/Agenda';

export function CoopHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const cooperative = useApiQuery(cooperativeRoutes.mine, {}).data;
  return (
    <Screen
      scroll={false}
      title={t('coop.home.title')}
      subtitle={cooperative?.name}
      footer={<NewOfferButton />}
    >
      <Agenda />
    </Screen>
  );
}
