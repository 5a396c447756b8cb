import { describe, expect, it } from 'vitest';
import { environmentSchema, parseEnvironment } from '../../src/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://user:password@localhost:5432/name',
  AUTH_SECRET: 'a'.repeat(32),
  SMS_GATEWAY_URL: 'https://gateway.example/messages',
  SMS_GATEWAY_TOKEN: 'token',
};

function parseVariables(overrides) {
  return parseEnvironment(environmentSchema, { ...REQUIRED_VARIABLES, ...overrides });
}

describe('parseEnvironment', () => {
  it('applies the defaults to unset and empty variables', () => {
    expect(parseVariables({ PORT: '' })).toEqual({
      ...REQUIRED_VARIABLES,
      PORT: 3000,
      MAP_DATA_DIRECTORY: '.data/map',
      TRUST_PROXY_HOPS: 0,
    });
  });

  it('removes the newline that a secret file leaves', () => {
    expect(parseVariables({ SMS_GATEWAY_TOKEN: 'token\n' }).SMS_GATEWAY_TOKEN).toBe('token');
  });

  it.each(Object.keys(REQUIRED_VARIABLES))('requires %s', (name) => {
    expect(() => parseVariables({ [name]: undefined })).toThrow(`${name}: is required`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://user:secret@localhost/name'],
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['AUTH_SECRET', 'too-short'],
    ['SMS_GATEWAY_URL', 'gateway.example'],
    ['TRUST_PROXY_HOPS', '-1'],
  ])('names %s, and not its value %s, when it is invalid', (name, value) => {
    const parse = () => parseVariables({ [name]: value });

    expect(parse).toThrow(name);
    expect(parse).not.toThrow(value);
  });
});
