import {
  MACROS,
  macroTargetsOn,
  roundTo,
  totalNutrients,
  type Day,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Bar, Ring, Text} from '#/components';
import {useLogged} from '#/hooks/diary';
import {useFormats} from '#/hooks/language';
import {useProfile} from '#/hooks/profile';
import {MACRO_TONES} from '#/themes';

export function CalorieSummary({day}: {day: Day}) {
  const {t} = useTranslation(['mealList', 'common']);
  const formats = useFormats();
  const eaten = totalNutrients(useLogged(day, 'meals'));
  const profile = useProfile(day);
  const target = profile.calorieTarget;
  const macroTargets = macroTargetsOn(profile, day);
  const left = target - eaten.kcal;
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-4">
      <Ring share={eaten.kcal / target}>
        <Text testID="eaten" variant="title">
          {formats.number(eaten.kcal)}
        </Text>
        <Text variant="caption" tone="quiet">
          {t('calories.of', {target})}
        </Text>
      </Ring>
      <View className="shrink grow basis-words-160 gap-2">
        {MACROS.map(macro => (
          <View key={macro} className="gap-0.5">
            <View className="flex-row flex-wrap items-center justify-between">
              <Text variant="label">{t(`common:macros.${macro}`)}</Text>
              <Text variant="caption" tone="quiet">
                {t('calories.gramsOf', {
                  eaten: roundTo(eaten[macro]),
                  target: macroTargets[macro],
                })}
              </Text>
            </View>
            <Bar
              share={eaten[macro] / macroTargets[macro]}
              tone={MACRO_TONES[macro]}
            />
          </View>
        ))}
        <Text variant="label" weight="medium">
          {t(left >= 0 ? 'calories.left' : 'calories.above', {
            value: Math.abs(left),
          })}
        </Text>
      </View>
    </View>
  );
}
