import {useNavigation} from '@react-navigation/native';
import {
  explainTarget,
  MACROS,
  macroTarget,
  MINIMUM_TARGET_KCAL,
  type BodyFacts,
  type Day,
} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, Notice, Row, RowGroup, Text, Touchable} from '#/components';
import {useFormats} from '#/hooks/language';
import {MACRO_TONES} from '#/themes';

export function TargetExplanation({body, day}: {body: BodyFacts; day: Day}) {
  const {t} = useTranslation(['target', 'setup', 'common']);
  const navigation = useNavigation();
  const formats = useFormats();
  const {resting, factor, activity, goal, floor, target} = explainTarget(
    body,
    day,
  );
  const lines = [
    {
      label: t('resting'),
      detail: t('formula'),
      amount: formats.number(resting),
    },
    {
      label: t(`setup:activity.${body.activity}.name`),
      detail: `× ${formats.number(factor, 3)}`,
      amount: formats.signed(activity),
    },
    {
      label: t(`setup:goal.${body.goal}.name`),
      detail: t(`adjustment.${body.goal}`),
      amount: formats.signed(goal),
    },
    ...(floor > 0
      ? [
          {
            label: t('floor'),
            detail: t('floorWhy', {value: MINIMUM_TARGET_KCAL}),
            amount: formats.signed(floor),
          },
        ]
      : []),
  ];
  return (
    <>
      <Card main className="items-center py-6">
        <View className="items-center">
          <Text testID="target" variant="display" tone="clay">
            {formats.number(target)}
          </Text>
          <Text>{t('perDay')}</Text>
        </View>
        <Text variant="label" tone="quiet" center>
          {t('guide')}
        </Text>
      </Card>
      <RowGroup title={t('how')}>
        {lines.map(({amount, ...words}) => (
          <Row key={words.label} {...words}>
            <Text testID="target-line" weight="medium">
              {amount}
            </Text>
          </Row>
        ))}
      </RowGroup>
      <Card title={t('split')}>
        <View className="flex-row flex-wrap justify-around gap-2">
          {MACROS.map(macro => (
            <View key={macro} className="items-center">
              <Text variant="heading" tone={MACRO_TONES[macro]}>
                {t('common:units.g', {value: macroTarget(macro, target)})}
              </Text>
              <Text variant="caption" tone="quiet">
                {t(`common:macros.${macro}`)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
      {body.goal === 'lose' && body.sex === 'female' && (
        <Notice message={t('setup:care.pregnancy')} />
      )}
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
