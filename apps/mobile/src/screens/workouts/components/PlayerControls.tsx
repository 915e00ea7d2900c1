import {COMPLETE_AT_PERCENT} from '@wellness/core';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateBack from 'lucide-react-native/icons/rotate-ccw';
import RotateForward from 'lucide-react-native/icons/rotate-cw';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Bar, Button, IconButton, Text} from '#/components';
import {useFormats} from '#/hooks/language';
import type {Playback} from '#/hooks/playback';
import {CompletionNote} from './CompletionNote';
import {useLargeText} from './useLargeText';

const JUMP_SEC = 10;

export function PlayerControls({
  playback,
  durationSec,
}: {
  playback: Playback;
  durationSec: number;
}) {
  const {t} = useTranslation('workouts');
  const formats = useFormats();
  const {status, positionSec, watching, seekBy} = playback;
  const share = Math.min(1, watching.watchedSec / durationSec);
  const playing = status === 'playing';
  const brief = useLargeText();
  const playButton = {
    icon: playing ? Pause : Play,
    label: t(playing ? 'player.pause' : 'player.play'),
    onPress: playing ? playback.pause : playback.play,
    className: 'flex-1',
  };
  return (
    <View
      testID="player-controls"
      className="gap-2 rounded-card bg-card px-4 py-3">
      <CompletionNote playback={playback} />
      {!watching.roundCompleted && (
        <View className="flex-row flex-wrap justify-between gap-x-2">
          {!brief && (
            <Text variant="caption" tone="quiet" className="shrink">
              {formats.list([
                t('played', {percent: Math.floor(share * 100)}),
                t('player.completeAt', {percent: COMPLETE_AT_PERCENT}),
              ])}
            </Text>
          )}
          <Text variant="caption" tone="quiet">
            {`${formats.duration(positionSec)} / ${formats.duration(durationSec)}`}
          </Text>
        </View>
      )}
      <Bar share={share} tone="olive" label={t('player.progress')} />
      <View className="flex-row items-center gap-2.5">
        <IconButton
          icon={RotateBack}
          mirror
          repeats
          label={t('player.back', {seconds: JUMP_SEC})}
          onPress={() => seekBy(-JUMP_SEC)}
        />
        {brief ? (
          <IconButton variant="primary" {...playButton} />
        ) : (
          <Button {...playButton} />
        )}
        <IconButton
          icon={RotateForward}
          mirror
          repeats
          label={t('player.forward', {seconds: JUMP_SEC})}
          onPress={() => seekBy(JUMP_SEC)}
        />
      </View>
    </View>
  );
}
