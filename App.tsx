import { Lexend_400Regular } from '@expo-google-fonts/lexend/400Regular';
import { Lexend_600SemiBold } from '@expo-google-fonts/lexend/600SemiBold';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ViewportProvider } from '@/components/shared/layout/ViewportProvider';
import { RootStack } from '@/navigation/RootStack';
import { useStore } from '@/store';
import { typeface } from '@/theme';

void SplashScreen.preventAutoHideAsync();

// Loading starts before the first render. If a font fails, the system's typeface stands in.
const launch = Promise.allSettled([
  loadFonts({ [typeface.regular]: Lexend_400Regular, [typeface.bold]: Lexend_600SemiBold }),
  useStore.getState().load(),
]);

export default function App(): ReactNode {
  const [ready, setReady] = useState(false);

  useEffect(() => {
    void launch.then(() => setReady(true));
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <ViewportProvider>{ready && <RootStack onReady={SplashScreen.hide} />}</ViewportProvider>
    </SafeAreaProvider>
  );
}
