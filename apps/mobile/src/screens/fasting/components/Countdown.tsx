import {useNavigation} from '@react-navigation/native';
import type {FastNow} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Bar, Text, Touchable} from '#/components';
import {useFormats, useLocale} from '#/hooks/language';

function useTimeLeft(minutesLeft: number): string {
  const {t} = useTranslation('fasting');
  const hours = t('card.hours', {count: Math.floor(minutesLeft / 60)});
  const minutes = t('card.minutes', {count: minutesLeft % 60});
  if (minutesLeft < 60) return t('card.in', {time: minutes});
  return t('card.in', {
    time: minutesLeft % 60 ? t('card.both', {hours, minutes}) : hours,
  });
}

function useWords({phase, hours, minutesLeft}: FastNow) {
  const {t} = useTranslation('fasting');
  const formats = useFormats();
  const locale = useLocale();
  const left = useTimeLeft(minutesLeft);
  const {source} = hours;
  if (source === 'unset')
    return {title: t('card.unset'), detail: t('city.choose')};

  const edge = phase === 'before' ? 'start' : 'end';
  const edgeAt = t('card.edgeAt', {
    edge: t(`edges.${source === 'own' ? source : 'city'}.${edge}`),
    time: formats.time(hours[edge]),
  });
  if (phase === 'complete') return {title: t('card.complete'), detail: edgeAt};
  return {
    title: edgeAt,
    detail:
      source === 'own'
        ? t('times.own')
        : t('card.calculated', {city: source.name[locale]}),
    left,
  };
}

export function Countdown({fast}: {fast: FastNow}) {
  const navigation = useNavigation();
  const {title, detail, left} = useWords(fast);
  const isTimed = fast.hours.source !== 'unset';
  const showsBar = isTimed && fast.phase !== 'before';
  return (
    <Touchable onPress={() => navigation.navigate('Fasting')} className="gap-2">
      <View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="subheading" className="shrink">
            {title}
          </Text>
          {left !== undefined && (
            <Text
              variant="label"
              weight="medium"
              tone="ochre"
              className="shrink">
              {left}
            </Text>
          )}
        </View>
        <Text variant="label" tone={isTimed ? 'quiet' : 'clay'}>
          {detail}
        </Text>
      </View>
      {showsBar && <Bar share={fast.share} tone="ochre" />}
    </Touchable>
  );
}
