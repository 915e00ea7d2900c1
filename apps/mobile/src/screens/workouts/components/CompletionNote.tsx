import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Icon, Text, useAnnouncement} from '#/components';
import type {Playback} from '#/hooks/playback';
import {useProgramme} from '#/hooks/workouts';
import {useLargeText} from './useLargeText';

/** With large text it is words alone, and Back leaves the player. */
export function CompletionNote({playback}: {playback: Playback}) {
  const {t} = useTranslation(['workouts', 'common']);
  const navigation = useNavigation();
  const brief = useLargeText();
  const openLevels = useProgramme().levels.filter(level => level.open);
  const [openAtStart] = useState(openLevels.length);
  const level = openLevels[openAtStart];
  const opened =
    level &&
    t('player.opened', {
      level: t(`levels.${level.level}`),
      season: level.season,
    });
  const {roundCompleted} = playback.watching;
  const ended = playback.status === 'ended';
  useAnnouncement(
    roundCompleted ? [t('player.complete'), opened].join('. ') : null,
  );
  if (!roundCompleted) return null;
  return (
    <View testID="workout-complete" className="flex-row items-center gap-2.5">
      {!brief && <Icon of={CircleCheck} tone="olive" size={26} />}
      <View role="status" className="flex-1">
        <Text variant={brief ? 'label' : 'body'} weight="medium" tone="olive">
          {t('player.complete')}
        </Text>
        {opened !== undefined && (
          <Text variant={brief ? 'caption' : 'label'}>{opened}</Text>
        )}
        {!brief && !ended && (
          <Text variant="label" tone="quiet">
            {t('player.toTheEnd')}
          </Text>
        )}
      </View>
      {!brief && (
        <Button
          variant={ended ? 'olive' : 'soft'}
          label={t('common:done')}
          onPress={() => navigation.goBack()}
        />
      )}
    </View>
  );
}
