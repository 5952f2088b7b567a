import { useEffect, useState } from 'react';

type Fold = (text: string) => string;

const ignoringCase: Fold = (text) => text.trim().toUpperCase();

/** Folds text as the server's search does. Its tables are large, so until they have loaded it only ignores case. */
export function useSearchFold(): Fold {
  const [fold, setFold] = useState(() => ignoringCase);
  useEffect(() => {
    import('@resource-booking/domain/search-fold').then(
      ({ foldForSearch }) => setFold(() => foldForSearch),
      () => undefined,
    );
  }, []);
  return fold;
}
