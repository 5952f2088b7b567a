// Navigation in a browser uses no gestures, so the web build leaves their library out.
export { View as TouchRoot } from 'react-native';
