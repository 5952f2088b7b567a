import type { MemberProfile } from '@resource-booking/domain/contract/members.contract';
import { useState, type ReactElement } from 'react';
import { Txt } from '@/components/base/txt';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { Button } from '@/components/controls/button';
import type { ManagerRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { useMe } from '@/store/account.store';
import { AllowSheet, RemoveSheet } from './member-sheets';

function whyNotRemovable({ id, status, isCreator }: MemberProfile, myId: string): string | undefined {
  if (status === 'left') return 'They can join again whenever they like.';
  if (id === myId) return 'This is you. You can leave the organisation in Settings.';
  return isCreator ? 'They created the organisation, and cannot be removed.' : undefined;
}

export function MemberActions({ member }: { member: MemberProfile }): ReactElement {
  const stack = useStack<ManagerRoutes>();
  // The question keeps the member as they were when it was asked.
  const [asked, setAsked] = useState<MemberProfile | null>(null);
  const Question = asked?.status === 'removed' ? AllowSheet : RemoveSheet;
  const remark = whyNotRemovable(member, useMe().id);
  const { id, role, status } = member;
  return (
    <>
      {status === 'member' && role === 'consumer' && (
        <Button
          writes
          icon="add"
          label="Book for them"
          onPress={() => stack.navigate('Book', { consumerId: id })}
        />
      )}
      {remark ? (
        <Txt colour="muted">{remark}</Txt>
      ) : (
        <RowGroup>
          <TileRow
            key={status}
            writes
            {...(status === 'removed'
              ? { icon: 'person-add-outline', title: 'Allow again' }
              : { icon: 'person-remove-outline', title: 'Remove', tone: 'red' })}
            onPress={() => setAsked(member)}
          />
        </RowGroup>
      )}
      {asked && <Question member={asked} onClose={() => setAsked(null)} />}
    </>
  );
}
