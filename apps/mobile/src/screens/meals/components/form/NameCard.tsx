import type {PlateItem} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Chip, Text} from '#/components';
import type {MealPhoto} from '#/lib/photo/contract';
import {PhotoView} from '../photo/PhotoView';
import {WhatWasSent} from '../photo/WhatWasSent';
import {ItemInput, type EditorProps} from './ItemInput';

export interface SwapProps {
  onSwap: (item: PlateItem) => void;
  onSearch: () => void;
}

export function NameCard({
  photo,
  onSwap,
  onSearch,
  ...editor
}: EditorProps & SwapProps & {photo?: MealPhoto}) {
  const {t} = useTranslation('meals');
  const {item, alternatives} = editor.entry;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3">
        {photo && <PhotoView photo={photo} className="h-20 w-20" />}
        <ItemInput
          {...editor}
          field="name"
          label={t(
            photo && item.source === 'photo'
              ? 'form.estimatedName'
              : 'form.name',
          )}
          placeholder={t('form.namePlaceholder')}
          autoFocus={item.typed.name === ''}
          className="shrink grow basis-words-128"
        />
      </View>
      {photo && (
        <>
          <View className="-my-2.5 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="label" tone="quiet">
              {t('form.orWasIt')}
            </Text>
            <WhatWasSent photo={photo} />
          </View>
          <View className="flex-row flex-wrap gap-1.5">
            {alternatives.map((other, index) => (
              <Chip
                key={index}
                label={other.typed.name || t('plate.unnamed')}
                onPress={() => onSwap(other)}
              />
            ))}
            <Chip label={t('form.searchInstead')} onPress={onSearch} />
          </View>
        </>
      )}
    </Card>
  );
}
