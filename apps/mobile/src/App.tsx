import '../global.css';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {persistOptions, queryClient} from '#/api/queryCache';
import {EmptyState, Surface, Toasts} from '#/components';
import {CrashBoundary} from '#/components/CrashBoundary';
import {KeyboardProvider} from '#/components/keyboard';
import {Navigator} from '#/navigation/Navigator';
import {startUp} from '#/session/startUp';
import {store} from '#/state/store';

function AfterStartUp() {
  const {t} = useTranslation();
  const [phase, setPhase] = useState<'starting' | 'ready' | 'failed'>(
    'starting',
  );
  useEffect(() => {
    if (phase === 'starting')
      startUp().then(
        () => setPhase('ready'),
        () => setPhase('failed'),
      );
  }, [phase]);

  if (phase === 'failed') {
    return (
      <EmptyState
        icon={HardDrive}
        title={t('readFailed')}
        action={{label: t('retry'), onPress: () => setPhase('starting')}}
      />
    );
  }
  return (
    phase === 'ready' && (
      <CrashBoundary>
        <Navigator />
      </CrashBoundary>
    )
  );
}

export function App() {
  return (
    <GestureHandlerRootView>
      <StatusBar
        barStyle={
          useColorScheme() === 'dark' ? 'light-content' : 'dark-content'
        }
      />
      <SafeAreaProvider>
        <KeyboardProvider>
          <Provider store={store}>
            <PersistQueryClientProvider
              client={queryClient}
              persistOptions={persistOptions}>
              <Surface className="flex-1 justify-center bg-page">
                <AfterStartUp />
                <Toasts />
              </Surface>
            </PersistQueryClientProvider>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
