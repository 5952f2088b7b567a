import { expect, jest, test } from '@jest/globals';
import { isDeviceZone } from '@/core/device-zone';

test('a zone is the same under its old and its new name, which Hermes does not merge', () => {
  setPhoneZone('Asia/Calcutta');
  const { DateTimeFormat } = Intl;
  const hermes = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    const format = new DateTimeFormat(locale, options);
    const resolved = { ...format.resolvedOptions(), timeZone: options?.timeZone ?? 'Asia/Calcutta' };
    return Object.assign(format, { resolvedOptions: () => resolved });
  });
  expect(['Asia/Kolkata', 'Asia/Kathmandu', 'Mars/Olympus'].map(isDeviceZone)).toEqual([true, false, false]);
  hermes.mockRestore();
});

test('two zones differ if their clocks part on a day that can be booked', () => {
  setPhoneZone('Africa/Abidjan');
  expect(isDeviceZone('Europe/London')).toBe(false);
});
