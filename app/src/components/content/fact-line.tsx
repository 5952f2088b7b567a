import type { ReactElement } from 'react';
import { Icon, type IconName } from '@/components/base/icon';
import { Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';

/** One line of a card: a small icon and a fact. */
export function FactLine({
  icon,
  text,
  lines,
}: {
  icon: IconName;
  text: string;
  lines?: number;
}): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} colour="muted" size={16} />
      <Txt as="small" colour="soft" numberOfLines={lines}>
        {text}
      </Txt>
    </Row>
  );
}
