import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStack } from '@/hooks/use-stack';
import { QuestionSheet } from '@/components/sheets/sheet';

// The app leaves a screen by these once its work is saved. The user leaves by going back.
const AFTER_SAVING = ['POP_TO', 'REPLACE'];

/** Asks before Back, a swipe or the browser's button throws typed text away. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement | null {
  const stack = useStack();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data: { action } }) =>
    AFTER_SAVING.includes(action.type) ? stack.dispatch(action) : setLeaving(action),
  );
  if (!leaving) return null;
  return (
    <QuestionSheet
      title="Discard your changes?"
      text="They have not been saved."
      no="Keep editing"
      yes={{ label: 'Discard', look: 'danger', onPress: () => stack.dispatch(leaving) }}
      onClose={() => setLeaving(null)}
    />
  );
}
