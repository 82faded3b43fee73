import { formatPhone } from '@kwian/core/format/identity';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { ListRow } from '../controls/ListRow';
import { useCallMarket } from './useCallMarket';

/** Shows nothing where the operator has set no number. */
export function CallMarket({
  flush,
}: {
  flush?: boolean;
}): ReactElement | null {
  const call = useCallMarket();
  if (!call) return null;
  return (
    <ListRow
      flush={flush}
      icon={Phone}
      title={call.label}
      subtitle={formatPhone(call.phone)}
      onPress={call.onPress}
    />
  );
}
