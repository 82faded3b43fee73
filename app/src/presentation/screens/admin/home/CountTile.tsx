import type { ReactElement } from 'react';
import { AppText } from '../../../components/display/AppText';
import type { IconShape } from '../../../components/display/Icon';
import { IconDisc } from '../../../components/display/IconDisc';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Stack';
import { Bone } from '../../../components/states/Skeleton';
import { useFormat } from '../../../i18n/useFormat';
import { makeStyles } from '../../../theme/theme';

interface CountTileProps {
  label: string;
  icon: IconShape;
  /** Absent until it has loaded. */
  count: number | undefined;
  onPress: () => void;
}

export function CountTile({
  label,
  icon,
  count,
  onPress,
}: CountTileProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  return (
    <Card
      aria-label={count === undefined ? label : `${label}: ${count}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Row justify="space-between" style={styles.figure}>
        <IconDisc icon={icon} tone={count ? 'info' : 'neutral'} />
        {count === undefined ? (
          <Bone width={32} height={28} />
        ) : (
          <AppText variant="hero" color={count ? 'primary' : 'muted'}>
            {format.number(count)}
          </AppText>
        )}
      </Row>
      <AppText variant="label" color="label">
        {label}
      </AppText>
    </Card>
  );
}

const useStyles = makeStyles(({ size }) => ({
  tile: { flexBasis: '40%', flexGrow: 1 },
  figure: { minHeight: size.touch },
}));
