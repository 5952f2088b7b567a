import type { Closure } from '@resource-booking/domain/contract/closures.contract';

/** The fields of the closure form. */
export type ClosureDraft = Omit<Closure, 'id' | 'version' | 'cancelled'>;

export const draftOf = ({ id, version, cancelled, ...fields }: Closure): ClosureDraft => fields;
