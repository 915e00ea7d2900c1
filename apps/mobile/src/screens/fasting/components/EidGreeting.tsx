import type {Day, Ramadan} from '@wellness/core';
import MoonStar from 'lucide-react-native/icons/moon-star';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Heading, Icon, Text} from '#/components';
import {changeRamadan} from '#/hooks/fasting';

export function EidGreeting({ramadan, today}: {ramadan: Ramadan; today: Day}) {
  const {t} = useTranslation('fasting');
  const lastDayShift = ramadan.lastDayShift + 1;
  return (
    <Card testID="eid-greeting">
      <View className="flex-row items-center gap-3">
        <View className="rounded-full bg-tint p-2.5">
          <Icon of={MoonStar} tone="ochre" />
        </View>
        <Heading variant="heading" className="flex-1">
          {t('eid.title')}
        </Heading>
      </View>
      <Text tone="quiet">{t('eid.message')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {today === ramadan.eid && today <= ramadan.latest && (
          <Button
            variant="soft"
            label={t('eid.notYet')}
            onPress={() => changeRamadan(ramadan, {lastDayShift})}
            className="shrink grow"
          />
        )}
        <Button
          variant="olive"
          label={t('eid.back')}
          onPress={() => changeRamadan(ramadan, {greeted: true})}
          className="shrink grow"
        />
      </View>
    </Card>
  );
}
