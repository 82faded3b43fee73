import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Section } from '../../../components/layout/Section';

/** What a market needs before its first lot can be offered. */
export function FirstSteps(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card variant="filled">
      <Section title={t('admin.opening.title')} gap="none">
        <ListRow
          flush
          title={t('admin.opening.symbols')}
          subtitle={t('admin.opening.symbolsHint')}
          onPress={() => navigation.navigate('AdminSymbols')}
        />
        <Divider />
        <ListRow
          flush
          title={t('admin.opening.cooperative')}
          subtitle={t('admin.opening.cooperativeHint')}
          onPress={() => navigation.navigate('AdminRegisterCooperative')}
        />
      </Section>
    </Card>
  );
}
