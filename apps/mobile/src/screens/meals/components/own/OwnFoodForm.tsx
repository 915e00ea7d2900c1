import {useNavigation} from '@react-navigation/native';
import {nameSchema, type OwnFigures, type OwnFood} from '@wellness/core';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  Chips,
  Field,
  IconButton,
  LeaveGuard,
  Screen,
  Text,
  useLook,
  useRuleMessage,
} from '#/components';
import {showToast} from '#/hooks/feedback';
import {removeOwnFood, saveOwnFood} from '#/hooks/ownFoods';
import {useAmountWords} from '../form/useAmountWords';

const SERVING_UNITS = [
  'serving',
  'plate',
  'bowl',
  'cup',
  'piece',
  'slice',
  'loaf',
  'pack',
];

export type Naming = Pick<OwnFood, 'name' | 'unit'>;

interface Props {
  title: string;
  id: string;
  /** The record as it was when the form opened. */
  editing?: OwnFood;
  naming: Naming;
  onNaming: (naming: Naming) => void;
  /** Null while the rest of the form has a mistake. */
  figures: OwnFigures | null;
  changed: boolean;
  /** Stays in view above Save, unless large text needs the room. */
  summary?: ReactNode;
  /** `insist` is true once Save has been refused. */
  children: (insist: boolean) => ReactNode;
}

/** What a label's form and a recipe's share: the name, what a serving is called, Save and Delete. */
export function OwnFoodForm(props: Props) {
  const {id, editing, naming, onNaming, figures} = props;
  const {t} = useTranslation(['foods', 'mealList', 'common']);
  const navigation = useNavigation();
  const roomy = useLook().textScale <= 1.15;
  const words = useAmountWords();
  // A dish brings its own unit, which stays on offer once another is chosen.
  const [units, setUnits] = useState(SERVING_UNITS);
  if (!units.includes(naming.unit)) setUnits([...units, naming.unit]);
  const [failedSaves, setFailedSaves] = useState(0);
  const [done, setDone] = useState(false);
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  const insist = failedSaves > 0;
  const {data: name, error} = nameSchema.safeParse(naming.name);
  const problem = error?.issues[0]!.message;
  async function save() {
    if (!name || !figures) return setFailedSaves(failedSaves + 1);
    const saved = await saveOwnFood({...naming, ...figures, id, name}, editing);
    if (saved) showToast(t('own.saved', {name}));
    setDone(saved);
  }

  return (
    <Screen
      title={props.title}
      failedSaves={failedSaves}
      headerEnd={
        editing && (
          <IconButton
            variant="quiet"
            icon={Trash}
            label={t('mealList:remove', {name: editing.name})}
            onPress={async () => setDone(await removeOwnFood(editing))}
          />
        )
      }
      footer={
        <>
          {roomy && props.summary}
          <Button testID="save-food" label={t('common:save')} onPress={save} />
        </>
      }>
      <Card>
        <Field
          testID="own-name"
          label={t('own.name')}
          value={naming.name}
          onChangeText={text => onNaming({...naming, name: text})}
          error={useRuleMessage(
            problem !== 'required' || insist ? problem : undefined,
          )}
        />
      </Card>
      {props.children(insist)}
      {!roomy && props.summary}
      {figures?.servingGrams ? (
        <Card title={t('own.unit')}>
          <Chips
            label={t('own.unit')}
            options={units.map(value => ({value, label: words.unit(value)}))}
            value={naming.unit}
            onChange={unit => onNaming({...naming, unit})}
          />
        </Card>
      ) : null}
      {editing && (
        <Text variant="label" tone="quiet" center>
          {t('own.pastStays')}
        </Text>
      )}
      <LeaveGuard unsaved={props.changed && !done} />
    </Screen>
  );
}
