import { number, object, string } from 'yup';

const PORT_MESSAGE = 'PORT must be an integer from 1 to 65535, received "${originalValue}"';

const environmentSchema = object({
  DATA_DIRECTORY: string()
    .trim()
    .required('DATA_DIRECTORY is missing: set it to the directory for the SQLite file'),
  PORT: number()
    .typeError(PORT_MESSAGE)
    .integer(PORT_MESSAGE)
    .min(1, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(3000),
});

export type ServerConfig = { dataDirectory: string; port: number };

/** Throws a ValidationError whose errors name every missing or invalid variable. */
export function parseEnvironment(environment: NodeJS.ProcessEnv): ServerConfig {
  const variables = environmentSchema.validateSync({ ...environment }, { abortEarly: false });
  return { dataDirectory: variables.DATA_DIRECTORY, port: variables.PORT };
}
