import { makeStyles } from '../../../theme/theme';

/** Two buttons that share a row on a small phone. */
export const useButtonRowStyles = makeStyles(({ space }) => ({
  main: { flex: 1, paddingHorizontal: space.sm },
  side: { minWidth: '25%', maxWidth: '42%', paddingHorizontal: 14 },
}));
