import {typedWeight} from '@wellness/core';
import {useState} from 'react';
import {useFormats} from '#/hooks/language';
import {useBodyUnits} from '#/hooks/weight';
import {weightAsTyped} from '../BodyFields';

/** The state of a sheet whose one field is a weight. Its fault shows once saving has been `tried`. */
export function useTypedWeight(savedKg: number | null | undefined) {
  const {weightUnit} = useBodyUnits();
  const {editable} = useFormats();
  const [value, onChange] = useState(
    weightAsTyped(savedKg, weightUnit, editable),
  );
  const [tried, setTried] = useState(false);
  const {data: kg, error} = typedWeight.safeParse(value);
  const fault = tried ? error?.issues[0]?.message : undefined;
  return {
    kg,
    unit: value.unit,
    tried,
    markTried: () => setTried(true),
    field: {value, onChange, fault, autoFocus: true},
  };
}
