import type {
  BuyerFile,
  IdentifierKind,
} from '@kwian/core/contract/admin/buyers';
import { StackActions, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/controls/ListRow';
import { Callout } from '../../../../components/display/Callout';
import { useFormat } from '../../../../i18n/useFormat';
import { duplicateFlag } from '../flags';

export function Duplicates({
  buyer,
}: {
  buyer: BuyerFile;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const flag = duplicateFlag(buyer);
  if (!flag) return null;
  const { erasedMatch } = buyer;
  const describeShares = (kinds: IdentifierKind[]): string =>
    format.join(...kinds.map(kind => t(`admin.review.shares.${kind}`)));
  return (
    <Callout icon={Flag} tone={flag.tone} message={t(flag.label)}>
      {erasedMatch && (
        <ListRow
          flush
          title={t('admin.review.erasedMatch', {
            date: format.time(erasedMatch.erasedAt, 'date'),
          })}
          subtitle={describeShares(erasedMatch.shares)}
        />
      )}
      {buyer.duplicates.map(({ userId, companyName, status, shares }) => (
        <ListRow
          key={userId}
          flush
          title={companyName}
          subtitle={format.join(
            t(`profile.status.${status}`),
            describeShares(shares),
          )}
          onPress={() =>
            navigation.dispatch(StackActions.push('AdminBuyer', { userId }))
          }
        />
      ))}
    </Callout>
  );
}
