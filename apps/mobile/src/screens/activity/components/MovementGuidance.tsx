import {useNavigation} from '@react-navigation/native';
import {ADULT_AGE, ageOn, PROFILE_DEFAULTS, type Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {Button, Card, Text} from '#/components';
import {useProfile} from '#/hooks/profile';

// WHO guidelines on physical activity and sedentary behaviour, 2020.
const WHO = {
  teenMinutes: 60,
  adultAge: ADULT_AGE,
  least: 150,
  most: 300,
  olderAge: 65,
};

export function MovementGuidance({today}: {today: Day}) {
  const {t} = useTranslation('activity');
  const navigation = useNavigation();
  const age = ageOn(useProfile(today).birthDate, today);
  return (
    <Card testID="movement-guidance" title={t('guidance.title')}>
      <Text>
        {t(age < WHO.adultAge ? 'guidance.teen' : 'guidance.adult', WHO)}
      </Text>
      {age >= WHO.olderAge && <Text>{t('guidance.older', WHO)}</Text>}
      <Text variant="label" tone="quiet">
        {t('guidance.note', {usualGoal: PROFILE_DEFAULTS.stepGoal})}
      </Text>
      <Button
        variant="soft"
        label={t('guidance.changeGoal')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
}
