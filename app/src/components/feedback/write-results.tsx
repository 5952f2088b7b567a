import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { unknownText } from '@/core/writes';
import { dismissResult, useFormsInFront, useWrites } from '@/store/writes.store';
import { Strip } from './strip';

/** The writes whose forms are out of view: those still unknown, and results until the user dismisses them. */
export function WriteResults(): ReactElement {
  const { open, results } = useWrites();
  const { names } = useFormsInFront();
  return (
    <>
      {open
        .filter(({ isUnknown, name }) => isUnknown && !names.includes(name))
        .map((write) => (
          <Strip key={write.key} icon="time-outline" tone="amber" text={unknownText(write)} />
        ))}
      {results.map(({ key, kind, text }) => (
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
