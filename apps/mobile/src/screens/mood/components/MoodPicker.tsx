import {MOODS, type Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MoodFace, Touchable} from '#/components';
import {useLogged} from '#/hooks/diary';
import {saveMood} from '#/hooks/mood';

export function MoodPicker({day}: {day: Day}) {
  const {t} = useTranslation(['mood', 'common']);
  const logged = useLogged(day, 'mood');
  return (
    <View
      role="radiogroup"
      aria-label={t('title')}
      className="flex-row justify-between">
      {MOODS.map(mood => (
        <Touchable
          key={mood}
          role="radio"
          aria-label={t(`common:moods.${mood}`)}
          aria-checked={mood === logged}
          onPress={() => saveMood(day, mood)}>
          <MoodFace mood={mood} selected={mood === logged} />
        </Touchable>
      ))}
    </View>
  );
}
