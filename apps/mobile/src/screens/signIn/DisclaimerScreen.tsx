import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Checkbox, ErrorText, Screen} from '#/components';
import {acceptDisclaimer, signOut} from '#/hooks/account';
import {useServerCall} from '#/hooks/feedback';
import {NoticeAndSources} from './components/NoticeAndSources';

export function DisclaimerScreen() {
  const {t} = useTranslation(['signIn', 'common']);
  const [understood, setUnderstood] = useState(false);
  const accept = useServerCall(acceptDisclaimer);
  return (
    <Screen
      title={t('notice.title')}
      onBack={signOut}
      footer={
        <>
          <Checkbox
            label={t('notice.understand')}
            checked={understood}
            onChange={setUnderstood}
          />
          <ErrorText>{accept.failure}</ErrorText>
          <Button
            label={t('common:continue')}
            disabled={!understood}
            busy={accept.busy}
            onPress={accept.run}
          />
        </>
      }>
      <NoticeAndSources />
    </Screen>
  );
}
