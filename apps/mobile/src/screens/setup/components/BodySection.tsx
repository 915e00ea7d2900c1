import {useController} from 'react-hook-form';
import {HeightField, WeightField} from '#/screens/target/BodyFields';
import type {SectionProps} from '../profileForm';
import {Section} from './Section';

export function BodySection({form: {control}}: SectionProps) {
  const height = useController({control, name: 'heightCm'});
  const weight = useController({control, name: 'weightKg'});
  return (
    <Section name="body">
      <HeightField
        value={height.field.value}
        onChange={height.field.onChange}
        fault={height.fieldState.error?.message}
      />
      <WeightField
        value={weight.field.value}
        onChange={weight.field.onChange}
        fault={weight.fieldState.error?.message}
      />
    </Section>
  );
}
