import { lazyValue } from '@/delivery/lazy';

const folding = lazyValue(() => import('@resource-booking/domain/search-fold'));

const ignoringCase = (text: string): string => text.trim().toUpperCase();

/** Folds text as the server's search does. Its tables are large, so until they have loaded it only ignores case. */
export const useSearchFold = (isWanted = true): ((text: string) => string) =>
  folding.use(isWanted).data?.foldForSearch ?? ignoringCase;
