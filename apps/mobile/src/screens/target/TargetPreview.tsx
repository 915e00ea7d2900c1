import {
  targetOn,
  withOutdatedCleared,
  type ProfileChanges,
} from '@wellness/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, useAnnouncement} from '#/components';
import {useFormats} from '#/hooks/language';
import {useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';

/** Today's target, and what `changes` would make it. */
export function TargetPreview({changes = {}}: {changes?: ProfileChanges}) {
  const {t} = useTranslation(['target', 'common']);
  const formats = useFormats();
  const today = useToday();
  const profile = useProfile(today);
  const next = targetOn(
    {...profile, ...withOutdatedCleared(profile, changes, today)},
    today,
  );
  const kcal = t('common:units.kcal', {value: next});
  useAnnouncement(`${t('title')}: ${kcal}`, {changesOnly: true});
  return (
    <View
      testID="target-preview"
      accessible
      role="status"
      className="flex-row flex-wrap items-center gap-x-2 rounded-control bg-tint px-4 py-2.5">
      <Text variant="label" className="grow">
        {t('title')}
      </Text>
      <View className="shrink flex-row flex-wrap items-center gap-x-2">
        {next !== profile.calorieTarget && (
          <>
            <Text tone="quiet">{formats.number(profile.calorieTarget)}</Text>
            <Icon of={ArrowRight} tone="quiet" size={16} mirror />
          </>
        )}
        <Text weight="semibold" tone="clay">
          {kcal}
        </Text>
      </View>
    </View>
  );
}
