import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { refusalOf } from '@/core/call-failure';
import { changesFrom, differs } from '@/core/drafts';
import type { Call } from '@/core/http-client';
import { useSubmitForm, type SubmitForm, type SubmitFormOptions } from './use-submit-form';

interface Versioned {
  id: string;
  version: number;
}

interface EditFormOptions<Item, Typed extends FieldValues, Parsed, Reply> extends Omit<
  SubmitFormOptions<Typed, Parsed, Reply>,
  'values' | 'send'
> {
  /** The record as the app last fetched it. Without one, the form makes a new record. */
  saved: Item | undefined;
  /** The fields for a record, or for a new one. */
  valuesOf: (saved: Item | undefined) => NoInfer<Typed>;
  /** `basedOn` is missing for a new record. Otherwise send its `version`. */
  send: (input: Parsed, call: Call, basedOn: Versioned | undefined) => Promise<Reply>;
  read: (id: string) => Promise<Item>;
  /** The values in words, by label, to show what another manager saved. */
  describe: (values: NoInfer<Typed>) => Record<string, string>;
}

/** Another manager saved the record while this form held changes to it. */
export interface Conflict {
  /** `merged` is what "keep mine" stores: theirs, with the fields that this user changed. */
  rows: { label: string; theirs: string; merged: string }[];
  keepMine: () => void;
  keepTheirs: () => void;
  close: () => void;
}

export type EditForm<Typed extends FieldValues, Parsed> = SubmitForm<Typed, Parsed> & {
  conflict: Conflict | undefined;
};

const CHANGED = 'changed_meanwhile';

/** A form over a record that others may edit too. No save overwrites what its user has not seen. */
export function useEditForm<
  Item extends Versioned,
  Typed extends FieldValues,
  Parsed extends FieldValues,
  Reply,
>({
  saved,
  valuesOf,
  read,
  describe,
  send,
  ...options
}: EditFormOptions<Item, Typed, Parsed, Reply>): EditForm<Typed, Parsed> {
  // What a refused save read. The list that gave `saved` may lag behind it.
  const [fetched, setFetched] = useState<Item>();
  const [isAsking, setAsking] = useState(false);
  const latest = saved && fetched && fetched.version > saved.version ? fetched : saved;
  const theirs = valuesOf(latest);
  const [basedOn, setBasedOn] = useState(latest);

  const form: SubmitForm<Typed, Parsed> = useSubmitForm<Typed, Parsed, Reply>({
    ...options,
    values: theirs,
    async send(input, call) {
      try {
        return await send(input, call, basedOn);
      } catch (error) {
        if (basedOn && refusalOf(error)?.code === CHANGED) await read(basedOn.id).then(ask, () => undefined);
        throw error;
      }
    },
  });

  if (basedOn?.version !== latest?.version && !differs(form.base, theirs)) setBasedOn(latest);

  function ask(item: Item): void {
    setFetched(item);
    setAsking(true);
  }

  const merged = { ...theirs, ...changesFrom(form.base, form.draft) };
  const answer = (draft: Typed): void => {
    setBasedOn(latest);
    form.rebase(theirs, draft);
    setAsking(false);
  };
  const conflictRows = (): Conflict['rows'] => {
    const [before, after] = [describe(form.base), describe(merged)];
    return Object.entries(describe(theirs))
      .map(([label, text]) => ({ label, theirs: text, merged: after[label] ?? '' }))
      .filter((row) => row.theirs !== row.merged || row.theirs !== before[row.label]);
  };
  const conflict: Conflict | undefined = isAsking
    ? {
        rows: conflictRows(),
        keepTheirs: () => answer(theirs),
        keepMine() {
          answer(merged);
          form.submit();
        },
        close: () => setAsking(false),
      }
    : undefined;

  const isAnswered = form.refusal?.code === CHANGED && !!fetched && (isAsking || !differs(form.base, theirs));
  return { ...form, conflict, problem: isAnswered ? undefined : form.problem };
}
