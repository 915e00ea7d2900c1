import {roundTo, type Measure, type Report} from '@wellness/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {BarChart} from '#/components/BarChart';
import {MEASURE_LOOKS, useMeasureWords} from './measures';
import {ReportCard} from './ReportCard';

interface Props {
  measure: Measure;
  report: Report;
}

function useSummary({measure, report}: Props) {
  const {t} = useTranslation('reports');
  const inWords = useMeasureWords();
  const {loggedDays, total, average, averageGoal, daysAtGoal} = report[measure];
  const days = (count: number) => t('counts.days', {count});
  if (loggedDays === 0) return {note: t('nothing')};
  if (measure === 'activeMinutes') {
    return {
      figure: inWords(measure, total),
      note: t(report.workouts > 0 ? 'notes.withWorkouts' : 'notes.total', {
        days: days(loggedDays),
        workouts: t('counts.workouts', {count: report.workouts}),
      }),
    };
  }
  if (!average) return {note: t('notes.onlyToday')};
  const eaten = measure === 'calories' || measure === 'protein';
  // Eating up to a target is nothing to score.
  const scored = daysAtGoal > 0 ? 'reached' : 'average';
  return {
    figure: inWords(measure, average.value),
    note: t(`notes.${eaten ? measure : scored}`, {
      days: days(average.days),
      target: roundTo(averageGoal ?? 0),
      reached: days(daysAtGoal),
    }),
  };
}

export const MeasureCard = memo(function MeasureCard({measure, report}: Props) {
  const {t} = useTranslation('reports');
  const inWords = useMeasureWords();
  const {of: icon, ...look} = MEASURE_LOOKS[measure];
  const {days, loggedDays} = report[measure];
  const name = t(`names.${measure}`);
  return (
    <ReportCard
      testID={`report-${measure}`}
      icon={icon}
      tone={look.tone}
      name={name}
      {...useSummary({measure, report})}>
      {loggedDays > 0 && (
        <BarChart
          {...look}
          label={name}
          days={days}
          describe={value => inWords(measure, value)}
        />
      )}
    </ReportCard>
  );
});
