import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Mishap } from '@/components/Mishap';
import { HomeScreen } from '@/screens/HomeScreen';
import { palette } from '@/theme';

import { LaterScreen, LaterScreensLoader } from './LaterScreen';
import { LATER_ROUTES, type RootStackParamList, type RouteName } from './routes';
import { webAddresses } from './webAddresses';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** On iOS a drag that starts near the edge would otherwise swipe these screens away. */
const DRAG_SCREENS: RouteName[] = ['PickPrimes', 'PickComposites', 'Guided'];

export function RootStack({ onReady }: { onReady: () => void }): ReactNode {
  return (
    <NavigationContainer
      linking={webAddresses}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: palette.background },
        }}
        screenLayout={({ navigation, children }) => (
          <ErrorBoundary
            FallbackComponent={Mishap}
            onReset={() => navigation.reset({ routes: [{ name: 'Home' }] })}
          >
            {children}
          </ErrorBoundary>
        )}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        {LATER_ROUTES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={LaterScreen}
            options={{ gestureEnabled: !DRAG_SCREENS.includes(name) }}
          />
        ))}
      </Stack.Navigator>
      <LaterScreensLoader />
    </NavigationContainer>
  );
}
