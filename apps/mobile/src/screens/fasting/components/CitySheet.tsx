import {createCityFinder} from '@wellness/core';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field, Sheet, Text, Touchable} from '#/components';
import {changeFastTimes, useFasts} from '#/hooks/fasting';
import {phoneRegion, useLocale} from '#/hooks/language';

const MOST_SHOWN = 30;

export function CitySheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation('fasting');
  const locale = useLocale();
  const chosen = useFasts().times.city;
  const [query, setQuery] = useState('');
  const find = useMemo(() => createCityFinder(phoneRegion()), []);

  function choose(city: string) {
    if (city !== chosen)
      void changeFastTimes({city, startShift: 0, endShift: 0});
    onClose();
  }

  return (
    <Sheet open title={t('city.choose')} onClose={onClose}>
      <Field
        label={t('city.search')}
        hint={t('city.missing')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        maxLength={60}
      />
      {/* Always tall, so that the field stays put while the list narrows. */}
      <View className="min-h-[720px]">
        {find(query)
          .slice(0, MOST_SHOWN)
          .map(({id, name, country}) => (
            <Touchable
              key={id}
              onPress={() => choose(id)}
              className="flex-row flex-wrap items-baseline justify-between gap-x-3 border-b border-tint py-3">
              <Text
                weight="medium"
                tone={id === chosen ? 'clay' : 'ink'}
                className="shrink">
                {name[locale]}
              </Text>
              <Text variant="label" tone="quiet" className="shrink">
                {country[locale]}
              </Text>
            </Touchable>
          ))}
      </View>
    </Sheet>
  );
}
