import type { ReactElement } from 'react';
import type { Tone } from '../../theme/colors';
import { makeStyles } from '../../theme/theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import type { Action } from '../display/Callout';
import type { IconShape } from '../display/Icon';
import { IconDisc } from '../display/IconDisc';
import { Stack } from '../layout/Stack';

interface EmptyStateProps {
  icon: IconShape;
  tone?: Tone;
  title?: string;
  /** Says what to do next. */
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="gutter" align="center" justify="center" style={styles.empty}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <Stack gap="xs" style={styles.words}>
        {title ? (
          <AppText variant="section" align="center" role="heading">
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </Stack>
      {action && <Button variant="secondary" small {...action} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  empty: { flexGrow: 1, padding: space.xxl },
  words: { alignSelf: 'stretch' },
}));
