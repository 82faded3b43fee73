import {
  cooperativeRoutes,
  type Cooperative,
} from '@kwian/core/contract/members/cooperatives';
import { formatPhone } from '@kwian/core/format/identity';
import { decisionReasonIn } from '@kwian/core/rules/members/decisionReasons';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { QueryView } from '../../../components/data/QueryView';
import { Callout } from '../../../components/display/Callout';
import { DetailBlock } from '../../../components/display/DetailBlock';
import { DetailRow } from '../../../components/display/DetailRow';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../../components/layout/Screen';
import { LocationCard } from '../../../components/map/LocationCard';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useFormat } from '../../../i18n/useFormat';
import { InviteButton } from './components/InviteButton';
import { OpenInvitations } from './components/OpenInvitations';
import { StaffList } from './components/StaffList';
import { SuspensionButton } from './components/SuspensionButton';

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
  const format = useFormat();
  const query = useApiQuery(cooperativeRoutes.get, {
    params: { id: route.params.cooperativeId },
  });
  return (
    <Screen title={t('adminMarket.cooperatives.one')} scroll={false}>
      <QueryView query={query}>
        {cooperative => (
          <>
            <ScreenBody>
              {cooperative.suspension && (
                <Callout
                  tone="warning"
                  icon={Ban}
                  title={t('adminMarket.suspension.since', {
                    date: format.time(cooperative.suspension.since, 'date'),
                  })}
                  message={decisionReasonIn(
                    cooperative.suspension.reason,
                    format.language,
                  )}
                />
              )}
              <Details cooperative={cooperative} />
              <StaffList cooperative={cooperative} />
              <OpenInvitations cooperative={cooperative} />
              <SuspensionButton cooperative={cooperative} />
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
