import {
  cooperativeRoutes,
  type CooperativeInput,
} from '@kwian/core/contract/members/cooperatives';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/data/QueryView';
import { Screen } from '../../../components/layout/Screen';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { CooperativeForm } from './components/CooperativeForm';

export function AdminEditCooperativeScreen({
  route,
}: StaticScreenProps<{ cooperativeId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { id: route.params.cooperativeId };
  const query = useApiQuery(cooperativeRoutes.get, { params });
  const update = useApiMutation(cooperativeRoutes.update);

  async function save(body: CooperativeInput): Promise<void> {
    await update.mutateAsync({
      params,
      body: { ...body, revision: query.data?.revision },
    });
    navigation.goBack();
  }

  return (
    <Screen title={t('adminMarket.cooperatives.edit')} scroll={false}>
      <QueryView query={query}>
        {cooperative => (
          <CooperativeForm cooperative={cooperative} onSave={save} />
        )}
      </QueryView>
    </Screen>
  );
}
