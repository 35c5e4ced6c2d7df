import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useUserQuery } from '@/hooks/queries/user';
import { createQueryClient } from '@/hooks/session/queryClient';
import { SessionContext } from '@/hooks/session/useSession';
import { useSessionState } from '@/hooks/session/useSessionState';
import { useColors } from '@/hooks/useColors';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';
import { OnboardingScreen } from '@/src/onboarding/OnboardingScreen';
import { ProfileLoadingScreen } from '@/src/profile/ProfileLoadingScreen';

import { AuthStack } from './AuthStack';
import { MainStack } from './MainStack';

function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  useHideSplashScreen();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}

function SignedInRoutes(): ReactNode {
  const userQuery = useUserQuery();
  if (userQuery.data === undefined) {
    return <ProfileLoadingScreen query={userQuery} />;
  }
  return userQuery.data ? <MainStack /> : <OnboardingScreen />;
}

export function RootNavigator(): ReactNode {
  const state = useSessionState();
  const [signedOutQueryClient] = useState(createQueryClient);

  switch (state.status) {
    case 'loading':
      return <Screen />;
    case 'signedOut':
      return (
        <QueryClientProvider client={signedOutQueryClient}>
          <ThemedNavigationContainer>
            <AuthStack />
          </ThemedNavigationContainer>
        </QueryClientProvider>
      );
    case 'signedIn':
      return (
        <SessionContext value={state.session}>
          <QueryClientProvider client={state.session.queryClient}>
            <ThemedNavigationContainer>
              <SignedInRoutes />
            </ThemedNavigationContainer>
          </QueryClientProvider>
        </SessionContext>
      );
  }
}
