import { registerRootComponent } from 'expo';
import { defineBackgroundCheck } from './src/features/notifications/push/background-check';
import { AppRoot } from './src/navigation/app-root';

defineBackgroundCheck();
registerRootComponent(AppRoot);
