import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from './routes';

/** For what steers the stack from outside it: the browser's Back button. */
export const navigationRef = createNavigationContainerRef<Routes>();
