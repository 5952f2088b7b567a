import type { ReactElement } from 'react';
import { SwitchRow, type SwitchRowProps } from '@/components/controls/switch-row';

export function PublicSwitch(props: Omit<SwitchRowProps, 'label' | 'hint'>): ReactElement {
  return (
    <SwitchRow
      label="Public"
      hint="Anyone can find it by name and join as a consumer, without the code."
      {...props}
    />
  );
}
