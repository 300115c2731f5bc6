import { object } from 'yup';
import {
  appStoreSchema,
  googlePlaySchema,
  isStoreConfigured,
  parseStoreEnvironment,
  type StoreConfig,
} from './purchases/store-environment.ts';
import { defineInteger, defineOptionalText, defineText } from './variable-schemas.ts';

const MIN_SECRET_LENGTH = 32;

function isSmtpUrl(text: string): boolean {
  return /^smtps?:\/\/[^/]/.test(text) && URL.canParse(text);
}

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
    ...parseStoreEnvironment(environment),
  };
}
