import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, Touchable} from '#/components';
import type {TouchableProps} from '#/components/Touchable';
import {useFormats} from '#/hooks/language';

interface Props extends TouchableProps {
  name: string;
  details: string[];
  kcal: number;
}

/** A food's name over its amount, with its calories at the end. With `onPress` it is a button. */
export function FoodLine({
  name,
  details,
  kcal,
  className = '',
  ...rest
}: Props) {
  const {t} = useTranslation();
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
      <Text aria-label={rest.onPress && t('units.kcal', {value: kcal})}>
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
