import type { Organisation } from '@resource-booking/domain/contract/organisations.contract';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Share, StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { Column, Row } from '@/components/base/layout';
import { Callout } from '@/components/feedback/callout';
import { toast } from '@/store/toast.store';
import { invitationText, NAMESAKE_WARNING } from '../lib/joining-text';
import { OrganisationCard } from './organisation-card';

const styles = StyleSheet.create({ half: { flex: 1 } });

async function copy(text: string, done: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) toast(done);
  else toast('Could not copy. Select the code and copy it by hand.', 'problem');
}

/** Many desktop browsers have no share sheet, and get the invitation on the clipboard. */
async function share(message: string): Promise<void> {
  await Share.share({ message }).catch(async (error: Error) => {
    if (error.name !== 'AbortError') await copy(message, 'Invitation copied');
  });
}

export function CodeCard({
  organisation: { name, code = '', hasNamesake },
}: {
  organisation: Organisation;
}): ReactElement {
  return (
    <Column gap="s">
      <OrganisationCard name={name} role="manager" code={code} />
      <Row>
        <Button
          compact
          look="quiet"
          icon="copy-outline"
          label="Copy"
          spoken="Copy code"
          style={styles.half}
          onPress={() => void copy(code, 'Code copied')}
        />
        <Button
          compact
          look="quiet"
          icon="share-outline"
          label="Share"
          spoken="Share code"
          style={styles.half}
          onPress={() => void share(invitationText(name, code))}
        />
      </Row>
      <Callout tone="amber" text={hasNamesake ? NAMESAKE_WARNING : undefined} />
    </Column>
  );
}
