import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a step to undo, Android's back button undoes it and stays on the screen. */
export function useAndroidBack(undo: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!undo || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        undo();
        return true;
      });
      return () => subscription.remove();
    }, [undo]),
  );
}
