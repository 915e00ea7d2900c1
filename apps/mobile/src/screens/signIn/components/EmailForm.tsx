import {zodResolver} from '@hookform/resolvers/zod';
import {emailSchema} from '@wellness/core';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button, Card, ErrorText, FormField} from '#/components';
import {askForCode, enterEarlierCode} from '#/hooks/account';
import {useServerCall} from '#/hooks/feedback';

const resolver = zodResolver(z.object({email: emailSchema}));

export function EmailForm({initialEmail}: {initialEmail: string}) {
  const {t} = useTranslation('signIn');
  const {control, handleSubmit} = useForm({
    resolver,
    defaultValues: {email: initialEmail},
  });
  const request = useServerCall(askForCode);
  const submit = handleSubmit(({email}) => request.run(email));
  return (
    <Card main>
      <FormField
        control={control}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorText>{request.failure}</ErrorText>
      <Button label={t('requestCode')} busy={request.busy} onPress={submit} />
      {request.failure !== null && (
        <Button
          variant="plain"
          label={t('haveCode')}
          onPress={handleSubmit(({email}) => enterEarlierCode(email))}
        />
      )}
    </Card>
  );
}
