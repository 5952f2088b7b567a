import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, type Tone } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';
import { useIsOffline } from '@/store/reach.store';
import { Card } from './card';
import { Icon, IconTile, type IconName } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';

const useStyles = paletteStyles((palette) => ({
  group: { paddingVertical: SPACE.xxs },
  row: { paddingVertical: SPACE.m },
  ruled: { borderTopWidth: 1, borderColor: palette.line },
}));

/** A card whose children are ruled off from each other. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={[styles.row, index > 0 && styles.ruled]}>
          {child}
        </View>
      ))}
    </Card>
  );
}

interface TileRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  onPress?: () => void;
  /** It leads to a change on the server, so it is disabled while offline. */
  writes?: boolean;
}

export function TileRow({ icon, title, detail, tone, onPress, writes }: TileRowProps): ReactElement {
  const offline = useIsOffline();
  const content = (
    <Row gap="m">
      <IconTile name={icon} tone={tone} />
      <Column fill>
        <Txt as="strong" colour={tone === 'red' ? 'red' : 'ink'}>
          {title}
        </Txt>
        {detail && (
          <Txt as="small" colour="muted">
            {detail}
          </Txt>
        )}
      </Column>
      {onPress && <Icon name="chevron-forward" colour="muted" size={18} />}
    </Row>
  );
  return onPress ? (
    <Tap onPress={onPress} disabled={writes && offline} style={{ justifyContent: 'center' }}>
      {content}
    </Tap>
  ) : (
    content
  );
}
