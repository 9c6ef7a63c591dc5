import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useStore } from 'zustand';
import { getLocale } from '../i18n/locale';
import { DARK_THEME, LIGHT_THEME } from '../theme/tokens';
import type { Services } from '../types/services';
import { RefusalStoreContext, ServicesContext, SettingsStoreContext } from './contexts';
import { createQueryClient } from './queryClient';
import { createRefusalStore } from './refusalStore';
import { createSettingsStore } from './settingsStore';

/** Provides the services and stores, and the language and theme that the settings select. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [settingsStore] = useState(() => createSettingsStore(services));
  const [refusalStore] = useState(() => createRefusalStore(services));
  const [queryClient] = useState(createQueryClient);
  const language = useStore(settingsStore, settings => settings.language);
  const themeMode = useStore(settingsStore, settings => settings.themeMode);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';

  return (
    <ServicesContext value={services}>
      <SettingsStoreContext value={settingsStore}>
        <RefusalStoreContext value={refusalStore}>
          <QueryClientProvider client={queryClient}>
            <I18nextProvider i18n={getLocale(language).i18n}>
              <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
                <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
                {children}
              </ThemeProvider>
            </I18nextProvider>
          </QueryClientProvider>
        </RefusalStoreContext>
      </SettingsStoreContext>
    </ServicesContext>
  );
}
