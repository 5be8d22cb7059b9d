import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import type { SignInRoutes } from '@/navigation/routes/accountRoutes';
import { navigatorTheme } from '@/theme';

import { AcceptInvitationScreen } from '../screens/AcceptInvitationScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';

const Stack = createStackNavigator<{ Welcome: undefined } & SignInRoutes>();

/** The screens of a device that has no session. */
export function WelcomeNavigator() {
  return (
    <NavigationContainer theme={navigatorTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
