import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useStage } from './stage';

/** Lands a buyer who has just sent their profile on the holding screen, with the market behind it. */
export function AfterProfileSetup({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  const stage = useStage();
  const previous = useRef(stage);
  useEffect(() => {
    if (previous.current === 'newBuyer' && stage === 'member') {
      navigation.navigate('AwaitingVerification');
    }
    previous.current = stage;
  }, [navigation, stage]);
  return <>{children}</>;
}
