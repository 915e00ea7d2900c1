import type {Locale} from '@wellness/core';
import AppWindow from 'lucide-react-native/icons/app-window';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Provider} from 'react-redux';
import {EmptyState, Surface} from '../src/components';
import {localeChosen} from '../src/state/language';
import {store} from '../src/state/store';

export function OtherTabNotice({locale}: {locale: Locale}) {
  const {t} = useTranslation();
  useEffect(() => void store.dispatch(localeChosen(locale)), [locale]);
  return (
    <Provider store={store}>
      <Surface className="flex-1 justify-center bg-page">
        <EmptyState
          icon={AppWindow}
          title={t('otherTab.title')}
          action={{
            label: t('otherTab.useHere'),
            onPress: () => location.replace('/'),
          }}
        />
      </Surface>
    </Provider>
  );
}
