import {SPORTS, type Sport} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '#/components';
import {SPORT_ICONS} from './sportIcons';

interface Props {
  value: Sport | undefined;
  onChange: (sport: Sport) => void;
}

export function SportPicker({value, onChange}: Props) {
  const {t} = useTranslation('activity');
  return (
    <View
      role="radiogroup"
      aria-label={t('exercise.sport')}
      className="flex-row flex-wrap gap-1.5">
      {SPORTS.map(sport => {
        const chosen = sport === value;
        return (
          <Touchable
            key={sport}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(sport)}
            className={`basis-words-72 grow items-center gap-1 rounded-control px-1 py-3 ${chosen ? 'bg-olive' : 'bg-page'}`}>
            <Icon
              of={SPORT_ICONS[sport]}
              tone={chosen ? 'card' : 'olive'}
              size={26}
            />
            <Text variant="label" tone={chosen ? 'card' : 'ink'} center>
              {t(`sports.${sport}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
