import { describe, expect, it } from 'vitest';
import { parseEnvironment } from './environment.ts';

describe('parseEnvironment', () => {
  it('reads the data directory and the port', () => {
    const config = parseEnvironment({ DATA_DIRECTORY: '/var/lib/well', PORT: '8080' });

    expect(config).toEqual({ dataDirectory: '/var/lib/well', port: 8080 });
  });

  it('defaults to port 3000', () => {
    expect(parseEnvironment({ DATA_DIRECTORY: 'data' }).port).toBe(3000);
  });

  it.each([undefined, '', ' '])('rejects DATA_DIRECTORY %j', (value) => {
    expect(() => parseEnvironment({ DATA_DIRECTORY: value })).toThrow('DATA_DIRECTORY is missing');
  });

  it.each(['http', '0', '65536', '80.5'])('rejects PORT %j', (value) => {
    expect(() => parseEnvironment({ DATA_DIRECTORY: 'data', PORT: value })).toThrow(
      `PORT must be an integer from 1 to 65535, received "${value}"`,
    );
  });
});
