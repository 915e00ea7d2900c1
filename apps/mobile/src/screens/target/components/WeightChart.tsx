import {addDays, daysBetween, monthOf, type TrendPoint} from '@wellness/core';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {Text, useLook} from '#/components';
import {useFormats} from '#/hooks/language';
import {useBodyWords} from '#/hooks/weight';
import {drawWeights} from './weightDrawing';

// A card's inside on a usual phone, until it has been measured.
const USUAL_WIDTH = 334;
const MOST_DAYS_WITHOUT_YEAR = 200;

interface Props {
  /** Two or more, oldest first. */
  points: TrendPoint[];
  goalKg: number | null;
  height: number;
}

function DateAxis({points}: Pick<Props, 'points'>) {
  const formats = useFormats();
  const from = points[0]!.date;
  const days = daysBetween(from, points.at(-1)!.date);
  const hasRoom = useLook().textScale < 1.3 && days >= 14;
  const isLong = days > MOST_DAYS_WITHOUT_YEAR;
  const shares = hasRoom && !isLong ? [0, 0.5, 1] : [0, 1];
  return (
    <View className="flex-row justify-between gap-2">
      {shares.map(share => {
        const day = addDays(from, Math.round(share * days));
        return (
          <Text key={day} variant="caption" tone="quiet" className="shrink">
            {isLong ? formats.month(monthOf(day)) : formats.day(day, 'short')}
          </Text>
        );
      })}
    </View>
  );
}

/** The trend as a line, with its weigh-ins as dots. Time runs in the direction of reading. */
export const WeightChart = memo(function WeightChart({
  points,
  goalKg,
  height,
}: Props) {
  const {t} = useTranslation('target');
  const formats = useFormats();
  const words = useBodyWords();
  const {colors, direction} = useLook();
  const [width, setWidth] = useState(USUAL_WIDTH);
  const mirrored = direction === 'rtl';
  const {line, dots, end, goalY} = drawWeights(points, goalKg, {
    width,
    height,
    mirrored,
  });
  const [first, last] = [points[0]!, points.at(-1)!];
  return (
    <View
      testID="weight-chart"
      accessible
      role="img"
      aria-label={t('weight.chart', {
        from: words.weight(first.trendKg),
        fromDay: formats.day(first.date, 'withYear'),
        to: words.weight(last.trendKg),
        toDay: formats.day(last.date, 'withYear'),
      })}
      onLayout={({nativeEvent}) =>
        setWidth(Math.round(nativeEvent.layout.width) || width)
      }
      className="gap-1">
      <Svg width="100%" height={height}>
        {goalY !== null && (
          <Path
            testID="goal-line"
            d={`M0 ${goalY}h${width}`}
            stroke={colors.olive}
            strokeWidth={1.25}
            strokeDasharray={[3, 4]}
          />
        )}
        <Path d={dots} fill={colors.clay} fillOpacity={0.3} />
        <Path
          d={line}
          fill="none"
          stroke={colors.clay}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Circle
          cx={end.x}
          cy={end.y}
          r={5.5}
          fill={colors.clay}
          stroke={colors.card}
          strokeWidth={2}
        />
      </Svg>
      {goalKg !== null && goalY !== null && (
        <View
          className="absolute start-0 top-0 justify-end"
          // It stands on the side of its line that has room.
          style={
            goalY > height / 2 ? {height: goalY - 2} : {marginTop: goalY + 2}
          }>
          <Text variant="caption" tone="olive">
            {t('goalWeight.line', {weight: words.weight(goalKg)})}
          </Text>
        </View>
      )}
      <DateAxis points={points} />
    </View>
  );
});
