import type {Move, Segment} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Heading, Text} from '../../../components';
import {useFormats, useLocale} from '../../../hooks/language';

interface CountdownProps {
  segment: Segment | undefined;
  positionSec: number;
  waiting: boolean;
}

export function Countdown({segment, positionSec, waiting}: CountdownProps) {
  const {t} = useTranslation(['workouts', 'common']);
  const formats = useFormats();
  if (!segment && !waiting) return null;
  return (
    <View className="absolute start-2.5 top-2.5 flex-row items-center gap-2 rounded-control bg-card px-3 py-1">
      <Text variant="label" tone="quiet">
        {segment && !waiting
          ? t(`phases.${segment.phase}`)
          : t('common:loading')}
      </Text>
      {segment && (
        <Text
          variant="title"
          tone={segment.phase === 'work' ? 'clay' : 'olive'}>
          {formats.number(Math.ceil(segment.endSec - positionSec))}
        </Text>
      )}
    </View>
  );
}

/** `ahead` begins with the segment that is playing. */
export function MoveGuide({
  ahead: [current, ...later],
  moves,
}: {
  ahead: Segment[];
  moves: Move[];
}) {
  const {t} = useTranslation('workouts');
  const language = useLocale() === 'ar' ? 'Ar' : 'En';
  const moveIn = (segment?: Segment) =>
    moves.find(({id}) => id === segment?.moveId);
  const move = moveIn(current);
  if (!move) return null;
  const working = current?.phase === 'work';
  const next = working ? moveIn(later[0]) : undefined;
  return (
    <View
      testID="move-guide"
      aria-live="polite"
      className="gap-1 rounded-card bg-card px-4 py-3">
      <Heading>
        {working
          ? move[`name${language}`]
          : t('player.next', {move: move[`name${language}`]})}
      </Heading>
      <Text variant="label">{move[`cue${language}`]}</Text>
      <Text variant="label" tone="olive">
        {t('player.easier', {option: move[`easier${language}`]})}
      </Text>
      {next && (
        <Text variant="label" tone="quiet">
          {t('player.next', {move: next[`name${language}`]})}
        </Text>
      )}
    </View>
  );
}
