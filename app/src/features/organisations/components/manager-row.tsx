import type { Manager } from '@resource-booking/domain/organisations.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Column, Row } from '@/components/base/layout';
import { Pill } from '@/components/content/pill';
import { TileRow } from '@/components/content/row-group';
import { useWrite } from '@/hooks/use-write';
import { useMe } from '@/store/account.store';
import { toast } from '@/store/toast.store';
import { answerNewcomer } from '../api/organisations.api';

const styles = StyleSheet.create({ half: { flex: 1 } });

export function ManagerRow({ manager }: { manager: Manager }): ReactElement {
  const { id, displayName, email } = manager;
  const isMe = useMe().id === id;
  return <TileRow icon="person-outline" title={isMe ? `${displayName} (you)` : displayName} detail={email} />;
}

export function NewcomerRow({ newcomer }: { newcomer: Manager }): ReactElement {
  const { id, displayName, email, emailVerified } = newcomer;
  const answer = useWrite((isWelcome: boolean) => answerNewcomer(id, isWelcome), {
    onSuccess: (_reply, isWelcome) =>
      toast(`${displayName} ${isWelcome ? 'is now a manager' : 'was declined'}`),
    onError: (error) => toast(error.message, 'problem'),
  });
  return (
    <Column gap="m">
      <TileRow icon="person-add-outline" tone="amber" title={displayName} detail={email} />
      <Row>
        <Pill
          text={emailVerified ? 'Email verified' : 'Email not verified'}
          tone={emailVerified ? 'green' : 'amber'}
        />
      </Row>
      <Row>
        {[false, true].map((isWelcome) => {
          const label = isWelcome ? 'Confirm' : 'Decline';
          return (
            <Button
              key={label}
              compact
              writes
              label={label}
              spoken={`${label} ${displayName}`}
              look={isWelcome ? 'strong' : 'quiet'}
              busy={answer.isPending && answer.variables === isWelcome}
              style={styles.half}
              onPress={() => answer.run(isWelcome)}
            />
          );
        })}
      </Row>
    </Column>
  );
}
