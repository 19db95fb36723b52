import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { afterPaint } from '@/hooks/shared/afterPaint';
import { keepFocus } from '@/hooks/shared/keepFocus';
import { ErrorScreen } from '@/screens/ErrorScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { noteShift } from '@/services/input/tapGuard';
import { palette } from '@/theme';

import { linking } from './linking';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** On iOS a drag that starts near the edge would otherwise swipe the screen away. */
const NO_SWIPE = { gestureEnabled: false };

const sorting = (): ComponentType => require('@/screens/SortingScreen').SortingScreen;
const lesson = (): ComponentType => require('@/screens/LessonScreen').LessonScreen;

function noteNewScreen(): void {
  noteShift('rows');
  keepFocus();
}

/** Every screen but Home runs its code on first use. */
export function RootStack({ onReady }: { onReady: () => void }): ReactNode {
  // Every activity animates, so that is made ready while the child is still choosing a tile.
  useEffect(() => afterPaint(() => require('@/components/shared/shapes/AnimatedPath')), []);
  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={onReady}
      onStateChange={noteNewScreen}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: palette.background },
        }}
        screenLayout={({ navigation, children }) => (
          <ErrorBoundary
            FallbackComponent={ErrorScreen}
            onReset={() => navigation.reset({ routes: [{ name: 'Home' }] })}
          >
            {children}
          </ErrorBoundary>
        )}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen
          name="Chart"
          getComponent={() => require('@/screens/ChartScreen').ChartScreen}
        />
        <Stack.Screen
          name="Factorization"
          getComponent={() => require('@/screens/FactorizationScreen').FactorizationScreen}
        />
        <Stack.Screen name="PickPrimes" getComponent={sorting} options={NO_SWIPE} />
        <Stack.Screen name="PickComposites" getComponent={sorting} options={NO_SWIPE} />
        <Stack.Screen name="LcmLesson" getComponent={lesson} />
        <Stack.Screen name="GcfLesson" getComponent={lesson} />
        <Stack.Screen
          name="Guided"
          getComponent={() => require('@/screens/GuidedScreen').GuidedScreen}
          options={NO_SWIPE}
        />
        <Stack.Screen
          name="Progress"
          getComponent={() => require('@/screens/ProgressScreen').ProgressScreen}
        />
        <Stack.Screen
          name="GrownUps"
          getComponent={() => require('@/screens/GrownUpsScreen').GrownUpsScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
