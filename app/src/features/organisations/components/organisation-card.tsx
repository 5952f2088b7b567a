import type { Role } from '@resource-booking/domain/contract/accounts.contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { ROUND, SPACE } from '@/constants/theme';
import { ROLE_NAMES } from '@/core/wording';
import { paletteStyles } from '@/hooks/use-palette';

const useStyles = paletteStyles((palette) => ({
  card: { padding: SPACE.l + SPACE.xxs, borderRadius: ROUND.panel, backgroundColor: palette.inverse },
  head: { justifyContent: 'space-between' },
  role: {
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: ROUND.field,
    backgroundColor: palette.accent,
  },
}));

export function OrganisationCard({
  name,
  role,
  code,
}: {
  name: string;
  role: Role;
  code?: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="l" style={styles.card}>
      <Row wrap style={styles.head}>
        <Txt as="section" colour="onInverse">
          {name}
        </Txt>
        <View style={styles.role}>
          <Txt as="label" colour="onAccent">
            {ROLE_NAMES[role]}
          </Txt>
        </View>
      </Row>
      {code && (
        <Column>
          <Txt as="label" colour="onInverseSoft">
            Organisation code
          </Txt>
          <Txt as="code" colour="onInverse" selectable>
            {code}
          </Txt>
        </Column>
      )}
    </Column>
  );
}
