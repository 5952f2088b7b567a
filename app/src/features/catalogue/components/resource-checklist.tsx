import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { Tap } from '@/components/base/tap';
import { Txt } from '@/components/base/txt';
import { LongList } from '@/components/content/long-list';
import { Button } from '@/components/controls/button';
import { SearchBox } from '@/components/forms/text-box';
import { SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/use-palette';
import { useNameSearch } from '../hooks/use-name-search';
import { toggled } from '../lib/toggled';

export interface ResourceChoice {
  resources: readonly (Named & { detail?: string; disabled?: boolean })[];
  value: readonly string[];
  onChange: (ids: string[]) => void;
}

const useStyles = paletteStyles((palette) => ({
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
  row: { justifyContent: 'center', paddingVertical: SPACE.s, borderTopWidth: 1, borderColor: palette.line },
  tools: { paddingBottom: SPACE.s },
}));

/** Any number of resources, from a list that scrolls. "Select all" takes those that the search shows. */
export function ResourceChecklist({
  resources,
  value,
  onChange,
  header,
}: ResourceChoice & { header?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { box, matches } = useNameSearch(resources);
  const chosen = new Set(value);
  const shown = new Set(matches.filter(({ disabled }) => !disabled).map(({ id }) => id));
  const hasAll = shown.size > 0 && [...shown].every((id) => chosen.has(id));
  const toggleAll = (): void =>
    onChange(hasAll ? value.filter((id) => !shown.has(id)) : [...new Set([...value, ...shown])]);
  return (
    <LongList
      data={matches}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="m" style={styles.tools}>
          {header}
          <Row>
            <Column fill>
              <SearchBox label="Search resources" {...box} />
            </Column>
            <Button
              look="link"
              label={hasAll ? 'Clear all' : 'Select all'}
              disabled={shown.size === 0}
              onPress={toggleAll}
            />
          </Row>
        </Column>
      }
      ListEmptyComponent={<Txt colour="muted">Nothing matches. Try fewer letters.</Txt>}
      renderItem={({ item: { id, name, detail, disabled } }) => (
        <Tap
          role="checkbox"
          aria-checked={chosen.has(id)}
          disabled={disabled}
          style={styles.row}
          onPress={() => onChange(toggled(value, id))}
        >
          <Row gap="m">
            <Icon
              name={chosen.has(id) ? 'checkbox' : 'square-outline'}
              colour={chosen.has(id) ? 'accent' : 'muted'}
              size={24}
            />
            <Column fill>
              <Txt as="strong">{name}</Txt>
              {detail && (
                <Txt as="small" colour="muted">
                  {detail}
                </Txt>
              )}
            </Column>
          </Row>
        </Tap>
      )}
    />
  );
}
