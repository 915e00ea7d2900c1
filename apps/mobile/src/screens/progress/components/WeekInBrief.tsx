import {MEASURES, roundTo, type Measure} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Icon, Text} from '#/components';
import {useActiveWeek, useReport, weekEndingOn} from '#/hooks/reports';
import {useToday} from '#/hooks/today';
import {MEASURE_LOOKS, useMeasureWords} from './measures';

/** The first four that have a figure are shown. */
const BY_INTEREST: Measure[] = [
  'calories',
  'water',
  'activeMinutes',
  'steps',
  'mood',
  'protein',
];
const MOST_SHOWN = 4;

export function WeekInBrief() {
  const {t} = useTranslation('reports');
  const inWords = useMeasureWords();
  const today = useToday();
  const report = useReport(...weekEndingOn(today));
  const active = useActiveWeek(today);
  if (!report || !active) return null;
  const figures = BY_INTEREST.flatMap(measure => {
    const [value, goal] =
      measure === 'activeMinutes'
        ? [active.minutes, active.advisedMinutes]
        : [report[measure].average?.value, report[measure].averageGoal];
    return value ? {measure, value, goal: roundTo(goal ?? 0)} : [];
  }).slice(0, MOST_SHOWN);
  const begun = MEASURES.some(measure => report[measure].loggedDays > 0);
  return (
    <Card testID="week-in-brief" title={t('brief.title')}>
      {figures.length === 0 ? (
        <Text variant="label" tone="quiet">
          {t(begun ? 'notes.onlyToday' : 'emptyHint')}
        </Text>
      ) : (
        <View className="flex-row flex-wrap gap-x-2 gap-y-3">
          {figures.map(({measure, value, goal}) => (
            <View
              key={measure}
              accessible
              testID={`brief-${measure}`}
              className="shrink grow basis-words-128">
              <View className="flex-row items-center gap-2">
                <Icon {...MEASURE_LOOKS[measure]} size={18} />
                <Text variant="subheading" className="shrink">
                  {inWords(measure, value)}
                </Text>
              </View>
              <Text variant="caption" tone="quiet">
                {t(`brief.${measure}`, {goal})}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
