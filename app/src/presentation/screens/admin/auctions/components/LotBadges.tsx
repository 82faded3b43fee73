import type { LotFlags } from '@kwian/core/contract/admin/auctions';
import Flag from 'lucide-react-native/icons/flag';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components/display/Badge';
import { Row } from '../../../../components/layout/Stack';
import { makeStyles } from '../../../../theme/theme';

interface LotBadgesProps {
  flags: LotFlags | undefined;
  needsRepair: boolean;
}

export function LotBadges({
  flags,
  needsRepair,
}: LotBadgesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs" style={useStyles().badges}>
      {needsRepair && (
        <Badge
          tone="danger"
          icon={Wrench}
          label={t('adminAuctions.repair.needed')}
        />
      )}
      {flags?.shelter && (
        <Badge
          tone="warning"
          icon={Flag}
          label={t('adminAuctions.flags.shelter')}
        />
      )}
      {flags && flags.matches.length > 0 && (
        <Badge
          tone="warning"
          icon={Flag}
          label={t('adminAuctions.flags.match')}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ space }) => ({
  badges: { paddingTop: space.xs },
}));
