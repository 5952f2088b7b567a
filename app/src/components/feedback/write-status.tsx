import type { ReactElement } from 'react';
import type { WriteState } from '@/hooks/use-writer';
import { Callout } from './callout';

/** That a form's write may have happened, or why it did not. */
export function WriteStatus({ write }: { write: Partial<WriteState> }): ReactElement {
  return write.doubt ? <Callout tone="amber" text={write.doubt} /> : <Callout text={write.problem} />;
}
