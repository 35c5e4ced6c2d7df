import '@/i18n';

import { ApplicationProvider } from '@ui-kitten/components';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { mapping, themes } from '@/constants/theme/eva';
import { DependenciesContext, type Dependencies } from '@/dependencies';
import { AppearanceContext, useAppearanceState } from '@/hooks/useAppearance';
import { RootNavigator } from '@/navigation/RootNavigator';

function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppearanceState();
  return (
    <AppearanceContext value={appearance}>
      <StatusBar barStyle={appearance.colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ApplicationProvider mapping={mapping} theme={themes[appearance.colorScheme]}>
        {children}
      </ApplicationProvider>
    </AppearanceContext>
  );
}

export default function App({ dependencies }: { dependencies: Dependencies }): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}
