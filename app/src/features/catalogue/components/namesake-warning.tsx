import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import { useMemo, type ReactElement } from 'react';
import { Callout } from '@/components/feedback/callout';
import { useSearchFold } from '@/hooks/use-search-fold';
import type { SubmitForm } from '@/hooks/use-submit-form';

interface NamesakeWarningProps {
  kind: 'resource' | 'capability';
  all: readonly Named[] | undefined;
  ownId: string | undefined;
  form: { draft: { name: string } } & Pick<SubmitForm<never, never>, 'isDirty' | 'isBusy' | 'isDone'>;
}

/** Warns of a name that is in use. It can still be saved. */
export function NamesakeWarning({ kind, all, ownId, form }: NamesakeWarningProps): ReactElement | null {
  const fold = useSearchFold(form.isDirty);
  const others = useMemo(
    () => new Map(all?.filter(({ id }) => id !== ownId).map(({ name }) => [fold(name), name])),
    [all, ownId, fold],
  );
  const typed = fold(form.draft.name);
  // Once it is sent, the list may hold the new record itself.
  const namesake = typed && !form.isBusy && !form.isDone && others.get(typed);
  if (!namesake) return null;
  return (
    <Callout
      tone="amber"
      text={`Another ${kind} is called “${namesake}” already. Members could mix them up.`}
    />
  );
}
