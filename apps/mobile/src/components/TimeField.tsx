import {localClockTime, localMoment} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DatePicker from 'react-native-date-picker';
import {useFormats, useLocale} from '#/hooks/language';
import {Chip} from './Chips';

export interface TimeFieldProps {
  /** For screen readers and the picker's title. */
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => unknown;
}

// No clock changed on this day, so it has every time.
const PLAIN_DAY = '2024-01-15';

export function TimeField({label, value, onChange}: TimeFieldProps) {
  const {t} = useTranslation();
  const [picking, setPicking] = useState(false);
  const shown = useFormats().time(value);
  return (
    <>
      <Chip
        label={shown}
        aria-label={`${label}: ${shown}`}
        onPress={() => setPicking(true)}
      />
      <DatePicker
        modal
        mode="time"
        open={picking}
        date={localMoment(PLAIN_DAY, value)}
        locale={useLocale()}
        title={label}
        confirmText={t('done')}
        cancelText={t('cancel')}
        onCancel={() => setPicking(false)}
        onConfirm={moment => {
          setPicking(false);
          onChange(localClockTime(moment));
        }}
      />
    </>
  );
}
