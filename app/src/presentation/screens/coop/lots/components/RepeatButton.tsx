import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  type ButtonProps,
} from '../../../../components/controls/Button';

/** Opens the review of a new lot on the terms of `auctionId`. */
export function RepeatButton({
  auctionId,
  variant,
}: Pick<ButtonProps, 'variant'> & { auctionId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon={Copy}
      label={t('coop.lot.repeat')}
      onPress={() =>
        navigation.navigate('OfferWizard', { repeatAuctionId: auctionId })
      }
    />
  );
}
