declare namespace NodeJS {
  /** Expo replaces each of these with its value when it bundles the app. */
  interface ProcessEnv {
    EXPO_PUBLIC_SERVER_URL?: string;
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID?: string;
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?: string;
    EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN?: string;
    EXPO_PUBLIC_ADMOB_ANDROID_BANNER_ID?: string;
    EXPO_PUBLIC_ADMOB_IOS_BANNER_ID?: string;
  }
}
