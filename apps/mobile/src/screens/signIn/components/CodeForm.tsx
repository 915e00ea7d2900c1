import {zodResolver} from '@hookform/resolvers/zod';
import {CODE_LIMITS, signInCodeSchema, type CodeDelivery} from '@wellness/core';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {Button, Card, ErrorText, FormField, Text} from '#/components';
import {askForCode, changeEmail, signInWithCode} from '#/hooks/account';
import {failureCode, showToast, useServerCall} from '#/hooks/feedback';

const resolver = zodResolver(z.object({code: signInCodeSchema}));

// Stops a run of impatient taps from using up the hour's codes.
const RESEND_PAUSE_MS = 30_000;

export function CodeForm({email, delivery}: CodeDelivery & {email: string}) {
  const {t} = useTranslation(['signIn', 'errors']);
  const {control, handleSubmit, reset} = useForm({
    resolver,
    defaultValues: {code: ''},
  });
  const [justResent, setJustResent] = useState(false);
  const [wrongTries, setWrongTries] = useState(0);
  const signIn = useServerCall((code: string) =>
    signInWithCode(email, code).catch((error: unknown) => {
      const isShort = code.length === CODE_LIMITS.shortDigits;
      if (isShort && failureCode(error) === 'invalid_code')
        setWrongTries(tries => tries + 1);
      throw error;
    }),
  );
  // The last wrong try is answered like the others, but no further one can succeed.
  const signInFailure =
    signIn.failure && wrongTries >= CODE_LIMITS.tries
      ? t('errors:too_many_tries')
      : signIn.failure;
  const resend = useServerCall(async () => {
    signIn.reset();
    await askForCode(email);
    setWrongTries(0);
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
      <ErrorText>{signInFailure ?? resend.failure}</ErrorText>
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
          onPress={changeEmail}
        />
      </View>
    </Card>
  );
}
