import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {viewDirection} from './direction';
import {useLook} from './Surface';
import {Text} from './Text';
import {SwipingContext} from './Touchable';

const DELETE_AFTER_PX = 90;

interface Props {
  /** Resolves to false when the row stays. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

/** A swipe towards the start of the line deletes. The other way is Back, anywhere on the screen on iOS. */
export function SwipeToDelete({onDelete, children}: Props) {
  const {t} = useTranslation();
  const {direction} = useLook();
  const row = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);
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
        renderLeftActions={direction === 'rtl' ? behind : undefined}
        renderRightActions={direction === 'ltr' ? behind : undefined}
        onSwipeableOpenStartDrag={() => (swiping.current = true)}
        onSwipeableClose={() => (swiping.current = false)}
        onSwipeableOpen={async () =>
          (await onDelete()) || row.current?.close()
        }>
        <SwipingContext value={swiping}>
          <View {...viewDirection(direction)}>{children}</View>
        </SwipingContext>
      </Swipeable>
    </View>
  );
}
