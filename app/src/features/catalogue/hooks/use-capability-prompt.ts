import type { EmptyStateProps } from '@/components/feedback/empty-state';
import type { ManagerRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';

/** What to show while there is no capability, and the way to its editor. */
export function useCapabilityPrompt(): { prompt: EmptyStateProps; edit: (id?: string) => void } {
  const stack = useStack<ManagerRoutes>();
  const edit = (id?: string): void => stack.navigate('CapabilityEdit', id ? { id } : undefined);
  return {
    edit,
    prompt: {
      icon: 'timer-outline',
      title: 'Add a capability first',
      hint: 'A capability is what a resource is booked for, and for how long: a 60-minute match, say.',
      action: { label: 'New capability', writes: true, onPress: edit },
    },
  };
}
