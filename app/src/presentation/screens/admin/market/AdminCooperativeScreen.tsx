import {
  cooperativeRoutes,
  type Cooperative,
} from '@kwian/core/contract/members/cooperatives';
import { formatPhone } from '@kwian/core/format/identity';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { QueryView } from '../../../components/data/QueryView';
import { DetailBlock } from '../../../components/display/DetailBlock';
import { DetailRow } from '../../../components/display/DetailRow';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../../components/layout/Screen';
import { LocationCard } from '../../../components/map/LocationCard';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { InviteButton } from './components/InviteButton';
import { OpenInvitations } from './components/OpenInvitations';
import { StaffList } from './components/StaffList';

function Details({ cooperative }: { cooperative: Cooperative }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, province, lat, lng, contactName, phone, address } =
    cooperative;
  return (
    <LocationCard
      title={name}
      subtitle={province}
      at={{ lat, lng }}
      action={
        <IconButton
          icon={Pencil}
          label={t('adminMarket.cooperatives.edit')}
          onPress={() =>
            navigation.navigate('AdminEditCooperative', { cooperativeId: id })
          }
        />
      }
    >
      {contactName !== null && (
        <DetailRow
          label={t('adminMarket.cooperatives.contactName')}
          value={contactName}
        />
      )}
      {phone !== null && (
        <DetailRow
          label={t('adminMarket.cooperatives.phone')}
          value={formatPhone(phone)}
        />
      )}
      {address !== null && (
        <DetailBlock
          label={t('adminMarket.cooperatives.address')}
          value={address}
        />
      )}
    </LocationCard>
  );
}

export function AdminCooperativeScreen({
  route,
}: StaticScreenProps<{ cooperativeId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(cooperativeRoutes.get, {
    params: { id: route.params.cooperativeId },
  });
  return (
    <Screen title={t('adminMarket.cooperatives.one')} scroll={false}>
      <QueryView query={query}>
        {cooperative => (
          <>
            <ScreenBody>
              <Details cooperative={cooperative} />
              <StaffList cooperative={cooperative} />
              <OpenInvitations cooperative={cooperative} />
            </ScreenBody>
            <ScreenFooter>
              <InviteButton cooperative={cooperative} />
            </ScreenFooter>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
