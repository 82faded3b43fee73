import { COMMODITIES } from '@kwian/core/contract/fields';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { CommodityIcon } from '../../../../components/common/CommodityIcon';
import { Icon } from '../../../../components/common/Icon';
import { Row, Stack } from '../../../../components/common/Stack';
import { WizardStep } from '../../../../components/wizard/WizardStep';
import { makeStyles } from '../../../../theme/theme';
import { chooseCommodity } from '../moves';
import type { StepProps } from './stepProps';

export function CommodityStep({
  frame,
  draft,
  onChange,
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <WizardStep frame={frame} question={t('offer.commodity.question')}>
      <Stack>
        {COMMODITIES.map(commodity => {
          const isChosen = commodity === draft.commodity;
          return (
            <Card
              key={commodity}
              style={isChosen && styles.chosen}
              onPress={() => onChange(chooseCommodity(draft, commodity))}
            >
              <Row gap="gutter">
                <CommodityIcon commodity={commodity} size={64} />
                <Stack gap="none" fill>
                  <AppText variant="section">
                    {t(`common.commodity.${commodity}`)}
                  </AppText>
                  <AppText variant="caption" color="muted">
                    {t(`offer.commodity.${commodity}`)}
                  </AppText>
                </Stack>
                <Icon
                  icon={isChosen ? CircleCheck : ChevronRight}
                  color={isChosen ? 'primary' : 'outline'}
                />
              </Row>
            </Card>
          );
        })}
      </Stack>
    </WizardStep>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chosen: { borderColor: colors.primary },
}));
