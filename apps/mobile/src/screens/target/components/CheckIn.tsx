import {
  checkInKcalOn,
  ENERGY_NEEDS,
  formulaParts,
  roundTo,
  type CheckIn,
  type CheckInOffer,
  type EnergyEvidence,
} from '@wellness/core';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Row, Sheet, Text} from '#/components';
import {showToast} from '#/hooks/feedback';
import {useFormats} from '#/hooks/language';
import {saveProfile, useProfile} from '#/hooks/profile';
import {useToday} from '#/hooks/today';
import {useBodyWords, useCheckIn} from '#/hooks/weight';
import {TargetPreview} from '../TargetPreview';

const roughly = (kcal: number) => 10 * roundTo(kcal / 10);
const isOffer = (checkIn: CheckIn) => 'targetKcal' in checkIn;

function EvidenceRows({evidence}: {evidence: EnergyEvidence}) {
  const {t} = useTranslation(['target', 'common']);
  const today = useToday();
  const profile = useProfile(today);
  const words = useBodyWords();
  const {use, days, weighIns, eatenKcal, kgPerWeek} = evidence;
  if (!use) return null;
  const kcal = (value: number) => t('common:units.kcal', {value});
  const rows = [
    {
      label: t('checkIn.eaten'),
      detail: t('checkIn.overWeeks', {count: Math.round(days / 7)}),
      figure: kcal(roughly(eatenKcal)),
    },
    {
      label: t('checkIn.weekly'),
      detail: t('checkIn.fromWeighIns', {count: weighIns}),
      figure: words.weightChange(kgPerWeek),
    },
    {
      label: t('checkIn.used'),
      detail: t('checkIn.likely', {
        low: roughly(use.low),
        high: roughly(use.high),
      }),
      figure: kcal(roughly(use.kcal)),
    },
    {
      label: t('checkIn.assumed'),
      figure: kcal(
        formulaParts(profile, today).maintenance +
          checkInKcalOn(profile, today),
      ),
    },
  ];
  return (
    <View testID="check-in-evidence">
      {rows.map(({figure, ...row}) => (
        <Row key={row.label} {...row}>
          <Text weight="medium">{figure}</Text>
        </Row>
      ))}
    </View>
  );
}

function Offer({offer}: {offer: CheckInOffer & {evidence: EnergyEvidence}}) {
  const {t} = useTranslation(['target', 'common']);
  const checkedInOn = useToday();
  const {kind, checkInKcal, targetKcal: value, evidence} = offer;

  async function accept() {
    if (await saveProfile({checkInKcal, checkedInOn}))
      showToast(t('changed', {value}));
  }

  return (
    <>
      <Text>{t(`checkIn.${kind}`)}</Text>
      <EvidenceRows evidence={evidence} />
      <TargetPreview changes={{checkInKcal}} />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="soft"
          label={t('common:notNow')}
          onPress={() => saveProfile({checkedInOn})}
          className="shrink grow basis-words-128"
        />
        <Button
          testID="accept-check-in"
          variant="olive"
          label={t('checkIn.accept', {value})}
          onPress={accept}
          className="shrink grow basis-words-128"
        />
      </View>
    </>
  );
}

function Standing({checkIn}: {checkIn: CheckIn}) {
  const {t} = useTranslation('target');
  const formats = useFormats();
  const {evidence} = checkIn;

  function words() {
    if (checkIn.kind === 'answered')
      return t('checkIn.answered', {day: formats.day(checkIn.nextOn)});
    if (checkIn.kind !== 'learning') return t(`checkIn.${checkIn.kind}`);
    const missing = evidence.missing!;
    return missing === 'days' ||
      missing === 'wholeDays' ||
      missing === 'weighIns'
      ? t(`checkIn.missing.${missing}`, {
          count: ENERGY_NEEDS[missing] - evidence[missing],
        })
      : t(`checkIn.missing.${missing}`);
  }

  return (
    <>
      <Text tone="quiet">{words()}</Text>
      {/* Where no change may be offered, a lower estimate would itself be a nudge to eat less. */}
      {checkIn.kind === 'fits' && <EvidenceRows evidence={evidence} />}
    </>
  );
}

/** The offer, or why there is none. */
export function CheckInCard() {
  const {t} = useTranslation('target');
  const checkIn = useCheckIn(useToday());
  return (
    checkIn && (
      <Card testID="check-in" title={t('checkIn.title')}>
        {isOffer(checkIn) ? (
          <Offer offer={checkIn} />
        ) : (
          <Standing checkIn={checkIn} />
        )}
      </Card>
    )
  );
}

function OfferRow({offer}: Parameters<typeof Offer>[0]) {
  const {t} = useTranslation('target');
  const [open, setOpen] = useState(false);
  return (
    <View className="-mb-2 border-t border-tint">
      <Row
        testID="check-in-offer"
        icon={SlidersHorizontal}
        tone="olive"
        label={t('checkIn.ready')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t('checkIn.title')}
        onClose={() => setOpen(false)}>
        <Offer offer={offer} />
      </Sheet>
    </View>
  );
}

/** A card's last row, only while a change is on offer. */
export function CheckInRow() {
  const checkIn = useCheckIn(useToday());
  return checkIn && isOffer(checkIn) && <OfferRow offer={checkIn} />;
}
