import {zodResolver} from '@hookform/resolvers/zod';
import {
  EXERCISE_MINUTES,
  exerciseFormSchema,
  type Day,
  type Exercise,
} from '@wellness/core';
import Trash from 'lucide-react-native/icons/trash';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {z} from 'zod';
import {
  Button,
  Chip,
  ErrorText,
  FormField,
  Sheet,
  Text,
  useRuleMessage,
} from '#/components';
import {addExercise, correctExercise, removeExercise} from '#/hooks/exercise';
import {useFormats} from '#/hooks/language';
import {useToday} from '#/hooks/today';
import {SportPicker} from './components/SportPicker';

const USUAL_MINUTES = [10, 20, 30, 45, 60, 90];

type Typed = z.input<typeof exerciseFormSchema>;
type Checked = z.output<typeof exerciseFormSchema>;

interface Props {
  day: Day;
  /** The entry to correct. Without it, one is added. */
  entry?: Exercise;
  onClose: () => void;
}

/** A tap on a usual length saves. Any other length is typed. */
export function ExerciseSheet({day, entry, onClose}: Props) {
  const {t} = useTranslation(['activity', 'reports', 'common']);
  const formats = useFormats();
  const {control, handleSubmit, setValue} = useForm<Typed, unknown, Checked>({
    resolver: zodResolver(exerciseFormSchema),
    defaultValues: {
      sport: entry?.sport,
      minutes: entry ? formats.editable(entry.minutes) : '',
    },
  });
  const sport = useController({control, name: 'sport'});
  const submit = handleSubmit(async session => {
    const saving = entry
      ? correctExercise(entry, session)
      : addExercise(day, session);
    if (await saving) onClose();
  });
  return (
    <Sheet
      open
      title={t(entry ? 'exercise.edit' : 'exercise.add')}
      onClose={onClose}>
      {day !== useToday() && <Text tone="quiet">{formats.day(day)}</Text>}
      <SportPicker value={sport.field.value} onChange={sport.field.onChange} />
      <ErrorText>{useRuleMessage(sport.fieldState.error?.message)}</ErrorText>
      <Text weight="medium">{t('exercise.howLong')}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {USUAL_MINUTES.map(count => (
          <Chip
            key={count}
            label={formats.number(count)}
            aria-label={t('reports:counts.minutes', {count})}
            className="grow basis-1/4"
            onPress={() => {
              setValue('minutes', formats.editable(count));
              void submit();
            }}
          />
        ))}
      </View>
      <FormField
        control={control}
        name="minutes"
        label={t('exercise.minutes')}
        range={EXERCISE_MINUTES}
        inputMode="numeric"
        onSubmitEditing={() => submit()}
      />
      <View className="flex-row flex-wrap gap-2.5">
        {entry && (
          <Button
            variant="soft"
            icon={Trash}
            label={t('common:delete')}
            className="shrink grow basis-words-128"
            onPress={async () => (await removeExercise(entry)) && onClose()}
          />
        )}
        <Button
          label={t('common:save')}
          className="shrink grow basis-words-128"
          onPress={submit}
        />
      </View>
    </Sheet>
  );
}
