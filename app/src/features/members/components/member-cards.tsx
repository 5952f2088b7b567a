import type { MemberProfile } from '@resource-booking/domain/contract/members.contract';
import type { ReactElement } from 'react';
import { Icon } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';
import { Avatar } from '@/components/content/avatar';
import { Card } from '@/components/content/card';
import { Pill } from '@/components/content/pill';
import { Button } from '@/components/controls/button';
import type { ManagerRoutes } from '@/core/route-types';
import { ROLE_NAMES } from '@/core/wording';
import { VerifiedPill } from '@/features/organisations/components/verified-pill';
import { useStack } from '@/hooks/use-stack';

function StandingPill({ member: { status, role } }: { member: MemberProfile }): ReactElement {
  if (status === 'member') return <Pill text={ROLE_NAMES[role]} />;
  return status === 'removed' ? <Pill text="Removed" tone="red" /> : <Pill text="Has left" tone="muted" />;
}

/** A row of the members list. It opens the member's page, and someone who was removed can be allowed from it. */
export function MemberCard({
  member,
  onAllow,
}: {
  member: MemberProfile;
  onAllow: () => void;
}): ReactElement {
  const stack = useStack<ManagerRoutes>();
  const { id, displayName, email, role, status } = member;
  const isRemoved = status === 'removed';
  const open = (): void => stack.navigate('Member', { id });
  const summary = (
    <Row gap="m">
      <Avatar name={displayName} tone={isRemoved ? 'muted' : 'accent'} />
      <Column fill>
        <Row>
          <Txt as="cardTitle" numberOfLines={1}>
            {displayName}
          </Txt>
          {!isRemoved && role === 'manager' && <StandingPill member={member} />}
        </Row>
        <Txt as="small" colour="muted" numberOfLines={1}>
          {email}
        </Txt>
      </Column>
      <Icon name="chevron-forward" colour="muted" size={18} />
    </Row>
  );
  if (!isRemoved) return <Card onPress={open}>{summary}</Card>;
  return (
    <Card>
      <Column gap="m">
        <Tap onPress={open}>{summary}</Tap>
        <Button
          compact
          writes
          look="quiet"
          label="Allow again"
          spoken={`Allow again: ${displayName}`}
          onPress={onAllow}
        />
      </Column>
    </Card>
  );
}

/** The head of a member's page. */
export function MemberIdentity({ member }: { member: MemberProfile }): ReactElement {
  const { displayName, email, emailVerified, status } = member;
  return (
    <Card>
      <Row top gap="l">
        <Avatar name={displayName} size={56} tone={status === 'member' ? 'accent' : 'muted'} />
        <Column fill gap="xs">
          <Txt as="section" level={2}>
            {displayName}
          </Txt>
          {email && (
            <Txt colour="soft" selectable>
              {email}
            </Txt>
          )}
          <Row wrap gap="xs">
            <StandingPill member={member} />
            {email && <VerifiedPill isVerified={emailVerified} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
