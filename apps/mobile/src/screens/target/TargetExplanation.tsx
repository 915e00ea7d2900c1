import {useNavigation} from '@react-navigation/native';
import {
  formulaParts,
  MACROS,
  macroTargetsOn,
  MINIMUM_TARGET_KCAL,
  targetLines,
  targetOn,
  type Day,
  type TargetFacts,
  type TargetLine,
} from '@wellness/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Notice, Row, RowGroup, Text, Touchable} from '#/components';
import {useFormats} from '#/hooks/language';
import {MACRO_TONES} from '#/themes';

interface Props {
  body: TargetFacts;
  day: Day;
}

function Lines({body, day}: Props) {
  const {t} = useTranslation(['target', 'setup', 'common']);
  const formats = useFormats();

  function wordsFor({name}: TargetLine) {
    if (name === 'activity') {
      // As a factor, 1.375 looks like 1,375 in Arabic digits.
      const percent = 100 * (formulaParts(body, day).factor - 1);
      return {
        label: t(`setup:activity.${body.activity}.name`),
        detail: t('activityShare', {percent}),
      };
    }
    if (name === 'goal')
      return {
        label: t(`setup:goal.${body.goal}.name`),
        detail: t(`adjustment.${body.goal}`),
      };
    return {
      label: t(`lines.${name}.name`),
      detail: t(`lines.${name}.why`, {value: MINIMUM_TARGET_KCAL}),
    };
  }

  return (
    <RowGroup title={t('how')}>
      {targetLines(body, day).map((line, index) => (
        <Row key={line.name} {...wordsFor(line)}>
          <Text testID="target-line" weight="medium">
            {(index === 0 ? formats.number : formats.signed)(line.kcal)}
          </Text>
        </Row>
      ))}
      {body.ownProteinG ? (
        <Row label={t('own.ownProteinG.title')}>
          <Text weight="medium">
            {t('common:units.g', {value: macroTargetsOn(body, day).proteinG})}
          </Text>
        </Row>
      ) : null}
    </RowGroup>
  );
}

/** The target and how it comes about. `children` follow the explanation. */
export function TargetExplanation({
  body,
  day,
  children,
}: Props & {children?: ReactNode}) {
  const {t} = useTranslation(['target', 'setup', 'common']);
  const navigation = useNavigation();
  const formats = useFormats();
  const grams = macroTargetsOn(body, day);
  return (
    <>
      <Card main>
        <View className="items-center">
          <Text testID="target" variant="display" tone="clay">
            {formats.number(targetOn(body, day))}
          </Text>
          <Text>{t('perDay')}</Text>
          <Text variant="label" tone="quiet" center className="pt-1">
            {t('guide')}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-around gap-2 border-t border-tint pt-2.5">
          {MACROS.map(macro => (
            <View
              key={macro}
              testID={`target-${macro}`}
              className="items-center">
              <Text variant="subheading" tone={MACRO_TONES[macro]}>
                {t('common:units.g', {value: grams[macro]})}
              </Text>
              <Text variant="caption" tone="quiet">
                {t(`common:macros.${macro}`)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      <Lines body={body} day={day} />
      {body.goal === 'lose' && body.sex === 'female' && (
        <Notice message={t('setup:care.pregnancy')} />
      )}
      {children}
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Sources')}
        className="flex-row flex-wrap items-center gap-x-1 px-2 py-3">
        <Text variant="label" tone="quiet">
          {t('educational')}
        </Text>
        <Text variant="label" tone="quiet" className="underline">
          {t('sources')}
        </Text>
      </Touchable>
    </>
  );
}
