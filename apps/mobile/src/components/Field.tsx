import {LIMITS, type Range} from '@wellness/core';
import type {Ref} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useMistakeMark} from './mistakes';
import {useLook} from './Surface';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function ErrorText({children}: {children?: string | null}) {
  const mark = useMistakeMark(Boolean(children));
  useAnnouncement(children);
  return children ? (
    <Text ref={mark} role="alert" variant="label" tone="danger">
      {children}
    </Text>
  ) : null;
}

export function Field({label, hint, error, className = '', ...input}: Props) {
  const {colors, direction} = useLook();
  return (
    <View className={`gap-1 ${className}`}>
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.clay}
        {...input}
        className={`min-h-12 w-full rounded-control border bg-page px-3.5 py-2 font-rubik-medium text-16 text-ink web:leading-7 ${error ? 'border-danger' : 'border-tint'}`}
        // Unlike Text, a field's alignment is physical.
        style={{
          textAlign:
            direction === 'rtl' && input.inputMode !== 'email'
              ? 'right'
              : 'left',
        }}
      />
      <ErrorText>{error}</ErrorText>
      {hint !== undefined && !error && (
        <Text variant="caption" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Puts a rule's error code into words, naming the range where there is one. */
export function useRuleMessage(
  code: string | undefined,
  range?: Range,
): string | null {
  const {t} = useTranslation();
  const known = `rules.${code}` as 'rules.invalid_text';
  return code
    ? t([known, 'rules.invalid_text'], {...range, length: LIMITS.nameLength})
    : null;
}

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  Props,
  'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Makes it a number field, and is named in its errors. */
  range?: Range;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  range,
  onChangeText,
  ...rest
}: FormFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onBlur={field.onBlur}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      error={useRuleMessage(fieldState.error?.message, range)}
      {...(range && {inputMode: 'decimal', selectTextOnFocus: true})}
      {...rest}
    />
  );
}
