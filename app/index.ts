import { registerRootComponent } from 'expo';
import { AppRoot } from './src/navigation/app-root';

registerRootComponent(AppRoot);
