import {checkLabel, EMPTY_LABEL, typedLabel} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '#/components';
import {useFormats} from '#/hooks/language';
import {useOpenedFood} from '#/hooks/ownFoods';
import type {ScreenProps} from '#/navigation/routes';
import {LabelFields} from './components/form/LabelFields';
import {OwnFoodForm} from './components/own/OwnFoodForm';
import {handedOver} from './handOver';

/** A food copied from its nutrition label. */
export function OwnFoodScreen({
  route: {params},
}: ScreenProps<{foodId?: string; draftId?: string} | undefined>) {
  const {t} = useTranslation('foods');
  const {editable} = useFormats();
  const {id, editing} = useOpenedFood(params?.foodId);
  const [opened] = useState(() => ({
    naming: {
      name: editing?.name ?? handedOver(params?.draftId).name ?? '',
      unit: editing?.unit ?? 'serving',
    },
    typed: editing
      ? typedLabel(editing, editable, editing.perServing ? 'serving' : '100g')
      : EMPTY_LABEL,
  }));
  const [naming, setNaming] = useState(opened.naming);
  const [typed, setTyped] = useState(opened.typed);
  const retyped = typed !== opened.typed;
  // The fields show rounded figures, which a mere change of name must not save.
  const label = editing && !retyped ? editing : checkLabel(typed).label;
  return (
    <OwnFoodForm
      title={t(editing ? 'own.editLabel' : 'own.newLabel')}
      id={id}
      editing={editing}
      naming={naming}
      onNaming={setNaming}
      figures={
        label && {
          per100g: label.per100g,
          servingGrams: label.servingGrams,
          perServing: typed.per === 'serving',
          recipe: null,
        }
      }
      changed={retyped || naming !== opened.naming}>
      {insist => (
        <Card title={t('own.label')}>
          <LabelFields value={typed} onChange={setTyped} insist={insist} />
        </Card>
      )}
    </OwnFoodForm>
  );
}
