import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen: a notification, the car display, the resume prompt. */
export const navigationRef = createNavigationContainerRef();
