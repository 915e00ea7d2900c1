import type {Day} from '@wellness/core';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '#/components';
import {AddMealSheet} from '../../AddMealSheet';

export function AddMealButton({day}: {day: Day}) {
  const {t} = useTranslation('mealList');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        testID="add-meal"
        icon={Plus}
        label={t('addMeal')}
        onPress={() => setOpen(true)}
      />
      <AddMealSheet day={day} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
