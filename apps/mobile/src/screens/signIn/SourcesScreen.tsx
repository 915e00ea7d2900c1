import {useTranslation} from 'react-i18next';
import {Screen} from '#/components';
import {NoticeAndSources} from './components/NoticeAndSources';

export function SourcesScreen() {
  const {t} = useTranslation('profile');
  return (
    <Screen title={t('sources')}>
      <NoticeAndSources />
    </Screen>
  );
}
