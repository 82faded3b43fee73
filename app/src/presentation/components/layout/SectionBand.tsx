import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';

/** The grey band, from edge to edge, that heads a group in a list. */
export function SectionBand({ title }: { title: string }): ReactElement {
  return (
    <View style={useStyles().band}>
      <AppText variant="label" weight="heavy" color="label" role="heading">
        {title}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  band: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
  },
}));
