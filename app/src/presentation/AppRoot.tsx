import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Services } from '../domain/services';
import { ErrorBoundary } from './components/states/ErrorBoundary';
import { useObservable } from './hooks/app/useObservable';
import { useRetainedRuntime } from './hooks/app/useRuntime';
import { ServicesContext, useServices } from './hooks/app/useServices';
import { PhotoScope } from './photos/PhotoScope';
import { Splash } from './screens/auth/components/Splash';
import { createQueryClient } from './store/queryClient';
import { useTheme } from './theme/theme';
import { UserScope } from './UserScope';

function SessionScope({ children }: { children: ReactNode }): ReactElement {
  const session = useObservable(useServices().session.state);
  const [visitorClient] = useState(createQueryClient);

  switch (session.status) {
    case 'restoring':
      return <Splash />;
    case 'signedOut':
      return (
        <QueryClientProvider client={visitorClient}>
          {children}
        </QueryClientProvider>
      );
    case 'signedIn':
      return (
        <UserScope
          key={session.user.id}
          user={session.user}
          storage={session.storage}
          whileRestoring={<Splash />}
        >
          <PhotoScope storage={session.storage} whileRestoring={<Splash />}>
            {children}
          </PhotoScope>
        </UserScope>
      );
  }
}

export interface AppProps {
  services: Services;
}

/** What both apps stand on. Its children are mounted afresh for each sign-in and sign-out. */
export function AppRoot({
  services,
  children,
}: AppProps & { children: ReactNode }): ReactElement {
  const { dark } = useTheme();
  useRetainedRuntime(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
        <ServicesContext value={services}>
          <ErrorBoundary>
            <SessionScope>{children}</SessionScope>
          </ErrorBoundary>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
