import type {Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Screen} from '#/components';
import {useFormats} from '#/hooks/language';
import {useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import type {ScreenProps} from '#/navigation/routes';
import {CareNote} from './CareNote';
import {CheckInCard} from './components/CheckIn';
import {TargetChoices} from './components/TargetChoices';
import {TargetExplanation} from './TargetExplanation';

export function TargetScreen({
  route,
  navigation,
}: ScreenProps<{day?: Day} | undefined>) {
  const {t} = useTranslation('target');
  const formats = useFormats();
  const today = useToday();
  const day = route.params?.day ?? today;
  return (
    <Screen
      title={t('title')}
      footer={
        day === today && (
          <Button
            label={t('edit.title')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        )
      }>
      {day === today ? (
        <CareNote />
      ) : (
        <Notice message={t('asOf', {day: formats.day(day, 'withYear')})} />
      )}
      <TargetExplanation body={useProfile(day)} day={day}>
        {day === today && (
          <>
            <TargetChoices />
            <CheckInCard />
          </>
        )}
      </TargetExplanation>
    </Screen>
  );
}
