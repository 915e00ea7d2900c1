import {MACROS, type PlateItem} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Text} from '#/components';
import {useFormats} from '#/hooks/language';
import {ItemInput, type EditorProps} from './ItemInput';

function originOf({fromCatalogue, fdcId, measures}: PlateItem) {
  if (fromCatalogue) return fdcId ? 'usda' : 'recipe';
  return measures.length > 0 ? 'scaling' : 'manual';
}

export function FiguresCard(editor: EditorProps) {
  const {t} = useTranslation('meals');
  const {editable} = useFormats();
  const {item} = editor.entry;
  return (
    <Card>
      {([['kcal', 'grams'], MACROS] as const).map(fields => (
        <View key={fields[0]} className="flex-row flex-wrap gap-2">
          {fields.map(field => (
            <ItemInput
              key={field}
              {...editor}
              field={field}
              label={t(`fields.${field}`)}
              className="shrink grow basis-words-96"
            />
          ))}
        </View>
      ))}
      <Text testID="meal-origin" variant="caption" tone="quiet">
        {t(`origin.${originOf(item)}`, {id: editable(item.fdcId ?? 0)})}
      </Text>
    </Card>
  );
}
