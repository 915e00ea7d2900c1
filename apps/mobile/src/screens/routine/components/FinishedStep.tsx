import type {SmallStep} from '@wellness/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '#/components';
import {GuidanceButton, GuidanceLayout} from './GuidanceLayout';

interface Props {
  step: SmallStep;
  hasNext: boolean;
  onMoveOn: () => void;
}

/** The tick takes the place of the step's button, so a second tap there does nothing. */
export function FinishedStep({step, hasNext, onMoveOn}: Props) {
  const {t} = useTranslation(['routine', 'common']);
  const title = t(`suggestions.${step}.done`);
  return (
    <GuidanceLayout
      testID="finished-step"
      title={title}
      note={t(hasNext ? 'guidance.oneMore' : 'guidance.noMore')}>
      <View className="basis-words-88 h-11 grow items-center justify-center">
        <Icon of={CircleCheck} tone="olive" size={32} />
      </View>
      <GuidanceButton
        testID="move-on"
        label={t(hasNext ? 'guidance.next' : 'common:close')}
        about={title}
        onPress={onMoveOn}
      />
    </GuidanceLayout>
  );
}
