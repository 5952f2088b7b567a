import type { Manager } from '@resource-booking/domain/contract/organisations.contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/base/layout';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { Section } from '@/components/pages/page';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { answerNewcomer } from '../api/organisations.api';
import { VerifiedPill } from './verified-pill';

interface Answer {
  newcomer: Manager;
  isWelcome: boolean;
}

const styles = StyleSheet.create({ half: { flex: 1 } });

function AnswerSheet({ newcomer, isWelcome, onClose }: Answer & { onClose: () => void }): ReactElement {
  const { id, displayName: name, email, emailVerified } = newcomer;
  const { wording, ...question } = isWelcome
    ? {
        title: `Make ${name} a manager?`,
        text: `${email} will see every booking and member, and can change everything that you can.`,
        yes: 'Make manager',
        wording: { doing: `Making ${name} a manager`, done: `${name} is now a manager` },
      }
    : {
        title: `Decline ${name}?`,
        text: `${email} is told, and can still join as a consumer or ask again.`,
        yes: 'Decline',
        wording: { doing: `Declining ${name}`, done: `${name} was declined` },
      };
  return (
    <ConfirmSheet
      {...question}
      no="Not now"
      look="strong"
      write={{ name: 'newcomer', wording, send: (call) => answerNewcomer(id, isWelcome, call) }}
      onClose={onClose}
    >
      {isWelcome && !emailVerified && (
        <Callout tone="amber" text="This address is not verified, so anyone could have registered it." />
      )}
    </ConfirmSheet>
  );
}

function NewcomerRow({
  newcomer,
  onAnswer,
}: {
  newcomer: Manager;
  onAnswer: (answer: Answer) => void;
}): ReactElement {
  const { displayName, email, emailVerified } = newcomer;
  return (
    <Column gap="m">
      <TileRow icon="person-add-outline" tone="amber" title={displayName} detail={email} />
      <Row>
        <VerifiedPill isVerified={emailVerified} />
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
              style={styles.half}
              onPress={() => onAnswer({ newcomer, isWelcome })}
            />
          );
        })}
      </Row>
    </Column>
  );
}

/** Those who wait to be managers. The question outlives its row, so that its result is seen. */
export function Newcomers({ newcomers }: { newcomers: Manager[] }): ReactElement {
  const [answer, setAnswer] = useState<Answer | null>(null);
  return (
    <>
      {newcomers.length > 0 && (
        <Section title="Waiting to be a manager">
          <RowGroup>
            {newcomers.map((newcomer) => (
              <NewcomerRow key={newcomer.id} newcomer={newcomer} onAnswer={setAnswer} />
            ))}
          </RowGroup>
        </Section>
      )}
      {answer && <AnswerSheet {...answer} onClose={() => setAnswer(null)} />}
    </>
  );
}
