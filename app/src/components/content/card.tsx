import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ROUND, SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';
import { Icon, IconTile, type IconName } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

const useStyles = paletteStyles((palette) => ({
  card: {
    padding: SPACE.l,
    borderRadius: ROUND.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  panel: { borderRadius: ROUND.panel, gap: SPACE.l },
}));

export function Card({ children, onPress, style }: CardProps): ReactElement {
  const styles = useStyles();
  return onPress ? (
    <Tap onPress={onPress} style={[styles.card, style]}>
      {children}
    </Tap>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

/** A group of fields. */
export function FieldPanel({ children }: { children: ReactNode }): ReactElement {
  return <Card style={useStyles().panel}>{children}</Card>;
}

interface LinkCardProps {
  icon: IconName;
  title: string;
  children?: ReactNode;
  onPress: () => void;
}

/** A card that opens something: an icon tile, a title, details and a chevron. */
export function LinkCard({ icon, title, children, onPress }: LinkCardProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row gap="m">
        <IconTile name={icon} />
        <Column fill gap="xxs">
          <Txt as="cardTitle">{title}</Txt>
          {children}
        </Column>
        <Icon name="chevron-forward" colour="muted" size={18} />
      </Row>
    </Card>
  );
}
