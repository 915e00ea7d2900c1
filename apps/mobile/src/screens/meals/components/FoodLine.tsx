import {memo} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {Text, Touchable} from '#/components';
import type {TouchableProps} from '#/components/Touchable';
import {useFormats} from '#/hooks/language';
import {i18n} from '#/i18n';

interface Props extends TouchableProps {
  name: string;
  details: string[];
  kcal: number;
}

function Line({name, details, kcal, className = '', ...rest}: Props) {
  // The formats change with the language, and cost a new row less than `useTranslation`.
  const formats = useFormats();
  const line = `min-h-12 flex-row items-center gap-3 py-2 ${className}`;
  const content = (
    <>
      <View className="flex-1">
        <Text weight="medium">{name}</Text>
        {details.length > 0 && (
          <Text variant="label" tone="quiet">
            {formats.list(details)}
          </Text>
        )}
      </View>
      <Text aria-label={rest.onPress && i18n.t('units.kcal', {value: kcal})}>
        {formats.number(kcal)}
      </Text>
    </>
  );
  return rest.onPress ? (
    <Touchable {...rest} className={line}>
      {content}
    </Touchable>
  ) : (
    <View testID={rest.testID} className={line}>
      {content}
    </View>
  );
}

/** A food's name over its amount, with its calories at the end. With `onPress` it is a button. */
export const FoodLine = memo(
  Line,
  ({details: was, ...before}, {details, ...now}) =>
    shallowEqual(before, now) && shallowEqual(was, details),
);
