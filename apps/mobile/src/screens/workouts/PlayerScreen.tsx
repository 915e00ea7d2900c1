import type {Move, Workout} from '@wellness/core';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import Video from 'react-native-video';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  Loading,
  Notice,
  Screen,
  Text,
  useLook,
} from '#/components';
import {useOnline} from '#/hooks/connection';
import {usePlayback} from '#/hooks/playback';
import {
  useProgramme,
  useWorkoutCatalogue,
  useWorkoutTitle,
} from '#/hooks/workouts';
import {useMute, useSpoken} from '#/hooks/workoutSound';
import type {ScreenProps} from '#/navigation/routes';
import {MoveGuide} from './components/MoveGuide';
import {PlayerControls} from './components/PlayerControls';
import {useCoaching} from './components/useCoaching';

// Leaves room for the move's name and cue on a short screen. Larger text needs more.
const PICTURE_SHARE_OF_HEIGHT = 0.42;

function Player({workout, moves}: {workout: Workout; moves: Move[]}) {
  const {t} = useTranslation(['workouts', 'common']);
  const online = useOnline();
  const {width, height} = useWindowDimensions();
  const playback = usePlayback(workout);
  const {status, positionSec, watching} = playback;
  const source = useMemo(() => ({uri: workout.videoUrl}), [workout.videoUrl]);
  const inProgress = status === 'playing' || status === 'paused';
  const pictureHeight =
    (height * PICTURE_SHARE_OF_HEIGHT) / Math.sqrt(useLook().textScale);
  const coaching = useCoaching(workout.segments, moves, positionSec);
  const {muted, toggle} = useMute();
  const spoken: Partial<Record<typeof status, string>> = {
    playing: coaching?.spoken,
    ended: watching.roundCompleted ? t('voice.complete') : undefined,
  };
  useSpoken(muted ? undefined : spoken[status]);
  return (
    <Screen
      title={useWorkoutTitle()(workout)}
      footer={
        <PlayerControls playback={playback} durationSec={workout.durationSec} />
      }>
      {status === 'ended' && !watching.roundCompleted && (
        <Notice
          message={t('player.partsLeft')}
          action={{label: t('player.playRest'), onPress: playback.play}}
        />
      )}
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
            width: Math.min(width - 24, pictureHeight),
          }}>
          <Video
            ref={playback.video}
            {...playback.videoProps}
            source={source}
            muted={muted}
            resizeMode="contain"
            ignoreSilentSwitch="ignore"
            // The user's music keeps playing: the first is for iOS, the second for Android.
            mixWithOthers="mix"
            disableFocus
            style={{width: '100%', height: '100%'}}
          />
          <View className="absolute inset-x-0 top-0 items-end p-2">
            <IconButton
              round
              icon={muted ? VolumeX : Volume2}
              label={t(muted ? 'player.unmute' : 'player.mute')}
              onPress={toggle}
            />
          </View>
          {playback.buffering && status === 'playing' && (
            <View className="absolute bottom-2.5 self-center rounded-control bg-card px-3 py-1">
              <Text variant="label">{t('common:loading')}</Text>
            </View>
          )}
        </View>
      )}
      {inProgress && coaching && <MoveGuide {...coaching} />}
      {inProgress && watching.roundCompleted && (
        <Button
          variant="plain"
          label={t('player.again')}
          onPress={playback.startAgain}
        />
      )}
    </Screen>
  );
}

export function PlayerScreen({
  route,
}: ScreenProps<{workoutId: string} | undefined>) {
  const {t} = useTranslation(['workouts', 'common']);
  const {data, isFetching} = useWorkoutCatalogue();
  // A browser's address can name any workout, or none.
  const workout = useProgramme()
    .levels.flatMap(({open, workouts}) => (open ? workouts : []))
    .find(({id}) => id === route.params?.workoutId);
  return data && workout ? (
    <Player key={workout.id} workout={workout} moves={data.moves} />
  ) : (
    <Screen title={t('common:tabs.Workouts')}>
      {isFetching ? (
        <Loading />
      ) : (
        <EmptyState
          icon={VideoOff}
          title={t(data ? 'player.notOpen' : 'unavailable')}
        />
      )}
    </Screen>
  );
}
