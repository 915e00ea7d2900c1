import Cloud from 'lucide-react-native/icons/cloud';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {Card, Screen, Text} from '#/components';
import {useDisclosure} from '#/hooks/consent';
import {ConsentStanding} from './components/ConsentStanding';
import {Fact} from './components/Fact';
import {PhotoFacts} from './components/PhotoFacts';

export function PrivacyScreen() {
  const {t} = useTranslation('privacy');
  const {data: disclosure, isError, refetch} = useDisclosure({fresh: true});
  return (
    <Screen title={t('title')}>
      <ConsentStanding />
      <Card title={t('facts.title')}>
        <PhotoFacts
          disclosure={disclosure}
          failed={isError}
          onRetry={refetch}
        />
      </Card>
      <Card title={t('data.title')}>
        <Fact icon={Smartphone} title={t('data.phone')}>
          {t('data.phoneDetail')}
        </Fact>
        <Fact icon={Cloud} title={t('data.synced')}>
          {t('data.syncedDetail')}
        </Fact>
        {disclosure && (
          <Fact icon={Search} title={t('data.search')}>
            {t(disclosure.searchGoesToUsda ? 'data.toUsda' : 'data.notToUsda')}
          </Fact>
        )}
      </Card>
      <Text variant="label" tone="quiet" className="px-2">
        {t('data.yours')}
      </Text>
    </Screen>
  );
}
