import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { unknownText } from '@/core/writes';
import { dismissResult, useFormsInFront, useWrites, type OpenWrite } from '@/store/writes.store';
import { Strip } from './strip';

const SLOW_MS = 1000;
// Older results wait behind these, so that the screen stays usable.
const MOST_RESULTS = 2;

function Unfinished({ write }: { write: OpenWrite }): ReactElement | null {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!write.isUnknown && !isSlow) return null;
  return (
    <Strip icon="time-outline" tone="amber" text={write.isUnknown ? unknownText(write) : `${write.doing}…`} />
  );
}

/** The writes whose forms are out of view: those that have not ended, and results until the user dismisses them. */
export function WriteResults(): ReactElement {
  const { open, results } = useWrites();
  const { names } = useFormsInFront();
  return (
    <>
      {open
        .filter(({ name }) => !names.includes(name))
        .map((write) => (
          <Unfinished key={write.key} write={write} />
        ))}
      {results.slice(-MOST_RESULTS).map(({ key, kind, text }) => (
        <Strip
          key={key}
          text={text}
          {...(kind === 'done'
            ? { icon: 'checkmark-circle', tone: 'green' }
            : { icon: 'alert-circle', tone: 'red' })}
        >
          <Button look="link" label="OK" spoken={`OK: ${text}`} onPress={() => dismissResult(key)} />
        </Strip>
      ))}
    </>
  );
}
