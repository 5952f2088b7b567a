// Its tables are large, so it is imported only when someone chooses a zone.
import { foldForSearch } from '@resource-booking/domain/search-fold';
import knownZones from '@vvo/tzdb/raw-time-zones.json';

interface Zone {
  /** The IANA name. */
  id: string;
  places: string;
}

const fold = (text: string): string => foldForSearch(text.replaceAll('_', ' '));

const UTC = { name: 'UTC', countryName: '', alternativeName: 'Universal Time', abbreviation: 'GMT' };

const ZONES = [{ ...UTC, mainCities: [], group: ['UTC'] }, ...knownZones].map(
  ({ name, countryName, alternativeName, abbreviation, mainCities, group }) => ({
    id: name,
    places: [alternativeName, countryName, mainCities.join(', ')].filter(Boolean).join(' · '),
    aliases: group,
    // A group holds the zone's old names, and the zones that have kept the same time.
    terms: [...group, ...group.flatMap((alias) => alias.split('/').slice(1)), ...mainCities]
      .concat(name, countryName, alternativeName, abbreviation)
      .map(fold),
  }),
);

/** From the best kind of match to the worst, so that "India" gives India before Indiana. */
const MATCHES: ((terms: string[], wanted: string) => boolean)[] = [
  (terms, wanted) => terms.includes(wanted),
  (terms, wanted) => terms.some((term) => term.startsWith(wanted)),
  (terms, wanted) => wanted.split(/[ ,]+/).every((word) => terms.some((term) => term.includes(word))),
  (terms, wanted) => terms.some((term) => term.length > 3 && ` ${wanted} `.includes(` ${term} `)),
];

/** Finds zones by name, old name, city, country or long name. `near` leads among equal matches. */
export function searchZones(typed: string, near: string): Zone[] {
  const wanted = fold(typed);
  const isNear = ({ aliases }: (typeof ZONES)[number]): boolean => aliases.includes(near);
  const ordered = [...ZONES.filter(isNear), ...ZONES.filter((zone) => !isNear(zone))];
  if (!wanted) return ordered;
  return [...new Set(MATCHES.flatMap((matches) => ordered.filter(({ terms }) => matches(terms, wanted))))];
}
