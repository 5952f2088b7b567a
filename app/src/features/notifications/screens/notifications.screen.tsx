import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/button';
import { CardList } from '@/components/content/card-list';
import { SubPage } from '@/components/pages/page';
import { ZoneNote } from '@/components/content/zone-note';
import { WriteStatus } from '@/components/feedback/write-status';
import { useNow } from '@/hooks/use-now';
import { useWriter } from '@/hooks/use-writer';
import { markAllRead, useNotices } from '../api/notifications.api';
import { NoticeCard } from '../components/notice-card';
import { useOpenNotice } from '../hooks/use-open-notice';

export function NotificationsScreen(): ReactElement {
  const open = useOpenNotice();
  const now = useNow();
  const notices = useNotices();
  const unread = notices.data?.unread ?? 0;
  const readAll = useWriter({
    name: 'read-all',
    send: (_: void, call) => markAllRead(call),
    wording: { doing: 'Marking all as read', done: 'All marked as read' },
    doneText: () => null,
  });

  return (
    <SubPage
      title="Notifications"
      subtitle={unread > 0 ? `${unread} unread` : undefined}
      action={
        unread > 0 && (
          <RoundButton
            writes
            icon="checkmark-done-outline"
            label="Mark all as read"
            onPress={() => readAll.run()}
          />
        )
      }
    >
      <CardList
        query={{ ...notices, data: notices.data?.items }}
        header={
          <>
            <WriteStatus write={readAll} />
            <ZoneNote />
          </>
        }
        card={(notice) => (
          <NoticeCard
            notice={notice}
            now={now}
            onPress={() => open({ ...notice, notificationId: notice.id })}
          />
        )}
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications yet',
          hint: 'When someone else changes a booking that concerns you, it shows here.',
        }}
      />
    </SubPage>
  );
}
