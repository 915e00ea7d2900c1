import {stepped, type TypedAmount} from '@wellness/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '#/components';

interface Props {
  /** The food, for screen readers, where a screen has several. */
  name?: string;
  value: TypedAmount;
  onChange: (amount: TypedAmount) => void;
  /** Goes between − and +. */
  children?: ReactNode;
}

export function AmountSteps({name, value, onChange, children}: Props) {
  const {t} = useTranslation('meals');
  function button(way: 'less' | 'more') {
    const next = stepped(value, way === 'more' ? 1 : -1);
    return (
      <IconButton
        testID={`amount-${way}`}
        icon={way === 'more' ? Plus : Minus}
        label={name ? t(`amount.${way}Of`, {name}) : t(`amount.${way}`)}
        repeats
        disabled={!next}
        onPress={() => next && onChange(next)}
      />
    );
  }
  return (
    <View className="flex-row items-center gap-2">
      {button('less')}
      {children}
      {button('more')}
    </View>
  );
}
