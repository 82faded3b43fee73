import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import type { Profile } from '@kwian/core/contract/members/profile';
import { formatPhone, maskTaxId } from '@kwian/core/format/identity';
import Building from 'lucide-react-native/icons/building';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BuyerStatusBadge } from '../../../components/buyer/BuyerStatusBadge';
import { ProfileAlerts } from '../../../components/buyer/ProfileAlerts';
import { TradingLimitRow } from '../../../components/buyer/TradingLimitRow';
import { AppText } from '../../../components/display/AppText';
import { Badge } from '../../../components/display/Badge';
import { DetailBlock } from '../../../components/display/DetailBlock';
import { DetailRow } from '../../../components/display/DetailRow';
import { IconDisc } from '../../../components/display/IconDisc';
import { Card } from '../../../components/layout/Card';
import { Row, Stack } from '../../../components/layout/Stack';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useProfile } from '../../../hooks/session/useProfile';
import { useUser } from '../../../hooks/session/useUser';
import { makeStyles } from '../../../theme/theme';
import { useEmailSettings } from '../hooks/useEmailSettings';

const ROLE_ICONS = { buyer: Building, admin: ShieldCheck, seller: Warehouse };

function ProfileFacts({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="filled">
      <DetailRow
        label={t('profile.field.taxId')}
        value={maskTaxId(profile.taxId)}
      />
      <DetailRow
        label={t('account.contact')}
        value={(profile.approvedDetails ?? profile).contactName}
        hint={formatPhone(profile.phone)}
      />
      <TradingLimitRow limitTHB={profile.limitTHB} />
      <DetailBlock label={t('profile.field.address')} value={profile.address} />
    </Card>
  );
}

/** Who is signed in, and for which company or cooperative. */
export function Identity(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { role, email: emailAtSignIn } = useUser();
  const email = useEmailSettings().data?.email ?? emailAtSignIn;
  const { data: profile } = useProfile();
  const { data: cooperative } = useApiQuery(
    cooperativeRoutes.mine,
    {},
    { enabled: role === 'seller' },
  );
  const roleName = t(`account.role.${role}`);
  return (
    <Stack style={styles.identity}>
      <Row gap="md">
        <IconDisc icon={ROLE_ICONS[role]} size={56} />
        <Stack gap="none" align="flex-start" fill>
          <AppText variant="section">
            {(profile?.approvedDetails ?? profile)?.companyName ??
              cooperative?.name ??
              roleName}
          </AppText>
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.email}
          >
            {email}
          </AppText>
          {profile && <BuyerStatusBadge status={profile.status} />}
          {cooperative && <Badge label={roleName} tone="info" />}
        </Stack>
      </Row>
      {profile && <ProfileAlerts profile={profile} />}
      {profile && <ProfileFacts profile={profile} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  identity: { padding: space.gutter, paddingTop: space.xs },
  email: { maxWidth: '100%', marginBottom: space.xs },
}));
