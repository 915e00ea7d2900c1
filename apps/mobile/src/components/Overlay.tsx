import {useIsFocused} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAndroidBack} from '#/hooks/androidBack';
import {Button, IconButton, type Action} from './Button';
import {KeyboardAvoidingView} from './keyboard';
import {useEntrances} from './motion';
import {Surface} from './Surface';
import {Heading, Text} from './Text';
import {unlessEcho} from './Touchable';

interface Props {
  open: boolean;
  title: string;
  /** Called by Back, Escape and a tap outside. */
  onClose: () => void;
  /** iOS and the browser only: it has left the screen, so another can be presented. */
  onGone?: () => void;
  children?: ReactNode;
}

const PANEL = {zIndex: 1, width: '100%', maxWidth: 480, flexShrink: 1} as const;

function Overlay({
  open,
  title,
  onClose,
  onGone,
  atBottom,
  children,
}: Props & {atBottom?: boolean}) {
  const insets = useSafeAreaInsets();
  const entrances = useEntrances();
  const inFront = useIsFocused();
  useAndroidBack(open ? onClose : null);
  // A browser's Back can leave the tab, and a modal would stay and cover the next one.
  if (open && !inFront) return null;
  return (
    <Modal
      visible={open}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onGone}>
      <Surface className="flex-1">
        <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
          <View
            className={`flex-1 items-center ${atBottom ? 'justify-end' : 'justify-center px-3'}`}
            style={{
              paddingTop: insets.top + 16,
              paddingBottom: atBottom ? 0 : insets.bottom + 16,
            }}>
            <Animated.View
              style={[PANEL, entrances?.[atBottom ? 'slide' : 'fade']]}>
              <View
                className={`shrink overflow-hidden bg-card ${atBottom ? 'rounded-t-dialog' : 'rounded-dialog'}`}>
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={{
                    gap: 12,
                    padding: 20,
                    paddingBottom: 20 + (atBottom ? insets.bottom : 0),
                  }}>
                  {children}
                </ScrollView>
              </View>
            </Animated.View>
            <Animated.View style={[StyleSheet.absoluteFill, entrances?.fade]}>
              <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={unlessEcho(onClose)}
                className="flex-1 bg-scrim"
              />
            </Animated.View>
          </View>
        </KeyboardAvoidingView>
      </Surface>
    </Modal>
  );
}

export function Sheet({children, ...props}: Props) {
  const {t} = useTranslation();
  return (
    <Overlay atBottom {...props}>
      <View className="flex-row items-center gap-2">
        <Heading variant="heading" className="flex-1">
          {props.title}
        </Heading>
        <IconButton icon={X} label={t('close')} onPress={props.onClose} />
      </View>
      {children}
    </Overlay>
  );
}

export function Dialog({
  emblem,
  children,
  ...props
}: Props & {emblem?: ReactNode}) {
  return (
    <Overlay {...props}>
      {emblem}
      <Heading variant="heading">{props.title}</Heading>
      {children}
    </Overlay>
  );
}

interface ConfirmProps extends Props {
  message: string;
  emblem?: ReactNode;
  confirm: Action & {destructive?: boolean; busy?: boolean; disabled?: boolean};
  cancelLabel?: string;
}

/** A question with two answers of equal size. */
export function ConfirmDialog({
  message,
  confirm,
  cancelLabel,
  children,
  ...props
}: ConfirmProps) {
  const {t} = useTranslation();
  return (
    <Dialog {...props}>
      <Text tone="quiet">{message}</Text>
      {children}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="soft"
          label={cancelLabel ?? t('cancel')}
          onPress={props.onClose}
          className="shrink grow basis-words-128"
        />
        <Button
          {...confirm}
          variant={confirm.destructive ? 'danger' : 'primary'}
          className="shrink grow basis-words-128"
        />
      </View>
    </Dialog>
  );
}
