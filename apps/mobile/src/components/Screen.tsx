import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useContext, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Backdrop} from './Backdrop';
import {IconButton} from './Button';
import {useKeepFooterRoom} from './footerRoom';
import {KeyboardAvoidingView} from './keyboard';
import {MistakesContext, useScrollToMistake} from './mistakes';
import {useLook} from './Surface';
import {Heading} from './Text';

/** The floating tab bar with its margins. */
export const TAB_BAR_SPACE = 96;

interface HeaderProps {
  /** Adds the header, with Back. */
  title?: string;
  /** Replaces going to the screen before. Null leaves Back out. */
  onBack?: (() => void) | null;
  headerEnd?: ReactNode;
}

interface Props extends HeaderProps {
  /** Stays in view above the content. */
  pinned?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** How often saving was refused. Each refusal scrolls to the first mistake. */
  failedSaves?: number;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

function Header({title, onBack, headerEnd}: HeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // It never scrolls away, so with large text it must leave room for the screen.
  const variant = useLook().textScale < 1.5 ? 'heading' : 'label';
  return (
    <View className="mx-3 mt-3 min-h-16 flex-row items-center gap-2.5 rounded-card bg-card p-2.5">
      {onBack !== null && (
        <IconButton
          icon={ChevronLeft}
          mirror
          label={t('back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Heading variant={variant} weight="medium" className="flex-1 px-1">
        {title}
      </Heading>
      {headerEnd}
    </View>
  );
}

function Footer(props: {bottomSpace: number; children: ReactNode}) {
  return (
    <View
      className="gap-2 px-3 pt-2"
      style={{paddingBottom: props.bottomSpace}}
      onLayout={useKeepFooterRoom()}>
      {props.children}
    </View>
  );
}

export function Screen({
  pinned,
  footer,
  failedSaves,
  onRefresh,
  children,
  ...header
}: Props) {
  const insets = useSafeAreaInsets();
  const {colors} = useLook();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [refreshing, setRefreshing] = useState(false);
  const refresh = () => {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  const {mistakes, scroller} = useScrollToMistake(failedSaves);
  const bottomSpace = insets.bottom + (isTab ? TAB_BAR_SPACE : 16);

  return (
    <View className="flex-1 bg-page">
      <Backdrop />
      <KeyboardAvoidingView
        behavior="padding"
        style={{flex: 1, paddingTop: insets.top}}>
        {header.title !== undefined && <Header {...header} />}
        {pinned ? <View className="px-3 pb-1 pt-2.5">{pinned}</View> : null}
        <ScrollView
          ref={scroller}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            flexGrow: 1,
            gap: 10,
            paddingHorizontal: 12,
            paddingTop: 10,
            paddingBottom: footer ? 10 : bottomSpace,
          }}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={refresh}
                tintColor={colors.clay}
                colors={[colors.clay]}
                progressBackgroundColor={colors.card}
              />
            )
          }>
          <MistakesContext value={mistakes}>{children}</MistakesContext>
        </ScrollView>
        {footer ? <Footer bottomSpace={bottomSpace}>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The large title that opens a tab. */
export function TabTitle({children}: {children: string}) {
  return (
    <Heading variant="title" className="px-2 pb-1 pt-4">
      {children}
    </Heading>
  );
}
