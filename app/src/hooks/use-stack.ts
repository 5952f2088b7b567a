import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { toast } from '@/store/toast.store';

export const useStack = <Routes extends ParamListBase>(): NativeStackNavigationProp<Routes> =>
  useNavigation<NativeStackNavigationProp<Routes>>();

/** Says that this screen's work is done and closes it, unless the user has left it meanwhile. */
export function useFinish(done: string): () => void {
  const stack = useStack();
  return () => {
    toast(done);
    const previous = stack.getState().routes.at(-2);
    if (previous && stack.isFocused()) stack.popTo(previous.name, undefined, { merge: true });
  };
}
