import {MEAL_RANGES, withTyped, type ItemField} from '@wellness/core';
import type {ComponentProps} from 'react';
import {Field, useRuleMessage} from '#/components';
import type {EditItem, PlateEntry} from './usePlate';

export interface EditorProps {
  entry: PlateEntry;
  onEdit: EditItem;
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
  entry,
  onEdit,
  insist,
  field,
  ...rest
}: EditorProps & ComponentProps<typeof Field> & {field: ItemField}) {
  const problem = entry.problems[field];
  const error = useRuleMessage(
    problem !== 'required' || insist ? problem : undefined,
    RANGES[field],
  );
  return (
    <Field
      testID={`meal-${field}`}
      value={entry.item.typed[field]}
      onChangeText={text =>
        onEdit((item, show) => withTyped(item, field, text, show))
      }
      error={error}
      {...(field !== 'name' && {inputMode: 'decimal', selectTextOnFocus: true})}
      {...rest}
    />
  );
}
