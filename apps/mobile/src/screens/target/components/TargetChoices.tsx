import {checkInKcalOn, macroTargetsOn, targetOn} from '@wellness/core';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Row, RowGroup, Text, type Action} from '#/components';
import {saveProfile, useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {useBodyUnits} from '#/hooks/weight';
import {GoalPace} from '../GoalPace';
import {OwnFigureSheet, type OwnFigure} from './OwnFigureSheet';

const FORMULA = {ownKcal: null, checkInKcal: null};
const USUAL_PROTEIN = {ownProteinG: null};

const WayBack = (action: Action) => (
  <Button variant="soft" icon={Undo2} mirror className="mb-2" {...action} />
);

export function TargetChoices() {
  const {t} = useTranslation(['target', 'common']);
  const today = useToday();
  const profile = useProfile(today);
  const {weightUnit} = useBodyUnits();
  const [editing, setEditing] = useState<OwnFigure | null>(null);
  const {ownKcal, ownProteinG} = profile;

  const ownRow = (figure: OwnFigure, shown: string) => (
    <Row
      label={t(`own.${figure}.title`)}
      detail={profile[figure] ? undefined : t(`own.${figure}.invite`)}
      onPress={() => setEditing(figure)}>
      {profile[figure] ? <Text weight="medium">{shown}</Text> : null}
    </Row>
  );
  const proteinWith = (changes = {}) => ({
    value: macroTargetsOn({...profile, ...changes}, today).proteinG,
  });

  return (
    <>
      {profile.goal !== 'maintain' && !ownKcal && (
        <Card title={t('pace.title')}>
          <GoalPace
            facts={profile}
            unit={weightUnit}
            onChange={gentleGoal => saveProfile({gentleGoal})}
          />
        </Card>
      )}
      <RowGroup>
        {ownRow('ownKcal', t('common:units.kcal', {value: ownKcal}))}
        {ownKcal || checkInKcalOn(profile, today) ? (
          <WayBack
            label={t('own.ownKcal.back', {
              value: targetOn({...profile, ...FORMULA}, today),
            })}
            onPress={() => saveProfile(FORMULA)}
          />
        ) : null}
        {ownRow('ownProteinG', t('common:units.g', proteinWith()))}
        {ownProteinG ? (
          <WayBack
            label={t('own.ownProteinG.back', proteinWith(USUAL_PROTEIN))}
            onPress={() => saveProfile(USUAL_PROTEIN)}
          />
        ) : null}
      </RowGroup>
      {editing && (
        <OwnFigureSheet figure={editing} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
