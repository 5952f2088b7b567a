// Stands in for the native half of the date-time picker on Android. Its JavaScript half is the real one.

export interface PickerOptions {
  value: number;
  timeZoneName?: string;
}

export let dialog: (PickerOptions & { close: (result: object) => void }) | undefined;

export const pickerModule = {
  open: (options: PickerOptions) =>
    new Promise((resolve) => {
      // As on a phone, opening it again puts the dialog on show back to `value`, and never resolves.
      if (dialog) return void Object.assign(dialog, options);
      const close = (result: object) => {
        dialog = undefined;
        resolve(result);
      };
      dialog = { ...options, close };
    }),
  dismiss: async () => dialog?.close({ action: 'dismissedAction' }),
};
