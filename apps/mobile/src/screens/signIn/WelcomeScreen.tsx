import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Heading, LanguageSwitch, Screen, Text} from '#/components';
import {CodeForm, type SentCode} from './components/CodeForm';
import {EmailForm} from './components/EmailForm';
import {Sunrise} from './components/Sunrise';

export function WelcomeScreen() {
  const {t} = useTranslation(['signIn', 'common']);
  const [sent, setSent] = useState<SentCode | null>(null);
  const [lastEmail, setLastEmail] = useState('');
  return (
    <Screen>
      <View className="self-end pt-2">
        <LanguageSwitch />
      </View>
      <View className="grow items-center justify-center gap-2 px-4 py-4">
        <Sunrise />
        <Heading variant="display" tone="clay">
          {t('common:appName')}
        </Heading>
        <Text tone="quiet" center>
          {t('tagline')}
        </Text>
      </View>
      {sent ? (
        <CodeForm
          {...sent}
          onChangeEmail={() => {
            setLastEmail(sent.email);
            setSent(null);
          }}
        />
      ) : (
        <EmailForm initialEmail={lastEmail} onSent={setSent} />
      )}
    </Screen>
  );
}
