import {
  feetAndInches,
  fromKg,
  HEIGHT_UNITS,
  PROFILE_RANGES,
  roundTo,
  typedHeight,
  WEIGHT_UNITS,
  type HeightUnit,
  type TypedHeight,
  type TypedWeight,
  type WeightUnit,
} from '@wellness/core';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chips, ErrorText, Field, useRuleMessage} from '#/components';
import {useFormats} from '#/hooks/language';
import {useBodyWords} from '#/hooks/weight';

type Show = (value: number) => string;

export function weightAsTyped(
  exact: number | null | undefined,
  unit: WeightUnit,
  show: Show,
): TypedWeight {
  return exact
    ? {unit, exact, text: show(roundTo(fromKg(exact, unit), 1))}
    : {unit, text: ''};
}

export function heightAsTyped(
  exact: number | undefined,
  unit: HeightUnit,
  show: Show,
): TypedHeight {
  if (!exact) return {unit, text: ''};
  if (unit === 'cm') return {unit, exact, text: show(roundTo(exact, 1))};
  const {feet, inches} = feetAndInches(exact);
  return {unit, exact, text: show(feet), inches: show(inches)};
}

const NUMBER_INPUT = {
  inputMode: 'decimal',
  selectTextOnFocus: true,
  className: 'shrink grow basis-words-72',
} as const;

interface MeasureProps<Unit> {
  label: string;
  units: readonly Unit[];
  unit: Unit;
  onUnit: (unit: Unit) => void;
  error: string | null;
  children: ReactNode;
}

function Measure<Unit extends WeightUnit | HeightUnit>(
  props: MeasureProps<Unit>,
) {
  const {t} = useTranslation('target');
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-end gap-2">
        {props.children}
        <View className="py-0.5">
          <Chips
            label={props.label}
            options={props.units.map(value => ({
              value,
              label: t(`unit.${value}`),
            }))}
            value={props.unit}
            onChange={props.onUnit}
          />
        </View>
      </View>
      <ErrorText>{props.error}</ErrorText>
    </View>
  );
}

interface Props<Typed> {
  value: Typed;
  onChange: (value: Typed) => void;
  /** The code of the rule that it breaks. */
  fault: string | undefined;
}

type WeightProps = Props<TypedWeight> &
  Pick<ComponentProps<typeof Field>, 'autoFocus' | 'onSubmitEditing'>;

export function WeightField({value, onChange, fault, ...input}: WeightProps) {
  const {t} = useTranslation('setup');
  const {editable} = useFormats();
  const {text, unit, exact} = value;
  const {min, max} = PROFILE_RANGES.weightKg;
  return (
    <Measure
      label={t('fields.weightUnit')}
      units={WEIGHT_UNITS}
      unit={unit}
      // A saved weight is converted. A figure that was just typed was meant in the new unit.
      onUnit={next =>
        onChange(
          exact ? weightAsTyped(exact, next, editable) : {text, unit: next},
        )
      }
      error={useRuleMessage(fault, {
        min: Math.ceil(fromKg(min, unit)),
        max: Math.floor(fromKg(max, unit)),
      })}>
      <Field
        {...NUMBER_INPUT}
        label={t(unit === 'kg' ? 'fields.weightKg' : 'fields.weightLb')}
        value={text}
        onChangeText={typed => onChange({unit, text: typed})}
        {...input}
      />
    </Measure>
  );
}

export function HeightField({value, onChange, fault}: Props<TypedHeight>) {
  const {t} = useTranslation('setup');
  const {editable} = useFormats();
  const words = useBodyWords();
  const {text, unit, inches = ''} = value;
  const range = PROFILE_RANGES.heightCm;
  const ruleMessage = useRuleMessage(fault, range);
  const isAboutFeet =
    fault === 'feet_and_inches' ||
    (fault && fault !== 'required' && unit === 'ft');

  function switchTo(next: HeightUnit) {
    const cm = typedHeight.safeParse(value).data;
    onChange(cm ? heightAsTyped(cm, next, editable) : {...value, unit: next});
  }

  return (
    <Measure
      label={t('fields.heightUnit')}
      units={HEIGHT_UNITS}
      unit={unit}
      onUnit={switchTo}
      error={
        isAboutFeet
          ? t('fields.feetRule', {
              min: words.height(range.min, 'ft'),
              max: words.height(range.max - 1, 'ft'),
            })
          : ruleMessage
      }>
      <Field
        {...NUMBER_INPUT}
        label={t(unit === 'cm' ? 'fields.heightCm' : 'fields.heightFt')}
        value={text}
        onChangeText={typed => onChange({unit, inches, text: typed})}
      />
      {unit === 'ft' && (
        <Field
          {...NUMBER_INPUT}
          label={t('fields.heightIn')}
          value={inches}
          onChangeText={typed => onChange({unit, text, inches: typed})}
        />
      )}
    </Measure>
  );
}
