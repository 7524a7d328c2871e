import { createURL, openURL } from 'expo-linking';

/** The system delivers a URL of the app's own scheme to the running app, whose router handles it. */
export async function openDeepLink(path: string): Promise<void> {
  await openURL(createURL(path));
}
