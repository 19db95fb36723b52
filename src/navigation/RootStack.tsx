import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Mishap } from '@/components/Mishap';
import { palette } from '@/theme';

import type { RootStackParamList, RouteName } from './routes';
import { ROUTE_NAMES, SCREENS } from './screenTable';
import { warmUp } from './warmUp';
import { webAddresses } from './webAddresses';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** On iOS a drag that starts near the edge would otherwise swipe these screens away. */
const DRAG_SCREENS: RouteName[] = ['PickPrimes', 'PickComposites', 'Guided'];

export function RootStack({ onReady }: { onReady: () => void }): ReactNode {
  useEffect(warmUp, []);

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
        {ROUTE_NAMES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={SCREENS[name]}
            options={{ gestureEnabled: !DRAG_SCREENS.includes(name) }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
