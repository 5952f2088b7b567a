// A browser's tabs share one storage, so each reads what the others store before it can write over it.
import { useAccount } from '@/store/account.store';
import { useWrites } from '@/store/writes.store';
import { emptyOutbox, useOutbox } from './outbox';
import { TIMEOUT_MS } from './transport';
import { handOverWrites, takeOverWrites } from './writes';

const SHARED = [useWrites, useOutbox, useAccount];

async function catchUp(): Promise<void> {
  await Promise.all(SHARED.map((store) => store.persist.rehydrate()));
  takeOverWrites(TIMEOUT_MS);
  await emptyOutbox();
}

export function joinOtherTabs(): void {
  window.addEventListener('storage', ({ key }) => {
    if (SHARED.some((store) => store.persist.getOptions().name === key)) void catchUp();
  });
  // A page that Back restores has missed those events.
  window.addEventListener('pageshow', ({ persisted }) => persisted && void catchUp());
  window.addEventListener('pagehide', handOverWrites);
  takeOverWrites(TIMEOUT_MS);
}
