import { object, type AnyObjectSchema } from 'yup';
import { defineIdentifier, defineText } from '../variable-schemas.ts';

export type GooglePlayConfig = { packageName: string; keyPath: string };

export type AppStoreConfig = {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  keyPath: string;
  rootCertificatePath: string;
};

export type StoreConfig = { googlePlay?: GooglePlayConfig; appStore?: AppStoreConfig };

export const googlePlaySchema = object({
  GOOGLE_PLAY_PACKAGE_NAME: defineIdentifier("the app's package name", /^\w+(\.\w+)+$/),
  GOOGLE_PLAY_KEY_PATH: defineText("the path of a service account's JSON key"),
});

export const appStoreSchema = object({
  APP_STORE_BUNDLE_ID: defineIdentifier("the app's bundle id", /^[\w-]+(\.[\w-]+)+$/),
  APP_STORE_APP_ID: defineIdentifier("the app's numeric Apple ID", /^\d+$/),
  APP_STORE_ISSUER_ID: defineIdentifier("the key's issuer UUID", /^[\da-f-]{36}$/i),
  APP_STORE_KEY_ID: defineIdentifier("the key's alphanumeric id", /^[A-Z\d]+$/),
  APP_STORE_KEY_PATH: defineText('the path of an In-App Purchase key'),
  APP_STORE_ROOT_CERTIFICATE_PATH: defineText("the path of Apple's root certificate"),
});

/** A store is optional, but setting one of its variables requires all of them. */
export function isStoreConfigured(
  schema: AnyObjectSchema,
  environment: NodeJS.ProcessEnv,
): boolean {
  return Object.keys(schema.fields).some((name) => environment[name]?.trim());
}

function parseGooglePlayEnvironment(environment: NodeJS.ProcessEnv): StoreConfig['googlePlay'] {
  if (!isStoreConfigured(googlePlaySchema, environment)) return undefined;
  const variables = googlePlaySchema.validateSync({ ...environment });
  return {
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    keyPath: variables.GOOGLE_PLAY_KEY_PATH,
  };
}

function parseAppStoreEnvironment(environment: NodeJS.ProcessEnv): StoreConfig['appStore'] {
  if (!isStoreConfigured(appStoreSchema, environment)) return undefined;
  const variables = appStoreSchema.validateSync({ ...environment });
  return {
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appAppleId: Number(variables.APP_STORE_APP_ID),
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    keyPath: variables.APP_STORE_KEY_PATH,
    rootCertificatePath: variables.APP_STORE_ROOT_CERTIFICATE_PATH,
  };
}

export function parseStoreEnvironment(environment: NodeJS.ProcessEnv): StoreConfig {
  return {
    googlePlay: parseGooglePlayEnvironment(environment),
    appStore: parseAppStoreEnvironment(environment),
  };
}
