import {useNavigation} from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import Weight from 'lucide-react-native/icons/weight';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Chips,
  LanguageSwitch,
  Row,
  RowGroup,
  Screen,
  TabTitle,
  Text,
} from '#/components';
import {chooseDigits, useDigits, useLocale} from '#/hooks/language';
import {useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {useBodyWords} from '#/hooks/weight';
import {AccountRows} from './components/AccountRows';

const DIGIT_SETS = [
  {value: 'arabic', label: '١٢٣'},
  {value: 'latin', label: '123'},
] as const;

export function ProfileScreen() {
  const {t} = useTranslation(['profile', 'target', 'foods', 'common']);
  const navigation = useNavigation();
  const profile = useProfile(useToday());
  const words = useBodyWords();
  const locale = useLocale();
  const digits = useDigits();
  return (
    <Screen>
      <TabTitle>{t('common:tabs.Profile')}</TabTitle>
      <RowGroup>
        <Row
          icon={Target}
          label={t('target:title')}
          detail={t('target:how')}
          onPress={() => navigation.navigate('Target')}>
          <Text weight="medium" tone="clay">
            {t('common:units.kcal', {value: profile.calorieTarget})}
          </Text>
        </Row>
        <Row
          icon={Weight}
          label={t('target:weight.title')}
          onPress={() => navigation.navigate('Weight')}>
          <Text tone="quiet">{words.weight(profile.weightKg)}</Text>
        </Row>
        <Row
          icon={Pencil}
          label={t('target:edit.title')}
          detail={t('editDetail')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </RowGroup>
      <Card title={t('language')}>
        <LanguageSwitch />
        {locale === 'ar' && (
          <>
            <Text variant="label" tone="quiet">
              {t('digits')}
            </Text>
            <Chips
              label={t('digits')}
              options={DIGIT_SETS}
              value={digits}
              onChange={chooseDigits}
            />
          </>
        )}
      </Card>
      <RowGroup>
        <Row
          icon={Sprout}
          label={t('routine')}
          onPress={() => navigation.navigate('Routine')}
        />
        <Row
          icon={CookingPot}
          label={t('foods:own.title')}
          onPress={() => navigation.navigate('MyFoods')}
        />
        <Row
          icon={Bell}
          label={t('reminders')}
          onPress={() => navigation.navigate('Reminders')}
        />
        <Row
          icon={MoonStar}
          label={t('fasting')}
          onPress={() => navigation.navigate('Fasting')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon={ShieldCheck}
          label={t('privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon={BookOpen}
          label={t('sources')}
          onPress={() => navigation.navigate('Sources')}
        />
        <Row
          icon={ShoppingBag}
          label={t('shop')}
          onPress={() => navigation.navigate('Shop')}
        />
      </RowGroup>
      <AccountRows />
    </Screen>
  );
}
