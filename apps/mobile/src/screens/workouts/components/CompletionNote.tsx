import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, Text} from '#/components';
import {useProgramme} from '#/hooks/workouts';

export function CompletionNote({completed}: {completed: boolean}) {
  const {t} = useTranslation(['workouts', 'common']);
  const navigation = useNavigation();
  const openLevels = useProgramme().levels.filter(level => level.open);
  const [openAtStart] = useState(openLevels.length);
  const opened = openLevels[openAtStart];
  return (
    completed && (
      <Notice
        testID="workout-complete"
        icon={CircleCheck}
        tone="olive"
        message={t('player.complete')}
        action={{label: t('common:done'), onPress: () => navigation.goBack()}}>
        {opened && (
          <Text variant="label" weight="medium">
            {t('player.opened', {
              level: t(`levels.${opened.level}`),
              season: opened.season,
            })}
          </Text>
        )}
      </Notice>
    )
  );
}
