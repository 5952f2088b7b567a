import { foldForSearch } from '@resource-booking/domain/search-fold';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { Chip, type Choice } from '@/components/controls/chip';
import { PickerOpener } from './field';
import { Icon } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { Sheet } from '@/components/sheets/sheet';
import { Tap } from '@/components/base/tap';
import { SearchBox } from './text-box';
import { Txt } from '@/components/base/txt';

const MOST_CHIPS = 8;

export interface ChoicePickerProps {
  label: string;
  choices: readonly Choice[];
  value: string | undefined;
  onChange: (value: string) => void;
  /** Keeps the chips on one line that scrolls. */
  oneLine?: boolean;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.l },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACE.m,
  },
  bleed: { marginHorizontal: -SPACE.l, flexGrow: 0 },
});

function SearchSheet({
  label,
  choices,
  value,
  onChange,
  onClose,
}: ChoicePickerProps & { onClose: () => void }): ReactElement {
  const [search, setSearch] = useState('');
  const wanted = foldForSearch(search.replace(/_/g, ' '));
  const matches = choices.filter((choice) => foldForSearch(choice.label).includes(wanted));
  return (
    <Sheet tall title={label} onClose={onClose}>
      <Column fill gap="s" style={styles.list}>
        <SearchBox label={`Search: ${label}`} value={search} onChangeText={setSearch} />
        {matches.length === 0 && <Txt colour="muted">Nothing matches. Try fewer letters.</Txt>}
        <FlashList
          data={matches}
          keyExtractor={(choice) => choice.value}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <Tap
              role="radio"
              aria-checked={item.value === value}
              style={styles.option}
              onPress={() => {
                onChange(item.value);
                onClose();
              }}
            >
              <Txt>{item.label}</Txt>
              {item.value === value && <Icon name="checkmark" colour="accent" />}
            </Tap>
          )}
        />
      </Column>
    </Sheet>
  );
}

/** One of several: chips while they are few, a searchable sheet when they are many. */
export function ChoicePicker(props: ChoicePickerProps): ReactElement {
  const { label, choices, value, onChange, oneLine } = props;
  const [isOpen, setOpen] = useState(false);

  if (choices.length > MOST_CHIPS) {
    const text = choices.find((choice) => choice.value === value)?.label ?? 'Choose';
    return (
      <>
        <PickerOpener label={label} text={text} icon="chevron-down" onPress={() => setOpen(true)} />
        {isOpen && <SearchSheet {...props} onClose={() => setOpen(false)} />}
      </>
    );
  }

  const chips = (
    <Row wrap={!oneLine} role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          label={choice.label}
          oneLine={oneLine}
          checked={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
  return oneLine ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.list}
    >
      {chips}
    </ScrollView>
  ) : (
    chips
  );
}
