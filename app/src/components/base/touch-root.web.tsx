import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

// Navigation takes a covered screen out of the layout. Its list would then measure every row as 0 and lose its place.
const KEEP_COVERED_SCREENS =
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }';

/** Navigation in a browser uses no gestures, so the web build leaves their library out. */
export function TouchRoot(props: ViewProps): ReactElement {
  return (
    <>
      <style>{KEEP_COVERED_SCREENS}</style>
      <View {...props} />
    </>
  );
}
