import type { ReactElement } from 'react';
import { AppRoot, type AppProps } from './AppRoot';
import { EditionContext } from './hooks/session/useEdition';
import { BuyerNavigation } from './navigation/BuyerNavigation';
import { useNavigationTheme } from './navigation/useNavigationTheme';

/** Kwian, for buyers and the market's admins. */
export function BuyerApp({ services }: AppProps): ReactElement {
  const theme = useNavigationTheme();
  return (
    <EditionContext value="buyer">
      <AppRoot services={services}>
        <BuyerNavigation theme={theme} documentTitle={{ enabled: false }} />
      </AppRoot>
    </EditionContext>
  );
}
