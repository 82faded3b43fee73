import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { InputBox, useInputStyles, type InputProps } from './InputBox';

interface SearchFieldProps extends InputProps {
  /** Also the placeholder, unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  ...input
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useInputStyles();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...input}
      before={
        <View style={styles.before}>
          <Icon icon={Search} color="muted" />
        </View>
      }
      after={
        input.value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            color="muted"
            onPress={() => input.onChangeText('')}
          />
        )
      }
    />
  );
}
