import { useState, type ReactElement } from 'react';
import { Column, Row } from '@/components/base/layout';
import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { LabelledField, PickerOpener, type FieldProps } from '@/components/forms/field';
import { Sheet } from '@/components/sheets/sheet';
import { SPACE } from '@/constants/theme';
import { namesText } from '../lib/capability-text';
import { toggled } from '../lib/toggled';
import { ResourceChecklist, type ResourceChoice } from './resource-checklist';

const MOST_CHIPS = 12;
const MOST_NAMES = 3;

function ChecklistOpener({ label, ...choice }: ResourceChoice & { label: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = choice.resources.filter(({ id }) => choice.value.includes(id));
  const text = chosen.length > MOST_NAMES ? `${chosen.length} resources` : namesText(chosen) || 'Choose';
  return (
    <>
      <PickerOpener label={label} text={text} icon="chevron-down" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet tall title={label} onClose={close}>
          <Column fill>
            <ResourceChecklist {...choice} />
          </Column>
          <Button label="Done" style={{ margin: SPACE.l }} onPress={close} />
        </Sheet>
      )}
    </>
  );
}

/** Any number of resources, in a form: chips while they are few, a searchable sheet when they are many. */
export function ResourcesField({ label, hint, error, ...choice }: ResourceChoice & FieldProps): ReactElement {
  const { resources, value, onChange } = choice;
  return (
    <LabelledField label={label} hint={hint} error={error}>
      {resources.length > MOST_CHIPS ? (
        <ChecklistOpener label={label} {...choice} />
      ) : (
        <Row wrap role="group" aria-label={label}>
          {resources.map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              checked={value.includes(id)}
              onPress={() => onChange(toggled(value, id))}
            />
          ))}
        </Row>
      )}
    </LabelledField>
  );
}
