import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RoundButton } from '@/components/controls/button';
import { CornerCount } from '@/components/content/pill';
import { useNotices } from '../api/notifications.api';

export function Bell({ onPress }: { onPress: () => void }): ReactElement {
  const unread = useNotices().data?.unread ?? 0;
  return (
    <View>
      <RoundButton
        icon="notifications-outline"
        label={unread > 0 ? `Notifications, ${unread} unread` : 'Notifications'}
        onPress={onPress}
      />
      <CornerCount count={unread} />
    </View>
  );
}
