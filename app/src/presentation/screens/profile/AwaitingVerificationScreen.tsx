import { COMMODITIES } from '@kwian/core/contract/common/fields';
import type { Profile } from '@kwian/core/contract/members/profile';
import { maskTaxId } from '@kwian/core/format/identity';
import { HOUR_MS } from '@kwian/core/limits';
import { biddingRefusal } from '@kwian/core/rules/members/verification';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallMarket } from '../../components/account/CallMarket';
import { STATUS_LOOKS } from '../../components/buyer/BuyerStatusBadge';
import { commodityNames } from '../../components/buyer/commodityNames';
import { ProfileAlerts } from '../../components/buyer/ProfileAlerts';
import { TradingLimitRow } from '../../components/buyer/TradingLimitRow';
import { Button } from '../../components/controls/Button';
import { QueryView } from '../../components/data/QueryView';
import { AppText } from '../../components/display/AppText';
import { DetailRow } from '../../components/display/DetailRow';
import { Card } from '../../components/layout/Card';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/layout/Screen';
import { Outcome } from '../../components/states/Outcome';
import { useServerNow } from '../../hooks/connection/useServerNow';
import { useProfile } from '../../hooks/session/useProfile';
import { useFormat } from '../../i18n/useFormat';
import { ConfirmEmailPrompt } from '../account/components/ConfirmEmailPrompt';

function Standing({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const nowMs = useServerNow(HOUR_MS);
  const { status } = profile;
  const { companyName } = profile.approvedDetails ?? profile;
  const openCommodities = COMMODITIES.filter(
    commodity => !biddingRefusal(profile, commodity, nowMs),
  );

  function getMessage(): string {
    if (status !== 'verified') return t(`profile.standing.${status}.message`);
    if (openCommodities.length === 0)
      return t('profile.standing.verified.closed');
    return t('profile.standing.verified.message', {
      commodities: commodityNames(openCommodities, t),
    });
  }

  const browse = {
    label: t(
      status === 'suspended'
        ? 'profile.standing.orders'
        : 'profile.standing.browse',
    ),
    onPress: (): void =>
      navigation.navigate(
        'Tabs',
        {
          screen: status === 'suspended' ? 'Orders' : 'Auctions',
        },
        { pop: true },
      ),
  };
  const edit = {
    label: t(
      status === 'rejected' ? 'profile.standing.correct' : 'profile.edit.title',
    ),
    onPress: (): void => navigation.navigate('EditProfile'),
  };
  const [first, second] =
    status === 'rejected' ? [edit, browse] : [browse, edit];

  return (
    <>
      <ScreenBody>
        <View aria-live="polite" collapsable={false}>
          <Outcome
            {...STATUS_LOOKS[status]}
            title={t(`profile.standing.${status}.title`)}
            message={getMessage()}
          >
            <ProfileAlerts profile={profile} />
            <Card variant="filled">
              <AppText variant="title">{companyName}</AppText>
              <DetailRow
                label={t('profile.field.taxId')}
                value={maskTaxId(profile.taxId)}
              />
              {status === 'verified' ? (
                <>
                  <DetailRow
                    label={t('profile.standing.mayBidOn')}
                    value={commodityNames(profile.approvedCommodities, t)}
                  />
                  <TradingLimitRow limitTHB={profile.limitTHB} />
                </>
              ) : (
                <DetailRow
                  label={t('profile.standing.submitted')}
                  value={format.time(profile.submittedAt, 'dateTime')}
                />
              )}
            </Card>
            <ConfirmEmailPrompt />
            <CallMarket flush />
          </Outcome>
        </View>
      </ScreenBody>
      <ScreenFooter>
        <Button {...first} />
        <Button {...second} variant="link" />
      </ScreenFooter>
    </>
  );
}

/** The holding screen after a submission, which turns into each later status as it arrives. */
export function AwaitingVerificationScreen(): ReactElement {
  const query = useProfile();
  return (
    <Screen scroll={false}>
      <QueryView query={query}>
        {profile => profile && <Standing profile={profile} />}
      </QueryView>
    </Screen>
  );
}
