import {zodResolver} from '@hookform/resolvers/zod';
import {signInCodeSchema, type CodeDelivery} from '@wellness/core';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {Button, Card, ErrorText, FormField, Text} from '#/components';
import {requestSignInCode, signInWithCode} from '#/hooks/account';
import {showToast, useServerCall} from '#/hooks/feedback';
import {useLocale} from '#/hooks/language';

const resolver = zodResolver(z.object({code: signInCodeSchema}));

// Stops a run of impatient taps from using up the hour's codes.
const RESEND_PAUSE_MS = 30_000;

export type SentCode = CodeDelivery & {email: string};

export function CodeForm({
  email,
  delivery,
  onChangeEmail,
}: SentCode & {onChangeEmail: () => void}) {
  const {t} = useTranslation('signIn');
  const locale = useLocale();
  const {control, handleSubmit, reset} = useForm({
    resolver,
    defaultValues: {code: ''},
  });
  const [justResent, setJustResent] = useState(false);
  const signIn = useServerCall((code: string) => signInWithCode(email, code));
  const resend = useServerCall(async () => {
    signIn.reset();
    await requestSignInCode(email, locale);
    reset();
    setJustResent(true);
    showToast(t('resent'));
  });
  const submit = handleSubmit(({code}) => signIn.run(code));

  useEffect(() => {
    const pause = setTimeout(() => setJustResent(false), RESEND_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [justResent]);

  return (
    <Card main>
      <Text variant="label">{t(`sentTo.${delivery}`, {email})}</Text>
      <FormField
        control={control}
        name="code"
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <ErrorText>{signIn.failure ?? resend.failure}</ErrorText>
      <Button label={t('signIn')} busy={signIn.busy} onPress={submit} />
      <View className="flex-row flex-wrap justify-around">
        <Button
          variant="plain"
          label={t('resend')}
          busy={resend.busy}
          disabled={justResent}
          onPress={resend.run}
        />
        <Button
          variant="plain"
          label={t('changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </Card>
  );
}
