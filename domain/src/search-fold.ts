import anyAscii from 'any-ascii';

const ACCENTS = /[\u0300-\u036f]/g;
/** Other scripts stay as they are: spelled in ASCII, different words would become the same. */
const LATIN_OR_PUNCTUATION = /[\p{Script=Latin}\p{P}\p{Cf}\u02b9-\u02bf\u2212]+/gu;

/**
 * Folds case, accents, punctuation and spacing, so that "lodz  TENIS" finds "Łódź Tenis".
 * Its tables are large, so the app imports this module only when someone searches.
 */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(ACCENTS, '')
    .replace(LATIN_OR_PUNCTUATION, anyAscii)
    .toUpperCase()
    .replace(/-+/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
