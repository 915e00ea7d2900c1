import {
  anotherReminderTime,
  mostReminderTimes,
  type ReminderCategory,
} from '@wellness/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton, TimeField} from '#/components';
import {useFormats} from '#/hooks/language';

interface Props {
  category: ReminderCategory;
  times: string[];
  onChange: (times: string[]) => unknown;
}

export function ReminderTimes({category, times, onChange}: Props) {
  const {t} = useTranslation('reminders');
  const formats = useFormats();
  const name = t(`${category}.name`);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {times.map((time, index) => (
        <View
          key={index}
          className="flex-row items-center rounded-control bg-tint">
          <TimeField
            label={t('time', {name, place: index + 1})}
            value={time}
            onChange={chosen =>
              onChange(times.map((kept, at) => (at === index ? chosen : kept)))
            }
          />
          {times.length > 1 && (
            <IconButton
              variant="quiet"
              icon={X}
              label={t('removeTime', {name, time: formats.time(time)})}
              onPress={() => onChange(times.filter((_, at) => at !== index))}
            />
          )}
        </View>
      ))}
      {times.length < mostReminderTimes(category) && (
        <Button
          variant="plain"
          icon={Plus}
          label={t('addTime')}
          onPress={() => onChange([...times, anotherReminderTime(times)])}
        />
      )}
    </View>
  );
}
