import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {viewDirection} from './direction';
import {useLook} from './Surface';
import {Text} from './Text';

const DELETE_AFTER_PX = 90;

interface Props {
  /** Resolves to false when the row stays. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

/** A swipe to either side deletes, so it feels natural in both directions of text. */
export function SwipeToDelete({onDelete, children}: Props) {
  const {t} = useTranslation();
  const {direction} = useLook();
  const row = useRef<SwipeableMethods>(null);
  const behind = () => (
    <View aria-hidden className="w-28 justify-center bg-danger">
      <Text weight="medium" tone="card" center>
        {t('delete')}
      </Text>
    </View>
  );
  // Swipeable does not open under a right-to-left ancestor.
  return (
    <View {...viewDirection('ltr')}>
      <Swipeable
        ref={row}
        leftThreshold={DELETE_AFTER_PX}
        rightThreshold={DELETE_AFTER_PX}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={behind}
        renderRightActions={behind}
        onSwipeableOpen={async () =>
          (await onDelete()) || row.current?.close()
        }>
        <View {...viewDirection(direction)}>{children}</View>
      </Swipeable>
    </View>
  );
}
