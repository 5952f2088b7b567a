import { noteField } from '@resource-booking/domain/bookings.contract';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/button';
import { Callout } from '../../../components/callout';
import { DiscardGuard } from '../../../components/discard-guard';
import { LabelledField } from '../../../components/field';
import { Column } from '../../../components/layout';
import { Dock } from '../../../components/page';
import { TextBox } from '../../../components/text-field';
import { Txt } from '../../../components/txt';
import { slotText } from '../../../core/wording';
import type { ClaimState } from '../hooks/use-claim';

interface ConfirmDockProps {
  claim: ClaimState;
  /** The chosen resource and capability. */
  what: string;
  takesNote: boolean;
  /** Why nothing can be confirmed. */
  barrier: string | null;
}

export function ConfirmDock({ claim, what, takesNote, barrier }: ConfirmDockProps): ReactElement {
  const { slot, phase } = claim;
  const [note, setNote] = useState('');
  const noteError = noteField.safeParse(note).error?.issues[0]?.message;
  return (
    <Dock>
      <Callout text={barrier ?? claim.problem} />
      {slot && (
        <Column>
          <Txt as="time">{slotText(slot)}</Txt>
          <Txt as="small" colour="muted" numberOfLines={1}>
            {what}
          </Txt>
        </Column>
      )}
      {takesNote && (slot || note !== '') && (
        <LabelledField label="Note (optional)" error={noteError}>
          <TextBox
            label="Note (optional)"
            placeholder="Only you and the managers see it"
            value={note}
            onChangeText={setNote}
            isWrong={!!noteError}
            readOnly={phase === 'sending' || phase === 'unanswered'}
            returnKeyType="done"
          />
        </LabelledField>
      )}
      <Button
        writes
        label={phase === 'unanswered' ? 'Retry' : 'Confirm'}
        busy={phase === 'sending'}
        disabled={phase === 'choosing' || !!noteError || !!barrier}
        onPress={() => claim.confirm(note)}
      />
      <DiscardGuard when={note !== '' && phase !== 'sending' && phase !== 'unanswered'} />
    </Dock>
  );
}
