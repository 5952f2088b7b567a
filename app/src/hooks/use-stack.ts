import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export const useStack = <Routes extends ParamListBase>(): NativeStackNavigationProp<Routes> =>
  useNavigation<NativeStackNavigationProp<Routes>>();

/** Closes this screen once its work is done, unless the user has left it meanwhile. */
export function useLeave(): () => void {
  const stack = useStack();
  return () => {
    const previous = stack.getState().routes.at(-2);
    if (previous && stack.isFocused()) stack.popTo(previous.name, undefined, { merge: true });
  };
}
