import { useCallback, useLayoutEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, ScrollView, StyleSheet, type View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useSearchFold } from '@/hooks/use-search-fold';
import { LongList } from '@/components/content/long-list';
import { Chip, type Choice } from '@/components/controls/chip';
import { PickerOpener } from './field';
import { Icon } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { Sheet } from '@/components/sheets/sheet';
import { Tap } from '@/components/base/tap';
import { SearchBox } from './text-box';
import { Txt } from '@/components/base/txt';

const MOST_CHIPS = 8;
const MOST_CHIPS_ON_A_LINE = 12;
// How much stays in view before the chosen chip.
const LEAD_IN = 96;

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

export function SearchSheet({
  label,
  choices,
  value,
  onChange,
  onClose,
}: ChoicePickerProps & { onClose: () => void }): ReactElement {
  const [search, setSearch] = useState('');
  const fold = useSearchFold(search !== '');
  const wanted = fold(search.replace(/_/g, ' '));
  const matches = choices.filter((choice) => fold(choice.label).includes(wanted));
  return (
    <Sheet tall title={label} onClose={onClose}>
      <Column fill gap="s" style={styles.list}>
        <SearchBox label={`Search: ${label}`} value={search} onChangeText={setSearch} />
        {matches.length === 0 && <Txt colour="muted">Nothing matches. Try fewer letters.</Txt>}
        <LongList
          data={matches}
          keyExtractor={(choice) => choice.value}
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

function Chips({
  label,
  choices,
  value,
  onChange,
  oneLine,
  chosenRef,
}: ChoicePickerProps & { chosenRef?: Ref<View> }): ReactElement {
  return (
    <Row wrap={!oneLine} role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          label={choice.label}
          oneLine={oneLine}
          checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          ref={choice.value === value ? chosenRef : undefined}
        />
      ))}
    </Row>
  );
}

/** Scrolls to a chip that was chosen from outside. One that was tapped stays under the finger. */
function ChipLine({ onChange, ...props }: ChoicePickerProps): ReactElement {
  const line = useRef<ScrollView>(null);
  const chosen = useRef<View>(null);
  const tapped = useRef<string>(undefined);
  const { value } = props;
  const showChosen = useCallback(() => {
    if (!chosen.current || value === tapped.current) return;
    tapped.current = undefined;
    line.current?.scrollTo({ x: Math.max(0, chosen.current.offsetLeft - LEAD_IN), animated: false });
  }, [value]);
  // Before it is drawn, or the line would jump under a finger.
  useLayoutEffect(showChosen, [showChosen]);
  return (
    <ScrollView
      ref={line}
      horizontal
      showsHorizontalScrollIndicator={false}
      // A phone may lay out the content only after the first scroll.
      onContentSizeChange={Platform.OS === 'web' ? undefined : showChosen}
      style={styles.bleed}
      contentContainerStyle={styles.list}
    >
      <Chips {...props} onChange={(next) => onChange((tapped.current = next))} chosenRef={chosen} />
    </ScrollView>
  );
}

/** One of several: chips while they are few, a searchable sheet when they are many. */
export function ChoicePicker(props: ChoicePickerProps): ReactElement {
  const { label, choices, value, oneLine } = props;
  const [isOpen, setOpen] = useState(false);
  if (oneLine && choices.length <= MOST_CHIPS_ON_A_LINE) return <ChipLine {...props} />;
  if (choices.length <= MOST_CHIPS) return <Chips {...props} />;
  const text = choices.find((choice) => choice.value === value)?.label ?? 'Choose';
  return (
    <>
      <PickerOpener label={label} text={text} icon="chevron-down" onPress={() => setOpen(true)} />
      {isOpen && <SearchSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
