import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../controls/ListRow';

const DOCUMENTS = [
  { document: 'terms', icon: ScrollText },
  { document: 'privacy', icon: Lock },
] as const;

export function LegalRows({ flush }: { flush?: boolean }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return DOCUMENTS.map(({ document, icon }) => (
    <ListRow
      key={document}
      flush={flush}
      icon={icon}
      title={t(`profile.legal.${document}`)}
      onPress={() => navigation.navigate('Terms', { document })}
    />
  ));
}
