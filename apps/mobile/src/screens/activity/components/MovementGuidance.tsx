import {useNavigation} from '@react-navigation/native';
import {
  ADULT_AGE,
  ageOn,
  PROFILE_DEFAULTS,
  WHO_GUIDANCE,
  type Day,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {Button, Card, Text} from '#/components';
import {useProfile} from '#/hooks/profile';

const WHO = {...WHO_GUIDANCE, adultAge: ADULT_AGE};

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
        onPress={() => navigation.navigate('EditProfile', {field: 'stepGoal'})}
      />
    </Card>
  );
}
