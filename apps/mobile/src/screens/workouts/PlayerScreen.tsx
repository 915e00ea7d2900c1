import type {Move, Workout} from '@wellness/core';
import VideoOff from 'lucide-react-native/icons/video-off';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import Video from 'react-native-video';
import {Card, EmptyState, Notice, Screen, Text} from '#/components';
import {useOnline} from '#/hooks/connection';
import {usePlayback} from '#/hooks/playback';
import {useWorkoutCatalogue, useWorkoutTitle} from '#/hooks/workouts';
import type {ScreenProps} from '#/navigation/routes';
import {CompletionNote} from './components/CompletionNote';
import {MoveGuide} from './components/MoveGuide';
import {PlayerControls} from './components/PlayerControls';

// Leaves room for the move's name and cue on a short screen.
const PICTURE_SHARE_OF_HEIGHT = 0.42;

function Player({workout, moves}: {workout: Workout; moves: Move[]}) {
  const {t} = useTranslation(['workouts', 'common']);
  const online = useOnline();
  const {width, height} = useWindowDimensions();
  const playback = usePlayback(workout);
  const {status, positionSec, watching} = playback;
  const source = useMemo(() => ({uri: workout.videoUrl}), [workout.videoUrl]);
  const inProgress = status === 'playing' || status === 'paused';
  return (
    <Screen
      title={useWorkoutTitle()(workout)}
      footer={
        <PlayerControls playback={playback} durationSec={workout.durationSec} />
      }>
      {status === 'failed' ? (
        <Card main>
          <EmptyState
            icon={VideoOff}
            title={t('player.failed')}
            message={t(online ? 'player.progressKept' : 'offline')}
            action={{label: t('common:retry'), onPress: playback.play}}
          />
        </Card>
      ) : (
        <View
          className="aspect-square self-center overflow-hidden rounded-main bg-tint"
          style={{
            width: Math.min(width - 24, height * PICTURE_SHARE_OF_HEIGHT),
          }}>
          <Video
            ref={playback.video}
            {...playback.videoProps}
            source={source}
            resizeMode="contain"
            ignoreSilentSwitch="ignore"
            mixWithOthers="mix"
            disableFocus
            style={{width: '100%', height: '100%'}}
          />
          {playback.buffering && status === 'playing' && (
            <View className="absolute bottom-2.5 self-center rounded-control bg-card px-3 py-1">
              <Text variant="label">{t('common:loading')}</Text>
            </View>
          )}
        </View>
      )}
      {inProgress && (
        <MoveGuide
          segments={workout.segments}
          moves={moves}
          positionSec={positionSec}
        />
      )}
      <CompletionNote completed={watching.roundCompleted} />
      {status === 'ended' && !watching.roundCompleted && (
        <Notice
          message={t('player.partsLeft')}
          action={{label: t('player.playRest'), onPress: playback.play}}
        />
      )}
    </Screen>
  );
}

export function PlayerScreen({route}: ScreenProps<{workoutId: string}>) {
  const {t} = useTranslation(['workouts', 'common']);
  const {data} = useWorkoutCatalogue();
  const workout = data?.workouts.find(({id}) => id === route.params.workoutId);
  return data && workout ? (
    <Player key={workout.id} workout={workout} moves={data.moves} />
  ) : (
    <Screen title={t('common:tabs.Workouts')}>
      <EmptyState icon={VideoOff} title={t('player.gone')} />
    </Screen>
  );
}
