import type { BookingNotice } from '@resource-booking/domain/notifications.contract';
import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/button';
import { CardList } from '@/components/content/card-list';
import { SubPage } from '@/components/pages/page';
import { ZoneNote } from '@/components/content/zone-note';
import type { MemberRoutes } from '@/core/route-types';
import { useNow } from '@/hooks/use-now';
import { useStack } from '@/hooks/use-stack';
import { useWrite } from '@/hooks/use-write';
import { toast } from '@/store/toast.store';
import { markRead, useNotices } from '../api/notifications.api';
import { NoticeCard } from '../components/notice-card';

export function NotificationsScreen(): ReactElement {
  const stack = useStack<MemberRoutes>();
  const now = useNow();
  const notices = useNotices();
  const unread = notices.data?.unread ?? 0;
  const readAll = useWrite(() => markRead(), { onError: (error) => toast(error.message, 'problem') });

  const open = ({ id, read, bookingId }: BookingNotice): void => {
    // If this fails, the item simply keeps its dot.
    if (!read) markRead([id]).catch(() => undefined);
    stack.navigate('BookingDetail', { id: bookingId });
  };

  return (
    <SubPage
      title="Notifications"
      subtitle={unread > 0 ? `${unread} unread` : undefined}
      action={
        unread > 0 && (
          <RoundButton writes icon="checkmark-done-outline" label="Mark all as read" onPress={readAll.run} />
        )
      }
    >
      <CardList
        query={{ ...notices, data: notices.data?.items }}
        header={<ZoneNote />}
        card={(notice) => <NoticeCard notice={notice} now={now} onPress={() => open(notice)} />}
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications yet',
          hint: 'When someone else changes a booking that concerns you, it shows here.',
        }}
      />
    </SubPage>
  );
}
