import type { Quote } from '@kwian/core/contract/events';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../../../hooks/app/useServices';
import { invalidateQueries } from '../../../store/invalidateQueries';

const isSale = ({ status, coveredT }: Quote): boolean =>
  status === 'closed' && coveredT > 0;

/** Keeps clearing prices current while a screen is in front. A close is announced only as a quote. */
export function useFreshPrices(): void {
  const { realtime } = useServices();
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void =>
        void invalidateQueries(client, { areas: ['symbols'] });
      const stopListening = realtime.on('market:quotes', quotes => {
        if (quotes.some(isSale)) refresh();
      });
      const leave = realtime.joinMarket(refresh);
      return () => {
        stopListening();
        leave();
      };
    }, [realtime, client]),
  );
}
