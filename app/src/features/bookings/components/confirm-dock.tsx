import { noteField } from '@resource-booking/domain/bookings.contract';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { DiscardGuard } from '@/components/forms/discard-guard';
import { LabelledField } from '@/components/forms/field';
import { Column } from '@/components/base/layout';
import { Dock } from '@/components/pages/page';
import { TextBox } from '@/components/forms/text-field';
import { Txt } from '@/components/base/txt';
import { SPACE } from '@/constants/theme';
import { slotText } from '@/core/wording';
import type { ClaimState } from '../hooks/use-claim';

interface ConfirmDockProps {
  claim: ClaimState;
  /** The chosen resource and capability. */
  what: string;
  takesNote: boolean;
  /** Why nothing can be confirmed. */
  barrier: string | null;
}

// The padding leaves room for the note's focus ring.
const styles = StyleSheet.create({ details: { gap: SPACE.m, padding: 1 } });

export function ConfirmDock({ claim, what, takesNote, barrier }: ConfirmDockProps): ReactElement {
  const { slot, phase } = claim;
  const [note, setNote] = useState('');
  const noteError = noteField.safeParse(note).error?.issues[0]?.message;
  const problem = barrier ?? claim.problem;
  const isSent = phase === 'sending' || phase === 'unanswered';
  const showsNote = takesNote && (note !== '' || (!!slot && phase !== 'unanswered'));
  return (
    <Dock>
      {/* With the keyboard up or large text, this part scrolls and Confirm stays in view. */}
      {(problem || slot || showsNote) && (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.details}>
          <Callout text={problem} />
          {slot && (
            <Column>
              <Txt as="time">{slotText(slot)}</Txt>
              <Txt as="small" colour="muted" numberOfLines={1}>
                {what}
              </Txt>
            </Column>
          )}
          {showsNote && (
            <LabelledField label="Note (optional)" error={noteError}>
              <TextBox
                label="Note (optional)"
                placeholder="Only you and the managers see it"
                value={note}
                onChangeText={setNote}
                isWrong={!!noteError}
                readOnly={isSent}
                returnKeyType="done"
              />
            </LabelledField>
          )}
        </ScrollView>
      )}
      <Button
        writes
        label={phase === 'unanswered' ? 'Retry' : 'Confirm'}
        busy={phase === 'sending'}
        disabled={phase === 'choosing' || !!noteError || !!barrier}
        onPress={() => claim.confirm(note)}
      />
      <DiscardGuard when={note !== '' && !isSent} />
    </Dock>
  );
}
