import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/controls/button';
import { EntryPage } from '@/components/pages/entry-page';
import { Column } from '@/components/base/layout';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { Txt } from '@/components/base/txt';
import type { GuestRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';

/** On a shorter screen the list would push Sign in out of view. */
const ROOMY = 660;

export function WelcomeScreen(): ReactElement {
  const stack = useStack<GuestRoutes>();
  const { height } = useWindowDimensions();
  return (
    <EntryPage eyebrow="Welcome" headline={'Your slot,\nyours alone.'}>
      <Txt colour="soft">Share the courts, instruments and rooms of your club, lab or office.</Txt>
      {height >= ROOMY && (
        <RowGroup>
          <TileRow icon="flash-outline" title="See what is free" detail="Times update as others book." />
          <TileRow
            icon="shield-checkmark-outline"
            tone="green"
            title="Never booked twice"
            detail="Once confirmed, it is yours."
          />
          <TileRow
            icon="key-outline"
            tone="amber"
            title="Join with a code"
            detail="Or set up your own organisation."
          />
        </RowGroup>
      )}
      <Column fill />
      <Column gap="m">
        <Button label="Register" onPress={() => stack.navigate('Register')} />
        <Button label="Sign in" look="quiet" onPress={() => stack.navigate('SignIn')} />
      </Column>
    </EntryPage>
  );
}
