import type {Day, MeasuredDay} from '@wellness/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useFormats} from '#/hooks/language';
import type {Tone} from '#/themes';
import {useLook} from './Surface';
import {Text} from './Text';
import {useCrampedWeek} from './weekColumns';

interface Props {
  /** What is charted, for screen readers. */
  label: string;
  /** Oldest first. */
  days: MeasuredDay[];
  tone: Tone;
  /** A value in words, with its unit. */
  describe: (value: number) => string;
  /** The value of a full bar, unless a day or its goal is higher. */
  fullAt?: number;
  /** Drawn under a week's bar in place of its number. */
  mark?: (value: number) => ReactNode;
}

// About a phone's width. The drawing is stretched to fit, so it needs no measuring.
const WIDTH = 336;
const LEAST_BAR = 3;

const isWeek = (days: MeasuredDay[]) => days.length <= 7;

function roundedBar(
  middle: number,
  base: number,
  width: number,
  height: number,
) {
  const radius = Math.min(6, width / 2, height / 2);
  const [across, up] = [width - 2 * radius, height - 2 * radius];
  const corner = (x: number, y: number) =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return `M${middle - width / 2} ${base - radius}v${-up}${corner(1, -1)}h${across}${corner(1, 1)}v${up}${corner(-1, 1)}h${-across}${corner(-1, -1)}z`;
}

function Bars({days, tone, fullAt = 1}: Props) {
  const {colors, direction} = useLook();
  const height = isWeek(days) ? 72 : 44;
  const slot = WIDTH / days.length;
  const width = Math.min(22, slot * 0.66);
  // A goal stays a little under the top, where its line can be seen.
  const top = Math.max(
    fullAt,
    ...days.flatMap(({value, goal}) => [value ?? 0, (goal ?? 0) * 1.15]),
  );
  const heightOf = (value: number) =>
    Math.max(LEAST_BAR, Math.round((value / top) * height));

  let [tracks, bars, goals] = ['', '', ''];
  days.forEach(({value, goal}, index) => {
    const left = slot * (direction === 'rtl' ? days.length - 1 - index : index);
    const middle = left + slot / 2;
    tracks += roundedBar(middle, height, width, height);
    if (value !== null)
      bars += roundedBar(middle, height, width, heightOf(value));
    if (goal !== null) goals += `M${left} ${height - heightOf(goal)}h${slot}`;
  });
  const dash = slot / (isWeek(days) ? 12 : 4);
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${WIDTH} ${height}`}
      preserveAspectRatio="none">
      <Path d={tracks} fill={colors.page} />
      <Path testID="bars" d={bars} fill={colors[tone]} />
      <Path
        d={goals}
        fill="none"
        stroke={colors.quiet}
        strokeDasharray={[dash, dash]}
      />
    </Svg>
  );
}

function WeekAxis({days, mark}: Props) {
  const formats = useFormats();
  const cramped = useCrampedWeek();
  const listed = !mark && cramped;
  const numbered = (value: number) => (
    <Text variant="caption">{formats.number(value)}</Text>
  );
  const weekday = (day: Day, short: boolean) => (
    <Text variant="caption" tone="quiet">
      {formats.weekdayColumn(day, short)}
    </Text>
  );
  return (
    <>
      <View className="flex-row">
        {days.map(({day, value}) => (
          <View key={day} className="flex-1 items-center gap-0.5">
            {weekday(day, cramped)}
            {value !== null && !listed && (mark ?? numbered)(value)}
          </View>
        ))}
      </View>
      {listed && (
        <View className="flex-row flex-wrap gap-x-4">
          {days.map(
            ({day, value}) =>
              value !== null && (
                <View key={day} className="flex-row gap-1.5">
                  {weekday(day, false)}
                  {numbered(value)}
                </View>
              ),
          )}
        </View>
      )}
    </>
  );
}

function RangeAxis({days}: Props) {
  const formats = useFormats();
  return (
    <View className="flex-row justify-between">
      {[days[0]!, days.at(-1)!].map(({day}) => (
        <Text key={day} variant="caption" tone="quiet">
          {formats.day(day, 'short')}
        </Text>
      ))}
    </View>
  );
}

/** A bar for each day, under a dashed line for its goal. Time runs in the direction of reading. */
export function BarChart(props: Props) {
  const {t} = useTranslation('reports');
  const formats = useFormats();
  const {label, days, describe} = props;
  const spoken = days.flatMap(({day, value, goal}) =>
    value === null
      ? []
      : t(goal === null ? 'spokenDay' : 'spokenDayWithGoal', {
          day: formats.day(day),
          value: describe(value),
          goal,
        }),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...spoken].join('. ')}
      className="gap-1">
      <Bars {...props} />
      {isWeek(days) ? <WeekAxis {...props} /> : <RangeAxis {...props} />}
    </View>
  );
}
