import { readFileSync } from 'node:fs';
import { filesIn } from '../fingerprint';
import { inProject } from '../tools';

const VENDOR = inProject('node_modules', '@expo/vector-icons/build/vendor/react-native-vector-icons');
export const ICON_FONT = `${VENDOR}/Fonts/Ionicons.ttf`;

const QUOTED_NAME = /(?<=['"`])(?:[a-z\d-]|\$\{[^}]*\})+(?=['"`])/g;
const PLACEHOLDER = /\$\{[^}]*\}/g;

/** The names that the source could spell. A template such as `chevron-${side}` stands for all that it fits. */
export function namesSpelledIn(source: string, names: string[]): string[] {
  const patterns = [...new Set(source.match(QUOTED_NAME))]
    .map((quoted) => quoted.replace(PLACEHOLDER, '.*'))
    .filter((pattern) => /[a-z]{2}/.test(pattern));
  const anyOfThem = new RegExp(`^(${patterns.join('|')})$`);
  return names.filter((name) => anyOfThem.test(name));
}

/** Each icon that the app names, with its code point. */
export function iconsInUse(): Record<string, number> {
  const all: Record<string, number> = JSON.parse(readFileSync(`${VENDOR}/glyphmaps/Ionicons.json`, 'utf8'));
  const sources = filesIn(inProject('app', 'src'), /^assets$/).map((file) => readFileSync(file, 'utf8'));
  const used = new Set(namesSpelledIn(sources.join('\n'), Object.keys(all)));
  return Object.fromEntries(Object.entries(all).filter(([name]) => used.has(name)));
}
