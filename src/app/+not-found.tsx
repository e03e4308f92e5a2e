import { router, useFocusEffect } from 'expo-router';

// A redirect would mount a second Camera above the one that is already in the stack.
function returnHome(): void {
  router.dismissTo('/');
}

export default function NotFoundRoute(): null {
  useFocusEffect(returnHome);
  return null;
}
