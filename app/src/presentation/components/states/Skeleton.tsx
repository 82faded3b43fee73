import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';

interface BoneProps {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
}

/** One grey block, where something is about to appear. */
export function Bone({
  width = '100%',
  height = 14,
  round,
}: BoneProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.bone, round && styles.round, { width, height }]} />
  );
}

function RowShape(): ReactElement {
  return (
    <Row gap="md">
      <Bone width={40} height={40} round />
      <Stack gap="sm" fill>
        <Bone width="45%" />
        <Bone width="80%" height={10} />
      </Stack>
    </Row>
  );
}

function CardShape(): ReactElement {
  return (
    <Card>
      <RowShape />
      <Row justify="space-between">
        <Bone width="40%" />
        <Bone width={96} height={32} round />
      </Row>
    </Card>
  );
}

function SectionShape(): ReactElement {
  return (
    <Stack>
      <Bone width="50%" height={20} />
      <Bone height={104} />
      <Bone width="85%" />
    </Stack>
  );
}

const SHAPES = { rows: RowShape, cards: CardShape, detail: SectionShape };

interface SkeletonProps {
  layout?: keyof typeof SHAPES;
  count?: number;
}

/** The outline of a list or a detail that is loading. It brings its own gutter. */
export function Skeleton({
  layout = 'detail',
  count = layout === 'rows' ? 7 : 3,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const Shape = SHAPES[layout];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}
    >
      {Array.from({ length: count }, (_, index) => (
        <Shape key={index} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  skeleton: {
    flexShrink: 1,
    gap: space.field,
    padding: space.gutter,
    overflow: 'hidden',
  },
  bone: {
    borderRadius: radius.small,
    backgroundColor: colors.border,
    opacity: 0.7,
  },
  round: { borderRadius: radius.pill },
}));
