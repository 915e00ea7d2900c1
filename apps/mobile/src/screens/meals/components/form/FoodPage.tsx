import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Screen, Text} from '#/components';
import {FoodCards} from './FoodCards';
import type {EditorProps} from './ItemInput';
import {OtherFoods} from './OtherFoods';

interface Props extends EditorProps {
  onSearch: () => void;
  onDone: () => void;
}

/** One food of a plate, opened from its row. */
export function FoodPage({entry, insist, onSearch, onDone}: Props) {
  const {t} = useTranslation(['meals', 'common']);
  const [refusals, setRefusals] = useState(insist && !entry.serving ? 1 : 0);
  const {serving} = entry;
  return (
    <Screen
      title={t('form.food')}
      failedSaves={refusals}
      headerEnd={
        serving && (
          <Text weight="medium" tone="clay" className="px-2">
            {t('common:units.kcal', {value: serving.kcal})}
          </Text>
        )
      }
      footer={
        <Button
          testID="food-done"
          label={t('common:done')}
          onPress={() => (serving ? onDone() : setRefusals(refusals + 1))}
        />
      }>
      <FoodCards entry={entry} insist={refusals > 0}>
        <OtherFoods entry={entry} onSearch={onSearch} onSettled={onDone} />
      </FoodCards>
    </Screen>
  );
}
