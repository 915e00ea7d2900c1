import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import type {Tone} from '#/themes';
import {Button, type Action} from './Button';
import {Icon} from './Icon';
import {useLook} from './Surface';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
  testID?: string;
}

export function Notice({
  message,
  icon = Info,
  tone = 'ochre',
  action,
  children,
  testID,
}: NoticeProps) {
  useAnnouncement(message);
  return (
    <View
      testID={testID}
      className="gap-2 rounded-control border border-card bg-tint p-3">
      <View role="status" className="flex-row gap-2.5">
        <Icon of={icon} tone={tone} size={20} />
        <Text variant="label" className="flex-1">
          {message}
        </Text>
      </View>
      {children}
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

export function OfflineBanner({
  message,
  action,
}: {
  message?: string;
  action?: Action;
}) {
  const {t} = useTranslation();
  return (
    <Notice
      testID="offline-banner"
      icon={WifiOff}
      message={message ?? t('offline', {ns: 'errors'})}
      action={action}
    />
  );
}

interface EmptyProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
}

/** For a place with nothing to show yet, or that could not load. */
export function EmptyState({icon, title, message, action}: EmptyProps) {
  return (
    <View className="items-center gap-2 px-4 py-6">
      <View className="rounded-full bg-tint p-4">
        <Icon of={icon} size={28} />
      </View>
      <Text variant="subheading" center>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="label" tone="quiet" center>
          {message}
        </Text>
      )}
      {action && <Button {...action} className="mt-2 self-stretch" />}
    </View>
  );
}

export function Loading({label}: {label?: string}) {
  const {t} = useTranslation();
  useAnnouncement(label);
  return (
    <View role="status" className="items-center gap-3 p-6">
      <ActivityIndicator
        aria-hidden
        size="large"
        color={useLook().colors.clay}
      />
      <Text tone="quiet" center>
        {label ?? t('loading')}
      </Text>
    </View>
  );
}
