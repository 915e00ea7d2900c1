import type {Day} from '@wellness/core';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  Ring,
  Row,
  RowGroup,
  Screen,
  Text,
  useAnnouncement,
} from '#/components';
import {useFormats} from '#/hooks/language';
import {syncNow} from '#/hooks/sync';
import {useVisitedDay} from '#/hooks/visit';
import {removeWater, useWater} from '#/hooks/water';
import type {ScreenProps} from '#/navigation/routes';

export function WaterScreen({route}: ScreenProps<{day?: Day} | undefined>) {
  const {t} = useTranslation(['water', 'common']);
  const formats = useFormats();
  const [day] = useVisitedDay(route.params?.day);
  const {entries, totalMl, goalMl, leftMl, cupMl, addCup} = useWater(day);
  const newestFirst = [...entries].reverse();
  const [last] = newestFirst;
  useAnnouncement(t('cups', {count: entries.length}), {changesOnly: true});
  return (
    <Screen title={t('title')} onRefresh={syncNow}>
      <Card main>
        <View
          testID="water-summary"
          accessible
          role="status"
          className="items-center gap-1">
          <Ring share={totalMl / goalMl} tone="water">
            <Text variant="title">{formats.number(totalMl)}</Text>
            <Text variant="caption" tone="quiet">
              {t('of', {value: goalMl})}
            </Text>
          </Ring>
          <Text variant="heading">{t('cups', {count: entries.length})}</Text>
          <Text tone="quiet">
            {leftMl > 0 ? t('left', {value: leftMl}) : t('reached')}
          </Text>
        </View>
        <Button
          variant="water"
          repeats
          label={t('plusCup', {one: 1, value: cupMl})}
          onPress={addCup}
        />
        <Button
          variant="quiet"
          icon={Undo}
          mirror
          label={t('undo')}
          disabled={!last}
          onPress={() => last && removeWater(last)}
        />
      </Card>
      <RowGroup title={formats.day(day)}>
        {!last && (
          <EmptyState
            icon={GlassWater}
            title={t('empty')}
            message={t('emptyHint')}
          />
        )}
        {newestFirst.map(entry => (
          <Row
            key={entry.id}
            testID="water-entry"
            icon={GlassWater}
            tone="water"
            label={t('common:units.ml', {value: entry.ml})}
            detail={formats.timeOf(entry.createdAt)}>
            <IconButton
              variant="quiet"
              icon={Trash}
              label={t('remove', {time: formats.timeOf(entry.createdAt)})}
              onPress={() => removeWater(entry)}
            />
          </Row>
        ))}
      </RowGroup>
    </Screen>
  );
}
