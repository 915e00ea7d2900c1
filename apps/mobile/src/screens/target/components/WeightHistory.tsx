import {daysBetween, roundTo, type WeighIn} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {Circle, Polyline} from 'react-native-svg';
import {Button, Card, Row, RowGroup, Text, useLook} from '#/components';
import {useFormats} from '#/hooks/language';
import {useWeightHistory} from '#/hooks/profile';

const MONTHS_A_PAGE = 4;
const CHART = {width: 320, height: 80, margin: 8};
// A narrower scale would make a few hundred grams look like a cliff.
const LEAST_SPAN_KG = 4;

function TrendLine({weighIns}: {weighIns: WeighIn[]}) {
  const {colors, direction} = useLook();
  const {width, height, margin} = CHART;
  const weights = weighIns.map(({weightKg}) => weightKg);
  const [lowest, highest] = [Math.min(...weights), Math.max(...weights)];
  const daysIn = ({date}: WeighIn) => daysBetween(weighIns[0]!.date, date);
  const points = weighIns.map(weighIn => {
    const along =
      margin +
      (daysIn(weighIn) / daysIn(weighIns.at(-1)!)) * (width - 2 * margin);
    const aboveMiddle =
      (weighIn.weightKg - (lowest + highest) / 2) /
      Math.max(LEAST_SPAN_KG, highest - lowest);
    return {
      cx: direction === 'rtl' ? width - along : along,
      cy: height / 2 - aboveMiddle * (height - 2 * margin),
    };
  });
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 0 ${width} ${height}`}>
      <Polyline
        points={points.map(({cx, cy}) => `${cx},${cy}`).join(' ')}
        stroke={colors.olive}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
        fill="none"
      />
      <Circle {...points.at(-1)} r={4.5} fill={colors.olive} />
    </Svg>
  );
}

export function WeightHistory() {
  const {t} = useTranslation(['target', 'common']);
  const formats = useFormats();
  const [monthCount, setMonthCount] = useState(MONTHS_A_PAGE);
  const {weighIns, hasEarlier} = useWeightHistory(monthCount);
  const [first, last] = [weighIns[0], weighIns.at(-1)];
  return (
    <>
      <Card title={t('weight.trend')}>
        {first && last && first !== last && (
          <>
            <TrendLine weighIns={weighIns} />
            <Text variant="label">
              {t('weight.change', {
                change: formats.signed(
                  roundTo(last.weightKg - first.weightKg, 1),
                  1,
                ),
                day: formats.day(first.date, 'withYear'),
              })}
            </Text>
          </>
        )}
        <Text variant="label" tone="quiet">
          {t(first === last ? 'weight.noTrend' : 'weight.varies')}
        </Text>
      </Card>
      {(first || hasEarlier) && (
        <RowGroup>
          {[...weighIns].reverse().map(({date, weightKg}) => (
            <Row
              key={date}
              testID="weigh-in"
              label={formats.day(date, 'withYear')}>
              <Text weight="medium">
                {t('common:units.kg', {value: weightKg})}
              </Text>
            </Row>
          ))}
          {hasEarlier && (
            <Button
              variant="plain"
              label={t('weight.earlier')}
              onPress={() => setMonthCount(monthCount + MONTHS_A_PAGE)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
