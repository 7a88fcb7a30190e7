import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootRoutes } from './routes';

/** For navigating after the screen that started some work has closed. */
export const navigationRef = createNavigationContainerRef<RootRoutes>();
