import { noteField } from '@resource-booking/domain/contract/bookings.contract';
import { ANY_RESOURCE } from '@resource-booking/domain/contract/schedule.contract';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Row } from '@/components/base/layout';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { WriteStatus } from '@/components/feedback/write-status';
import { DiscardGuard } from '@/components/forms/discard-guard';
import { LabelledField } from '@/components/forms/field';
import { TextBox } from '@/components/forms/text-box';
import { Dock } from '@/components/pages/page';
import { SPACE } from '@/constants/theme';
import { useMembership } from '@/store/account.store';
import { useFreeResources } from '../../api/slots.api';
import type { BookFlow } from '../../hooks/use-book-flow';
import { ClaimSummary } from './claim-summary';

const NOTE = 'Note (optional)';

const styles = StyleSheet.create({
  // The padding leaves room for the note's focus ring.
  details: { gap: SPACE.m, padding: 1 },
  confirm: { flex: 1 },
});

/** Why the claim failed or is in doubt. A time that went on one resource is offered on another. */
function ClaimStatus({ flow: { claim, resource, chooseSlot } }: { flow: BookFlow }): ReactElement {
  const { missed } = claim;
  const hasOthers = resource.options.length > 1 && missed?.resourceId !== ANY_RESOURCE;
  const other = useFreeResources(hasOthers ? missed : undefined).data?.[0];
  if (!missed || !other) return <WriteStatus write={claim} />;
  return (
    <Callout text={claim.problem}>
      <Button
        look="link"
        label={`Switch to ${other.name} at ${missed.slot.localStart}`}
        onPress={() => chooseSlot(missed.slot, other.id)}
      />
    </Callout>
  );
}

interface ConfirmDockProps {
  flow: BookFlow;
  takesNote: boolean;
  isBarred: boolean;
}

export function ConfirmDock({ flow, takesNote, isBarred }: ConfirmDockProps): ReactElement {
  const { claim } = flow;
  const { role } = useMembership();
  const [note, setNote] = useState<string>();
  const noteError = note ? noteField.safeParse(note).error?.issues[0]?.message : undefined;
  return (
    <Dock>
      {/* With the keyboard up or large text, this part scrolls and Confirm stays in view. */}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.details}>
        <ClaimStatus flow={flow} />
        {(claim.selection || !claim.problem) && <ClaimSummary flow={flow} />}
        {note !== undefined && (
          <LabelledField label={NOTE} error={noteError}>
            <TextBox
              autoFocus
              label={NOTE}
              placeholder={`Only ${role === 'consumer' ? 'you' : 'the member'} and the managers see it`}
              value={note}
              onChangeText={setNote}
              isWrong={!!noteError}
              readOnly={claim.isBusy}
              returnKeyType="done"
            />
          </LabelledField>
        )}
      </ScrollView>
      <Row>
        {takesNote && (
          <Button
            look="quiet"
            icon="create-outline"
            label="Note"
            disabled={!!note || claim.isBusy}
            onPress={() => setNote(note === undefined ? '' : undefined)}
          />
        )}
        <Button
          writes
          label="Confirm"
          busy={claim.isBusy}
          disabled={!claim.canConfirm || !!noteError || isBarred}
          style={styles.confirm}
          onPress={() => claim.confirm(note ?? '')}
        />
      </Row>
      <DiscardGuard when={!!note && !claim.isBusy} />
    </Dock>
  );
}
