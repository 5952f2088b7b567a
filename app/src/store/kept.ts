import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** The options of a store that outlives a restart. Start-up restores it. */
export const keptAs = <State>(name: string): PersistOptions<State, Partial<State>> => ({
  name,
  storage: createJSONStorage(() => AsyncStorage),
  skipHydration: true,
});
