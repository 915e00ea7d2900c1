import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Heading, Text, useAnnouncement} from '#/components';
import {useFormats} from '#/hooks/language';
import type {Coaching} from './useCoaching';
import {useLargeText} from './useLargeText';

/** The words that the picture leaves out. The countdown is large enough to read from a mat. */
export function MoveGuide({
  phase,
  move,
  cue,
  easier,
  next,
  secondsLeft,
}: Coaching) {
  const {t} = useTranslation('workouts');
  const formats = useFormats();
  const tone = phase === 'work' ? 'clay' : 'olive';
  const title = phase === 'rest' ? t('player.next', {move}) : move;
  useAnnouncement(formats.list([t(`phases.${phase}`), title]));
  const stacked = useLargeText();
  const heading = (
    <View role="status">
      <Heading>{title}</Heading>
    </View>
  );
  return (
    <View testID="move-guide" className="gap-1 rounded-card bg-card px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="label" weight="medium" tone={tone}>
            {t(`phases.${phase}`)}
          </Text>
          {!stacked && heading}
        </View>
        <Text variant={stacked ? 'title' : 'display'} tone={tone}>
          {formats.number(secondsLeft)}
        </Text>
      </View>
      {stacked && heading}
      <Text variant="label">{cue}</Text>
      <Text variant="label" tone="olive">
        {t('player.easier', {option: easier})}
      </Text>
      {next !== undefined && (
        <Text variant="label" tone="quiet">
          {t('player.next', {move: next})}
        </Text>
      )}
    </View>
  );
}
