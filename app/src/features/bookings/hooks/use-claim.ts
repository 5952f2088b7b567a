import type { Slot } from '@resource-booking/domain/schedule.contract';
import type { Booking } from '@resource-booking/domain/bookings.contract';
import type { ServerEvents } from '@resource-booking/domain/live.contract';
import { useEffect, useRef, useState } from 'react';
import { refusalOf } from '@/core/call-failure';
import { live } from '@/core/live-connection';
import { randomId } from '@/core/random-id';
import { useWrite } from '@/hooks/use-write';
import { clearToast } from '@/store/toast.store';
import { sendClaim } from '../api/bookings.api';
import type { OfferIds } from '../api/slots.api';
import { announceOutcome, MAY_BE_SAVED, NOT_OFFERED, refusalText, whyGone } from '../lib/claim-wording';

/** After these refusals the slot cannot be had. After the others it can be confirmed again. */
const SLOT_IS_LOST = ['slot_taken', 'slot_not_offered', 'not_found'];

type Selection = OfferIds & { slot: Slot };

export interface ClaimState {
  slot: Slot | undefined;
  /** `unanswered`: the request failed without a refusal, so the booking may exist. */
  phase: 'choosing' | 'ready' | 'sending' | 'unanswered';
  problem: string | undefined;
  choose: (slot: Slot | undefined) => void;
  confirm: (note: string) => void;
}

interface ClaimOptions {
  offer: OfferIds | undefined;
  free: readonly Slot[] | undefined;
  moving: Booking | undefined;
  onDone: () => void;
}

/** The chosen slot, from the tap on it to the server's answer. */
export function useClaim({ offer, free, moving, onDone }: ClaimOptions): ClaimState {
  const [selection, setSelection] = useState<Selection>();
  const [problem, setProblem] = useState<string>();

  const write = useWrite(sendClaim, {
    onSuccess: (booking, claim) => {
      announceOutcome(booking, claim);
      onDone();
    },
    onError: (error) => {
      const refusal = refusalOf(error);
      setProblem(refusal ? refusalText(refusal) : `${error.message} ${MAY_BE_SAVED}`);
      if (refusal && SLOT_IS_LOST.includes(refusal.code)) setSelection(undefined);
    },
  });
  const isSending = write.isPending || write.isSuccess;
  const isUnanswered = write.isError && !refusalOf(write.error);

  // A slot goes either to a booking or to a change of rules, and the last live event tells which.
  const rulesChanged = useRef(false);
  useEffect(() => {
    const note: ServerEvents['stale'] = (stale) => {
      const topics = stale.map(({ topic }) => topic);
      if (topics.includes('catalogue') || topics.includes('slots'))
        rulesChanged.current = topics.includes('catalogue');
    };
    live.on('stale', note);
    return () => void live.off('stale', note);
  }, []);

  const isOffered =
    selection?.resourceId === offer?.resourceId && selection?.capabilityId === offer?.capabilityId;
  const isListed = free?.some(
    ({ startsAt, endsAt }) => startsAt === selection?.slot.startsAt && endsAt === selection.slot.endsAt,
  );
  // While a request is out or unanswered, the booking that removed the slot may be this very one.
  const lost = !isSending && !isUnanswered && (!isOffered || isListed === false) ? selection : undefined;
  const movingId = moving?.id;
  useEffect(() => {
    if (!lost) return;
    let isCurrent = true;
    const why = rulesChanged.current
      ? Promise.resolve(NOT_OFFERED)
      : whyGone(lost.resourceId, lost.slot, movingId);
    void why.then((text) => {
      if (!isCurrent) return;
      setProblem(text);
      setSelection(undefined);
    });
    return () => {
      isCurrent = false;
    };
  }, [lost, movingId]);

  let phase: ClaimState['phase'] = selection && !lost ? 'ready' : 'choosing';
  if (isUnanswered) phase = 'unanswered';
  if (isSending) phase = 'sending';

  return {
    slot: selection?.slot,
    phase,
    problem,
    choose(slot) {
      // Choosing the same slot again must not swap an unanswered request's key for a new one.
      if (isSending || (slot && slot.startsAt === selection?.slot.startsAt)) return;
      rulesChanged.current = false;
      write.reset();
      // The last booking's toast would cover this one's summary.
      clearToast();
      setProblem(undefined);
      setSelection(offer && slot && { ...offer, slot });
    },
    confirm(note) {
      // Retry repeats the first request exactly: its key, its note and the version it was based on.
      const claim = isUnanswered
        ? write.variables
        : selection && { ...selection, note, moving, key: randomId() };
      if (!claim) return;
      setProblem(undefined);
      write.run(claim);
    },
  };
}
