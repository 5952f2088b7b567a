import zoneNames from '@vvo/tzdb/time-zones-names.json';
import type { Choice } from '@/components/controls/chip';
import { deviceZone } from '@/core/device-zone';
import { zoneText } from '@/core/wording';

/** The device's zone first, under whichever name it reports. Hermes cannot list the others itself. */
export const zoneChoices = (): Choice[] =>
  [...new Set([deviceZone(), 'UTC', ...zoneNames])].map((value) => ({ value, label: zoneText(value) }));
