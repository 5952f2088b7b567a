import { useState, type ReactElement } from 'react';
import { TileRow } from './row-group';

interface DeleteRowProps {
  title: string;
  /** The confirmation that the row opens. */
  sheet: (close: () => void) => ReactElement;
}

export function DeleteRow({ title, sheet }: DeleteRowProps): ReactElement {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <TileRow writes icon="trash-outline" tone="red" title={title} onPress={() => setAsking(true)} />
      {isAsking && sheet(() => setAsking(false))}
    </>
  );
}
