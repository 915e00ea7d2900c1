import type {SectionProps} from '#/screens/target/profileForm';
import {ProfileNumber, Section} from './Section';

export function BodySection({form}: SectionProps) {
  return (
    <Section name="body">
      <ProfileNumber form={form} name="heightCm" />
      <ProfileNumber form={form} name="weightKg" />
    </Section>
  );
}
