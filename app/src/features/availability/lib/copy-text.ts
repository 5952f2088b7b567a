import { MOST_COPY_TARGETS, type CopyResult } from '@resource-booking/domain/contract/availability.contract';
import { countOf } from '@/core/wording';

const amountText = ({ rulesAdded, resourcesChanged }: CopyResult): string =>
  `${countOf(rulesAdded, 'rule')} to ${countOf(resourcesChanged, 'resource')}`;

/** What a copy would do to one resource. */
export function targetText(adds: number, holds: number): string {
  if (adds === 0) return 'Has these hours already';
  return `Gets ${countOf(adds, 'rule')}${holds > 0 ? `, beside ${holds} of its own` : ''}`;
}

export function additionText(addition: CopyResult): string {
  if (addition.resourcesChanged === 0) return 'Choose the resources to copy to.';
  if (addition.resourcesChanged > MOST_COPY_TARGETS)
    return `Choose at most ${MOST_COPY_TARGETS} at a time. Search, then Select all.`;
  return `Adds ${amountText(addition)}.`;
}

export const copiedText = (result: CopyResult): string =>
  result.rulesAdded > 0 ? `Added ${amountText(result)}` : 'They had these hours already';
