import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { RequestAccessScreen } from '../screens/auth/RequestAccessScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { navigationTheme, Stack } from './stack';

export function SignedOutNavigator(): ReactNode {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="RequestAccess" component={RequestAccessScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
