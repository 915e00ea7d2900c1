import BookOpen from 'lucide-react-native/icons/book-open';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Card, Heading, Icon, Row, RowGroup, Text} from '#/components';
import {showToast} from '#/hooks/feedback';

const PARAGRAPHS = ['educational', 'estimates', 'askFirst', 'listen'] as const;
const SOURCES = [
  ['formula', 'https://doi.org/10.1093/ajcn/51.2.241'],
  ['activity', 'https://www.who.int/publications/i/item/9789240015128'],
  ['nutrients', 'https://fdc.nal.usda.gov'],
  ['macros', 'https://doi.org/10.17226/10490'],
] as const;

export function NoticeAndSources() {
  const {t} = useTranslation('signIn');
  return (
    <>
      <Card main>
        <Icon of={HeartHandshake} tone="olive" size={32} />
        <Heading>{t('notice.heading')}</Heading>
        {PARAGRAPHS.map(paragraph => (
          <Text key={paragraph} variant="label">
            {t(`notice.${paragraph}`)}
          </Text>
        ))}
      </Card>
      <RowGroup title={t('sources.title')}>
        {SOURCES.map(([source, url]) => (
          <Row
            key={source}
            icon={BookOpen}
            label={t(`sources.${source}.use`)}
            detail={t(`sources.${source}.citation`)}
            onPress={() => Linking.openURL(url).catch(() => showToast(url))}
          />
        ))}
      </RowGroup>
    </>
  );
}
