import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { Services } from './services.ts';

/** Returns undefined without the client ids, since the native sign-in cannot start then. */
export function createGoogleIdTokenRequester(): Services['requestGoogleIdToken'] {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) return undefined;

  return async function requestGoogleIdToken() {
    GoogleSignin.configure({ webClientId, iosClientId });
    await GoogleSignin.hasPlayServices();
    // Without this, Android reuses the previous account and never shows the account chooser.
    await GoogleSignin.signOut();
    const response = await GoogleSignin.signIn();
    if (response.type === 'cancelled') return undefined;
    if (response.data.idToken === null) throw new Error('Google sign-in returned no idToken');
    return response.data.idToken;
  };
}
