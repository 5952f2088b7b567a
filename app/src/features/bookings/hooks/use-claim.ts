import type { Booking } from '@resource-booking/domain/contract/bookings.contract';
import type { RefusalBody } from '@resource-booking/domain/refusal';
import type { FreeSlot } from '@resource-booking/domain/contract/schedule.contract';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { refusalOf } from '@/core/call-failure';
import { fetchAgain } from '@/core/query-cache';
import { useWriter, type WriteState } from '@/hooks/use-writer';
import { useMembership } from '@/store/account.store';
import { clearToast } from '@/store/toast.store';
import { CLAIM_WRITE, sendClaim, type Claim } from '../api/bookings.api';
import { checkSlot, type Offer, type OfferedSlot } from '../api/slots.api';
import { claimMessage, claimWording, NO_LONGER_FREE, refusalText } from '../lib/claim-wording';

/** After these refusals the slot cannot be had. After the others it can be confirmed again. */
const SLOT_IS_LOST = ['slot_taken', 'slot_not_offered', 'not_found'];

export interface ClaimState extends WriteState {
  selection: OfferedSlot | undefined;
  /** For Any: how many resources have the chosen time free. */
  freeCount: number | undefined;
  canConfirm: boolean;
  /** The last choice, if it went to someone else or is no longer offered. */
  missed: OfferedSlot | undefined;
  choose: (selection: OfferedSlot | undefined) => void;
  /** Says why nothing is chosen, until something is. */
  decline: (text: string) => void;
  confirm: (note: string) => void;
}

interface ClaimOptions {
  offer: Offer | undefined;
  free: readonly FreeSlot[] | undefined;
  moving: Booking | undefined;
  consumerId: string | undefined;
  onDone: () => void;
}

/** The chosen slot, from the tap on it to the server's answer. */
export function useClaim({ offer, free, moving, consumerId, onDone }: ClaimOptions): ClaimState {
  const { role } = useMembership();
  const [selection, setSelection] = useState<OfferedSlot>();
  const [loss, setLoss] = useState<{ text: string; missed: OfferedSlot | undefined }>();

  const writer = useWriter<Claim, Booking>({
    name: CLAIM_WRITE,
    send: sendClaim,
    wording: claimWording,
    doneText: (booking) => claimMessage(booking, !!moving),
    onDone,
    onRefused: (refusal) => SLOT_IS_LOST.includes(refusal.code) && letGo(refusal),
  });
  const isBusy = writer.isBusy || writer.isDone;

  function letGo(refusal: RefusalBody | undefined): void {
    writer.reset();
    const text = refusal ? refusalText(refusal, role) : NO_LONGER_FREE;
    setLoss({ text, missed: refusal?.yours ? undefined : selection });
    setSelection(undefined);
  }

  const listed = free?.find(
    ({ startsAt, endsAt }) => startsAt === selection?.slot.startsAt && endsAt === selection.slot.endsAt,
  );
  // While a request is out or unknown, the booking that removed the slot may be this very one.
  const gone = !isBusy && (!offer || (free && !listed)) ? selection : undefined;
  const explain = useLatestCallback(letGo);
  useEffect(() => {
    if (!gone) return;
    let isCurrent = true;
    checkSlot(gone).then(
      // With no refusal it is free again, and the list is behind.
      ({ refusal }) => isCurrent && (refusal ? explain(refusal) : void fetchAgain('slots')),
      (error) => isCurrent && explain(refusalOf(error)),
    );
    return () => void (isCurrent = false);
  }, [gone, free, explain]);

  return {
    selection,
    freeCount: listed?.free,
    canConfirm: !!selection && !gone,
    missed: loss?.missed,
    isBusy,
    doubt: writer.doubt,
    problem: [writer.problem, loss?.text].filter(Boolean).join(' ') || undefined,
    choose(next) {
      if (isBusy) return;
      writer.reset();
      // The last booking's toast would cover this one's summary.
      clearToast();
      setLoss(undefined);
      setSelection(next);
    },
    decline: (text) => setLoss({ text, missed: undefined }),
    confirm(note) {
      if (selection) writer.run({ ...selection, note, consumerId, version: moving?.version });
    },
  };
}
