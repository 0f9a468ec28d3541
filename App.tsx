import { QueryClientProvider } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { Linking } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationHost } from './src/components/ConfirmationHost';
import { ThemeProvider } from './src/components/ThemeProvider';
import { ToastHost } from './src/components/ToastHost';
import { SessionSwitch } from './src/navigation/SessionSwitch';
import type { PlatformServices } from './src/platform';
import { queryClient } from './src/services/queryClient';
import { startApp } from './src/startApp';

export function App(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider>
          <SessionSwitch />
          <ConfirmationHost />
          <ToastHost />
        </ThemeProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

/** Each phone entry point calls this once, with its own implementation of the device features. */
export function createApp(platform: PlatformServices): ComponentType {
  startApp(platform, () => Linking.getInitialURL()).catch(platform.reportError);
  return App;
}
