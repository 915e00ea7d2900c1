import {
  checkLabel,
  ENERGY_UNITS,
  LABEL_BASES,
  type CheckedLabel,
  type LabelField,
  type TypedLabel,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chips, Field, useRuleMessage} from '#/components';

/** In the order in which labels print them. */
const PRINTED_MACROS = ['fatG', 'carbsG', 'proteinG'] as const;

interface Props {
  value: TypedLabel;
  onChange: (label: TypedLabel) => void;
  /** Save was tried, so an empty field is now worth pointing out. */
  insist: boolean;
}

interface InputProps extends Props, Pick<CheckedLabel, 'problems'> {
  field: LabelField;
  label: string;
}

function LabelInput({
  value,
  onChange,
  insist,
  problems,
  field,
  label,
}: InputProps) {
  const {code, range} = problems[field] ?? {};
  return (
    <Field
      testID={`label-${field}`}
      label={label}
      inputMode="decimal"
      selectTextOnFocus
      value={value[field]}
      onChangeText={text => onChange({...value, [field]: text})}
      error={useRuleMessage(
        code !== 'required' || insist ? code : undefined,
        range,
      )}
      className="shrink grow basis-words-96"
    />
  );
}

/** The figures of a nutrition label, to be copied just as they are printed. */
export function LabelFields(props: Props) {
  const {t} = useTranslation('meals');
  const {value, onChange} = props;
  const input = {...props, problems: checkLabel(value).problems};
  return (
    <View className="gap-2.5">
      <Chips
        label={t('label.per')}
        options={LABEL_BASES.map(per => ({
          value: per,
          label: t(`label.bases.${per}`),
        }))}
        value={value.per}
        onChange={per => onChange({...value, per})}
      />
      <View className="flex-row">
        <LabelInput
          {...input}
          field="servingGrams"
          label={t(`label.servingGrams.${value.per}`)}
        />
      </View>
      <View className="h-1 rounded-full bg-ink" />
      <View className="flex-row flex-wrap items-start gap-2">
        <LabelInput
          {...input}
          field="kcal"
          label={t(`label.energy.${value.energyUnit}`)}
        />
        <View className="grow self-end">
          <Chips
            label={t('label.energyUnit')}
            options={ENERGY_UNITS.map(unit => ({
              value: unit,
              label: t(`label.units.${unit}`),
            }))}
            value={value.energyUnit}
            onChange={energyUnit => onChange({...value, energyUnit})}
          />
        </View>
      </View>
      <View className="h-px bg-ink" />
      <View className="flex-row flex-wrap gap-2">
        {PRINTED_MACROS.map(field => (
          <LabelInput
            key={field}
            {...input}
            field={field}
            label={t(`fields.${field}`)}
          />
        ))}
      </View>
    </View>
  );
}
