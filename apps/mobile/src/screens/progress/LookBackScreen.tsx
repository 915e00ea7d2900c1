import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Screen} from '#/components';
import {LookBack} from './components/LookBack';
import {StageCard} from './components/StageCard';

export function LookBackScreen() {
  const {t} = useTranslation(['progress', 'common']);
  const navigation = useNavigation();
  return (
    <Screen
      title={t('lookBack.title')}
      footer={
        <Button label={t('common:done')} onPress={() => navigation.goBack()} />
      }>
      <StageCard />
      <LookBack />
    </Screen>
  );
}
