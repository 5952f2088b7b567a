import knownZones from '@vvo/tzdb/time-zones-names.json';
import { searchZones } from '@/features/organisations/lib/zone-search';

const first = (typed: string, near = 'Europe/Berlin') => searchZones(typed, near)[0]?.id;

test.each([
  ['Delhi', 'Asia/Kolkata'],
  ['new delhi', 'Asia/Kolkata'],
  ['India', 'Asia/Kolkata'],
  ['calcutta', 'Asia/Kolkata'],
  ['Munich', 'Europe/Berlin'],
  ['koln', 'Europe/Berlin'],
  ['Kiev', 'Europe/Kyiv'],
  ['lodz', 'Europe/Warsaw'],
  [' SÃO  paulo', 'America/Sao_Paulo'],
  ['america/new_york', 'America/New_York'],
  ['pacific time', 'America/Los_Angeles'],
  ['utc', 'UTC'],
  ['', 'Europe/Berlin'],
  ['atlantis', undefined],
])('"%s" leads with %s', (typed, zone) => expect(first(typed)).toBe(zone));

test("the device's zone leads among equals, also under its old name", () => {
  expect(first('pacific time', 'America/Vancouver')).toBe('America/Vancouver');
  expect(first('', 'Asia/Calcutta')).toBe('Asia/Kolkata');
});

test('every zone is found by its name', () => {
  expect(knownZones.filter((name) => !first(name))).toEqual([]);
});
