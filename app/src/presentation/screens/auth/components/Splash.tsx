import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gradient } from '../../../components/display/Gradient';
import { Mark } from '../../../components/display/Mark';

/** Carries the launch screen on while the phone's storage is read. */
export function Splash(): ReactElement {
  return (
    <Gradient style={styles.splash}>
      <Mark size={96} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
