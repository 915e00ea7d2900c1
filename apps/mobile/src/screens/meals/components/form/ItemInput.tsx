import {
  MEAL_RANGES,
  shownFigures,
  withFigure,
  type Figure,
} from '@wellness/core';
import type {ComponentProps} from 'react';
import {Field, useRuleMessage} from '#/components';
import {useFormats} from '#/hooks/language';
import type {PlateEntry} from './usePlate';

export interface EditorProps {
  entry: PlateEntry;
  /** Save was tried, so an empty field is now worth pointing out. */
  insist: boolean;
}

const RANGES = {
  name: undefined,
  grams: MEAL_RANGES.grams,
  kcal: MEAL_RANGES.kcal,
  proteinG: MEAL_RANGES.macro,
  carbsG: MEAL_RANGES.macro,
  fatG: MEAL_RANGES.macro,
};

export function ItemInput({
  entry: {item, problems, edit},
  insist,
  field,
  ...rest
}: EditorProps & ComponentProps<typeof Field> & {field: Figure | 'name'}) {
  const {editable} = useFormats();
  const problem = problems[field];
  const error = useRuleMessage(
    problem !== 'required' || insist ? problem : undefined,
    RANGES[field],
  );
  const shared = {testID: `meal-${field}`, error, ...rest};
  return field === 'name' ? (
    <Field
      {...shared}
      value={item.name}
      onChangeText={name => edit(now => ({...now, name}))}
    />
  ) : (
    <Field
      {...shared}
      inputMode="decimal"
      selectTextOnFocus
      value={shownFigures(item, editable)[field]}
      onChangeText={text => edit(now => withFigure(now, field, text))}
    />
  );
}
