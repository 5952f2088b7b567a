import type { ReactElement } from 'react';
import { Column } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { Section } from '@/components/pages/page';
import { QuestionSheet } from '@/components/sheets/sheet';
import type { Conflict } from '@/hooks/use-edit-form';

export function ConflictSheet({ conflict }: { conflict: Conflict }): ReactElement {
  return (
    <QuestionSheet
      title="Another manager changed this"
      text="Your changes are not saved yet. Keeping yours replaces only what you changed."
      no="Keep theirs"
      onNo={conflict.keepTheirs}
      yes={{ label: 'Keep mine', writes: true, onPress: conflict.keepMine }}
      onClose={conflict.close}
    >
      {conflict.rows.map(({ label, theirs, merged }) => (
        <Section key={label} title={label}>
          <Column>
            <Txt>Theirs: {theirs}</Txt>
            {merged === theirs ? (
              <Txt colour="muted">This stays either way.</Txt>
            ) : (
              <Txt as="strong">Yours: {merged}</Txt>
            )}
          </Column>
        </Section>
      ))}
    </QuestionSheet>
  );
}
