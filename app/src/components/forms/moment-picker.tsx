import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dateAtUtc, spokenDate } from '@resource-booking/domain/calendar';
import { useContext, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SchemeContext } from '@/hooks/use-palette';
import { Button } from '@/components/controls/button';
import { PickerOpener } from './field';
import type { MomentPickerProps } from './moment-picker.types';
import { Sheet } from '@/components/sheets/sheet';

/** The phone's own date or time picker. It works in UTC, where no clock change can move a wall time. */
export function MomentPicker({
  label,
  mode,
  value,
  onChange,
  text,
  disabled,
}: MomentPickerProps): ReactElement {
  const scheme = useContext(SchemeContext);
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const isDate = mode === 'date';
  const shared = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${value}T12:00:00Z` : `2024-01-01T${value}:00Z`),
  };
  const pick = (_event: unknown, moment: Date): void =>
    onChange(isDate ? dateAtUtc(moment.getTime()) : moment.toISOString().slice(11, 16));
  // As a component, Android's dialog would jump back to the old value whenever this screen redraws.
  const open = (): void =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...shared, is24Hour: true, onValueChange: pick })
      : setOpen(true);

  return (
    <>
      <PickerOpener
        label={label}
        text={text ?? (isDate ? spokenDate(value) : value)}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        disabled={disabled}
        onPress={open}
      />
      {isOpen && (
        <Sheet title={label} onClose={close}>
          <DateTimePicker
            {...shared}
            display={isDate ? 'inline' : 'spinner'}
            locale="en-GB"
            themeVariant={scheme}
            onValueChange={pick}
          />
          <Button label="Done" onPress={close} />
        </Sheet>
      )}
    </>
  );
}
