import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Heading, LanguageSwitch, Screen, Text} from '#/components';
import {useWelcome} from '#/hooks/account';
import {CodeForm} from './components/CodeForm';
import {EmailForm} from './components/EmailForm';
import {EndingNotice} from './components/EndingNotice';
import {Sunrise} from './components/Sunrise';

export function WelcomeScreen() {
  const {t} = useTranslation(['signIn', 'common']);
  const {email, delivery, ending} = useWelcome();
  return (
    <Screen>
      <View className="self-end pt-2">
        <LanguageSwitch />
      </View>
      <View className="grow items-center justify-center gap-2 px-4 py-4">
        {!ending && <Sunrise />}
        <Heading variant="display" tone="clay">
          {t('common:appName')}
        </Heading>
        <Text tone="quiet" center>
          {t('tagline')}
        </Text>
      </View>
      <EndingNotice />
      {delivery ? (
        <CodeForm email={email} delivery={delivery} />
      ) : (
        <EmailForm initialEmail={email} />
      )}
    </Screen>
  );
}
