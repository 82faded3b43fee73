import type { ReactElement } from 'react';
import { AppRoot, type AppProps } from './AppRoot';
import { EditionContext } from './hooks/session/useEdition';
import { CoopNavigation } from './navigation/CoopNavigation';
import { useNavigationTheme } from './navigation/useNavigationTheme';

/** Kwian Co-op, for the staff of cooperatives. */
export function CoopApp({ services }: AppProps): ReactElement {
  const theme = useNavigationTheme();
  return (
    <EditionContext value="coop">
      <AppRoot services={services}>
        <CoopNavigation theme={theme} documentTitle={{ enabled: false }} />
      </AppRoot>
    </EditionContext>
  );
}
