import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../theme/theme';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles(({ colors }) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
