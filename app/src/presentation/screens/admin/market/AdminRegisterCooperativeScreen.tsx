import {
  cooperativeRoutes,
  type CooperativeInput,
} from '@kwian/core/contract/members/cooperatives';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { CooperativeForm } from './components/CooperativeForm';

export function AdminRegisterCooperativeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const register = useApiMutation(cooperativeRoutes.register);

  async function save(body: CooperativeInput): Promise<void> {
    const { id } = await register.mutateAsync({ body });
    navigation.dispatch(
      StackActions.replace('AdminCooperative', { cooperativeId: id }),
    );
  }

  return (
    <Screen title={t('adminMarket.cooperatives.register')} scroll={false}>
      <CooperativeForm onSave={save} />
    </Screen>
  );
}
