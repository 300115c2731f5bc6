import { number, object, string, type AnyObjectSchema } from 'yup';
import type { StoreConfig } from './purchases/load-verifiers.ts';

const MIN_SECRET_LENGTH = 32;

function defineText(description: string) {
  return string().trim().required(`\${path} is missing: set it to ${description}`);
}

function defineInteger(min: number, max: number) {
  const message = `\${path} must be an integer from ${min} to ${max}, received "\${originalValue}"`;
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

function isSmtpUrl(text: string): boolean {
  return /^smtps?:\/\/[^/]/.test(text) && URL.canParse(text);
}

function defineOptionalText() {
  return string().transform((text: string) => text.trim() || undefined);
}

function defineIdentifier(description: string, pattern: RegExp) {
  const message = `\${path} must be ${description}`;
  return defineText(description).matches(pattern, { message, excludeEmptyString: true });
}

const googlePlaySchema = object({
  GOOGLE_PLAY_PACKAGE_NAME: defineIdentifier("the app's package name", /^\w+(\.\w+)+$/),
  GOOGLE_PLAY_KEY_PATH: defineText("the path of a service account's JSON key"),
});

const appStoreSchema = object({
  APP_STORE_BUNDLE_ID: defineIdentifier("the app's bundle id", /^[\w-]+(\.[\w-]+)+$/),
  APP_STORE_APP_ID: defineIdentifier("the app's numeric Apple ID", /^\d+$/),
  APP_STORE_ISSUER_ID: defineIdentifier("the key's issuer UUID", /^[\da-f-]{36}$/i),
  APP_STORE_KEY_ID: defineIdentifier("the key's alphanumeric id", /^[A-Z\d]+$/),
  APP_STORE_KEY_PATH: defineText('the path of an In-App Purchase key'),
  APP_STORE_ROOT_CERTIFICATE_PATH: defineText("the path of Apple's root certificate"),
});

const storageSchema = object({
  DATA_DIRECTORY: defineText('the directory for the SQLite file and the photos'),
  BACKUP_DIRECTORY: defineText('the directory for backups, on another volume'),
});

// No message may quote SESSION_SECRET or SMTP_URL, because the messages are logged.
const environmentSchema = storageSchema.shape({
  PORT: defineInteger(1, 65_535).default(3000),
  TRUSTED_PROXY_COUNT: defineInteger(0, 10).default(0),
  SESSION_SECRET: defineText('the output of `openssl rand -hex 32`').min(MIN_SECRET_LENGTH),
  GOOGLE_CLIENT_IDS: defineText('the web and iOS OAuth client ids').matches(
    /^[\w.-]+(\s*,\s*[\w.-]+)*$/,
    { message: '${path} must be a comma-separated list of client ids', excludeEmptyString: true },
  ),
  SMTP_URL: defineText('a URL such as smtps://user:password@host').test({
    message: '${path} must be an smtp:// or smtps:// URL',
    test: (text) => !text || isSmtpUrl(text),
  }),
  MAIL_FROM: defineText('the sender address').email(),
  PUBLIC_URL: defineOptionalText().matches(
    /^https?:\/\/[^\s/?#][^\s?#]*$/,
    '${path} must be an http:// or https:// URL without a query',
  ),
  MAP_PMTILES_PATH: defineOptionalText(),
  MAP_GLYPHS_URL: defineOptionalText().matches(
    /^https?:\/\/.+\{fontstack\}.+\{range\}/,
    '${path} must be a URL that contains {fontstack} and {range}',
  ),
});

export type StorageConfig = { dataDirectory: string; backupDirectory: string };

export type ServerConfig = StorageConfig & {
  port: number;
  trustedProxyCount: number;
  sessionSecret: string;
  publicUrl?: string;
  pmtilesPath?: string;
  glyphsUrl?: string;
};

type ProductionConfig = ServerConfig &
  StoreConfig & {
    googleClientIds: string[];
    smtpUrl: string;
    mailFrom: string;
  };

/** A store is optional, but setting one of its variables requires all of them. */
function isStoreConfigured(schema: AnyObjectSchema, environment: NodeJS.ProcessEnv): boolean {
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

/** Reads only the variables that a backup or a restore needs. */
export function parseStorageEnvironment(environment: NodeJS.ProcessEnv): StorageConfig {
  const variables = storageSchema.validateSync({ ...environment }, { abortEarly: false });
  return { dataDirectory: variables.DATA_DIRECTORY, backupDirectory: variables.BACKUP_DIRECTORY };
}

/** Throws a ValidationError whose errors name every missing or invalid variable. */
export function parseEnvironment(environment: NodeJS.ProcessEnv): ProductionConfig {
  let schema = environmentSchema;
  if (isStoreConfigured(googlePlaySchema, environment)) schema = schema.concat(googlePlaySchema);
  if (isStoreConfigured(appStoreSchema, environment)) schema = schema.concat(appStoreSchema);
  const variables = schema.validateSync({ ...environment }, { abortEarly: false });
  return {
    ...parseStorageEnvironment(environment),
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    sessionSecret: variables.SESSION_SECRET,
    publicUrl: variables.PUBLIC_URL,
    pmtilesPath: variables.MAP_PMTILES_PATH,
    glyphsUrl: variables.MAP_GLYPHS_URL,
    googleClientIds: variables.GOOGLE_CLIENT_IDS.split(',').map((clientId) => clientId.trim()),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    googlePlay: parseGooglePlayEnvironment(environment),
    appStore: parseAppStoreEnvironment(environment),
  };
}
