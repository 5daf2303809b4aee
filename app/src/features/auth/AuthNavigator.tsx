import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTheme } from '../../ui/theme';
import type { AuthRoutes } from './authRoutes';
import { SetPasswordScreen } from './SetPasswordScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

const { Navigator, Screen } = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme}>
      <Navigator
        screenOptions={{
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
          headerStyle: { backgroundColor: colors.background },
          headerTintColor: colors.text,
        }}
      >
        <Screen name="SignIn" component={SignInScreen} options={{ headerShown: false, title: 'Sign-in' }} />
        <Screen
          name="SignInCode"
          getComponent={() => SignInCodeScreen}
          options={{ title: 'Check your e-mail' }}
        />
        <Screen
          name="SetPassword"
          getComponent={() => SetPasswordScreen}
          options={{ title: 'Choose a password' }}
        />
      </Navigator>
    </NavigationContainer>
  );
}
