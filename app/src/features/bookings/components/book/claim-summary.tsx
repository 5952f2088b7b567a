import { ANY_RESOURCE, type Slot } from '@resource-booking/domain/contract/schedule.contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { Button } from '@/components/controls/button';
import { NotLoaded } from '@/components/feedback/loaded';
import { SearchSheet } from '@/components/forms/choice-picker';
import { Sheet } from '@/components/sheets/sheet';
import { slotText } from '@/core/wording';
import { useFreeResources, type OfferedSlot } from '../../api/slots.api';
import type { BookFlow } from '../../hooks/use-book-flow';
import { clockChangeText } from '../../lib/booking-text';

// The button's room is always kept, so that choosing a time does not make the dock grow over it.
const styles = StyleSheet.create({ change: { minWidth: 76, minHeight: 44 } });

interface ResourceSheetProps {
  selection: OfferedSlot;
  onChoose: (slot: Slot, resourceId: string) => void;
  onClose: () => void;
}

function FreeResourceSheet({ selection, onChoose, onClose }: ResourceSheetProps): ReactElement {
  const free = useFreeResources(selection);
  const title = `Free at ${selection.slot.localStart}`;
  if (!free.data) {
    return (
      <Sheet tall title={title} onClose={onClose}>
        <NotLoaded query={free} />
      </Sheet>
    );
  }
  return (
    <SearchSheet
      label={title}
      choices={[
        { value: ANY_RESOURCE, label: 'Any' },
        ...free.data.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={selection.resourceId}
      onChange={(resourceId) => onChoose(selection.slot, resourceId)}
      onClose={onClose}
    />
  );
}

/** What Confirm will book, with the way to name one of the resources that have that time free. */
export function ClaimSummary({ flow }: { flow: BookFlow }): ReactElement {
  const { resource, capability, claim, chooseSlot } = flow;
  const { selection, freeCount } = claim;
  const [naming, setNaming] = useState<OfferedSlot>();
  const isAny = resource.wantedId === ANY_RESOURCE;
  const anyText = freeCount && freeCount > 1 ? `Any of ${freeCount} free` : 'Any resource';
  const what = [isAny ? anyText : resource.chosen?.name, capability.chosen?.name].filter(Boolean).join(' · ');
  const missing = (!resource.chosen && 'resource') || (!capability.chosen && 'capability') || 'time';
  const clockChange = selection && clockChangeText(selection.slot);
  return (
    <Row>
      <Column fill>
        <Txt as="time" colour={selection ? 'ink' : 'muted'}>
          {selection ? slotText(selection.slot) : `Choose a ${missing}`}
        </Txt>
        <Txt as="small" colour="muted">
          {what}
        </Txt>
        {clockChange && (
          <Txt as="small" colour="amber">
            {clockChange}
          </Txt>
        )}
      </Column>
      {resource.options.length > 1 && (
        <View style={styles.change}>
          {selection && (
            <Button
              look="link"
              label={isAny ? 'Choose' : 'Change'}
              spoken={isAny ? 'Choose the resource' : 'Change the resource'}
              disabled={claim.isBusy}
              onPress={() => setNaming(selection)}
            />
          )}
        </View>
      )}
      {naming && naming === selection && (
        <FreeResourceSheet selection={naming} onChoose={chooseSlot} onClose={() => setNaming(undefined)} />
      )}
    </Row>
  );
}
