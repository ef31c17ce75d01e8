import { darkTheme, lightTheme, ThemeContext, ToastProvider, useBundledFonts } from '@rootling/ui';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { StorageNotice } from './components/common/StorageNotice';
import { ServicesContext } from './context/ServicesContext';
import { useBackgroundTasks } from './hooks/useBackgroundTasks';
import { useObservable } from './hooks/useObservable';
import { useStartup } from './hooks/useStartup';
import { createI18n } from './locales';
import { RootNavigator } from './navigation/RootNavigator';
import { StartupProblemScreen } from './screens/StartupProblem/StartupProblemScreen';
import type { Adapters } from './services/interfaces';
import type { Preferences, Services } from './services/openServices';

function ThemedRoot({ preference, children }: { preference: Preferences['theme']; children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme();
  const theme = (preference === 'system' ? systemScheme : preference) === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: theme.colors.page }}>{children}</View>
    </ThemeContext>
  );
}

function BackgroundTasks(): null {
  useBackgroundTasks();
  return null;
}

function createQueryClient({ account }: Services): QueryClient {
  // Offline, a request must fail with "needs connection" rather than wait.
  const options = { networkMode: 'always', retry: false } as const;
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });
  // One learner's replies must not be shown to the next.
  account.workspace.subscribe(() => queryClient.removeQueries());
  return queryClient;
}

function ReadyApp({ services }: { services: Services }): ReactElement {
  const { theme } = useObservable(services.preferences);
  const [queryClient] = useState(() => createQueryClient(services));
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ThemedRoot preference={theme}>
          <ToastProvider>
            <BackgroundTasks />
            <StorageNotice />
            <RootNavigator />
          </ToastProvider>
        </ThemedRoot>
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function createApp(adapters: Adapters): ComponentType {
  const i18n = createI18n();
  return function App(): ReactElement | null {
    const hasFonts = useBundledFonts();
    const { state, restart } = useStartup(adapters, i18n);
    if (!hasFonts || state.stage === 'loading') return null;
    return (
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {state.stage === 'ready' ? (
            <ReadyApp services={state.services} />
          ) : (
            <ThemedRoot preference="system">
              <StartupProblemScreen problem={state.stage} onRestart={restart} />
            </ThemedRoot>
          )}
        </SafeAreaProvider>
      </I18nextProvider>
    );
  };
}
