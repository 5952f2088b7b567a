import type { Organisation } from '@resource-booking/domain/contract/organisations.contract';
import { useState, type ReactElement } from 'react';
import { TileRow } from '@/components/content/row-group';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { fetchAgain } from '@/core/query-cache';
import { zoneText } from '@/core/wording';
import { editOrganisation } from '../api/organisations.api';
import { ZoneSheet } from './zone-sheet';

/** The zone, which can be corrected until the first booking. */
export function ZoneRow({ organisation }: { organisation: Organisation }): ReactElement {
  const [step, setStep] = useState<{ chosen?: string } | null>(null);
  const close = (): void => setStep(null);
  const isFixed = organisation.hasBookings !== false;
  const timeZone = step?.chosen;
  return (
    <>
      <TileRow
        writes
        icon="globe-outline"
        tone={isFixed ? 'muted' : 'accent'}
        title="Time zone"
        detail={zoneText(organisation.timeZone)}
        onPress={isFixed ? undefined : () => setStep({})}
      />
      {step && !timeZone && <ZoneSheet onChoose={(chosen) => setStep({ chosen })} onClose={close} />}
      {timeZone && (
        <ConfirmSheet
          title={`Change to ${zoneText(timeZone)}?`}
          text="Your opening hours keep their times, on this zone's clock. After the first booking it cannot be changed."
          no="Not now"
          yes="Change"
          look="strong"
          write={{
            name: 'time zone',
            wording: { doing: 'Changing the time zone', done: 'Time zone changed' },
            send: (call) => editOrganisation({ timeZone }, call),
            onRefused: () => void fetchAgain('organisation'),
          }}
          onClose={close}
        />
      )}
    </>
  );
}
