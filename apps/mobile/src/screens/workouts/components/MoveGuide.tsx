import type {Move, Segment} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Heading, Text} from '#/components';
import {useFormats, useLocale} from '#/hooks/language';

interface Props {
  segments: Segment[];
  moves: Move[];
  positionSec: number;
}

/** The words that the picture leaves out. The countdown is large enough to read from a mat. */
export function MoveGuide({segments, moves, positionSec}: Props) {
  const {t} = useTranslation('workouts');
  const formats = useFormats();
  const language = useLocale() === 'ar' ? 'Ar' : 'En';
  const [current, following] = segments.filter(
    ({endSec}) => endSec > positionSec,
  );
  const moveIn = (segment?: Segment) =>
    moves.find(({id}) => id === segment?.moveId);
  const move = moveIn(current);
  if (!current || !move) return null;
  const working = current.phase === 'work';
  const tone = working ? 'clay' : 'olive';
  const next = working ? moveIn(following) : undefined;
  return (
    <View testID="move-guide" className="gap-1 rounded-card bg-card px-4 py-3">
      <View className="flex-row items-center gap-3">
        <View aria-live="polite" className="flex-1">
          <Text variant="label" weight="medium" tone={tone}>
            {t(`phases.${current.phase}`)}
          </Text>
          <Heading>
            {current.phase === 'rest'
              ? t('player.next', {move: move[`name${language}`]})
              : move[`name${language}`]}
          </Heading>
        </View>
        <Text variant="display" tone={tone}>
          {formats.number(Math.ceil(current.endSec - positionSec))}
        </Text>
      </View>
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
