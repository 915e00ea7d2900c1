import {
  changedFacts,
  isAllowedAge,
  PROFILE_RANGES,
  weighInOn,
  weightHistory,
  type Day,
  type WeighIn,
} from '@wellness/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorText, Row} from '#/components';
import {DayRow} from '#/components/DayRow';
import {MonthGrid} from '#/components/MonthGrid';
import {removeWithUndo} from '#/hooks/diary';
import {showToast} from '#/hooks/feedback';
import {useFormats} from '#/hooks/language';
import {saveWeighIn, useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {useBodyUnits, useBodyWords, useVersionsForTrend} from '#/hooks/weight';
import {WeightField} from '../BodyFields';
import {FormSheet} from '../Question';
import {useCareQuestions} from '../useCareQuestions';
import {useTypedWeight} from './useTypedWeight';

interface Props {
  /** The weigh-in to correct. Without it, a new one is made. */
  saved?: WeighIn;
  deletable?: boolean;
  onClose: () => void;
}

export function WeighInSheet({saved, deletable, onClose}: Props) {
  const {t} = useTranslation(['target', 'common']);
  const formats = useFormats();
  const words = useBodyWords();
  const units = useBodyUnits();
  const today = useToday();
  const profile = useProfile(today);
  const typed = useTypedWeight(saved?.weightKg);
  const {question, checkWeight, checkCare} = useCareQuestions();
  const [date = today, setDate] = useState(saved?.date);
  const [choosingDay, setChoosingDay] = useState(false);
  const {versions} = useVersionsForTrend(date, date);
  const others = weightHistory(versions).filter(
    other => other.date !== saved?.date,
  );
  const sameDay = others.find(other => other.date === date);
  const isInAge = isAllowedAge(profile.birthDate, date);

  async function submit() {
    typed.markTried();
    if (typed.kg === undefined || !isInAge) return;
    const entered = {weightKg: typed.kg, weightUnit: typed.unit};
    const checked =
      typed.kg === saved?.weightKg
        ? entered
        : await checkWeight(
            {...units, ...entered, date, heightCm: profile.heightCm},
            others,
          );
    if (!checked) return;
    const {weightKg, weightUnit} = checked;
    const isLatest = !others.some(
      other => other.date > date && other.date <= today,
    );
    const care = isLatest ? await checkCare({...profile, weightKg}) : {};
    if (!care) return;
    const changes = {
      ...changedFacts(units, {weightUnit}),
      ...(isLatest && {weightKg}),
      ...care,
    };
    if (!(await saveWeighIn({date, weightKg}, changes, saved))) return;
    onClose();
    showToast(t('weight.saved', {weight: words.weight(weightKg, weightUnit)}));
  }

  function remove({date, weightKg}: WeighIn) {
    onClose();
    return removeWithUndo(t('weight.deleted'), {
      kind: 'weighIn',
      record: weighInOn(date, weightKg),
    });
  }

  function choose(day: Day) {
    setDate(day);
    setChoosingDay(false);
  }

  if (choosingDay)
    return (
      <FormSheet
        question={null}
        title={t('weight.whichDay')}
        onClose={() => choose(date)}>
        <MonthGrid opensOn={date} latest={today}>
          {days => (
            <DayRow days={days} day={date} today={today} onOpen={choose} />
          )}
        </MonthGrid>
      </FormSheet>
    );
  return (
    <FormSheet
      question={question}
      title={t(saved ? 'weight.correct' : 'weight.weighIn')}
      onClose={onClose}>
      <WeightField {...typed.field} onSubmitEditing={submit} />
      <Row
        testID="weigh-in-day"
        icon={CalendarDays}
        label={date === today ? t('weight.today') : formats.day(date)}
        detail={
          sameDay &&
          t('weight.replaces', {
            weight: words.weight(sameDay.weightKg, typed.unit),
          })
        }
        onPress={() => setChoosingDay(true)}
      />
      {!isInAge && (
        <ErrorText>
          {t('common:rules.age_out_of_range', PROFILE_RANGES.age)}
        </ErrorText>
      )}
      <Button label={t('common:save')} onPress={submit} />
      {saved && deletable && (
        <Button
          variant="plain"
          label={t('weight.delete')}
          onPress={() => remove(saved)}
        />
      )}
    </FormSheet>
  );
}
