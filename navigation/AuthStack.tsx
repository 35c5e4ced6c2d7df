import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { SetPasswordScreen } from '@/src/auth/SetPasswordScreen';
import { SignInCodeScreen } from '@/src/auth/SignInCodeScreen';
import { SignInScreen } from '@/src/auth/SignInScreen';

import type { AuthRoutes } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthStack(): ReactNode {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
    </Stack.Navigator>
  );
}
