import { COMMODITIES } from '@kwian/core/contract/common/fields';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/display/AppText';
import { CommodityIcon } from '../../../../components/display/CommodityIcon';
import { Icon } from '../../../../components/display/Icon';
import { Card } from '../../../../components/layout/Card';
import { Row, Stack } from '../../../../components/layout/Stack';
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
