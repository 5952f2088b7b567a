import type { ReactElement, ReactNode } from 'react';
import { RoundButton } from '@/components/controls/button';
import { Column } from '@/components/base/layout';
import { BarPage } from '@/components/pages/page';
import { Txt } from '@/components/base/txt';
import type { MemberRoutes } from '@/core/route-types';
import { useCurrentResults } from '@/features/bookings/hooks/use-current-results';
import { Bell } from '@/features/notifications/components/bell';
import { usePush } from '@/features/notifications/hooks/use-push';
import { useStack } from '@/hooks/use-stack';

interface HomeFrameProps {
  eyebrow: string;
  name: string;
  children: ReactNode;
}

/** What both homes share: the bell, the way to Settings, and pushes. */
export function HomeFrame({ eyebrow, name, children }: HomeFrameProps): ReactElement {
  const stack = useStack<MemberRoutes>();
  usePush();
  useCurrentResults();
  return (
    <BarPage
      bar={
        <>
          <Column fill>
            <Txt as="small" colour="muted">
              {eyebrow}
            </Txt>
            <Txt as="section" numberOfLines={1}>
              {name}
            </Txt>
          </Column>
          <Bell onPress={() => stack.navigate('Notifications')} />
          <RoundButton icon="settings-outline" label="Settings" onPress={() => stack.navigate('Settings')} />
        </>
      }
    >
      {children}
    </BarPage>
  );
}
