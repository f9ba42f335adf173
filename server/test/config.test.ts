import { describe, expect, it } from 'vitest';
import { loadConfig, loadMailConfig } from '../src/config.js';

const requiredSettings = {
  DATABASE_URL: 'postgres://branchline@127.0.0.1/branchline',
  PUBLIC_URL: 'https://branchline.example/',
  PHOTO_DIRECTORY: '/var/lib/branchline',
};

describe('loadConfig', () => {
  it('defaults to loopback, no trusted proxy and no outside service', () => {
    expect(loadConfig(requiredSettings)).toMatchObject({
      host: '127.0.0.1',
      trustedProxies: [],
      ai: null,
      searchBaseUrl: null,
      pushGatewayUrl: null,
    });
  });

  it('removes the trailing slash of a URL', () => {
    expect(loadConfig(requiredSettings).publicUrl).toBe('https://branchline.example');
  });

  it('splits TRUST_PROXY at commas', () => {
    const config = loadConfig({ ...requiredSettings, TRUST_PROXY: '::1, 10.0.0.0/8' });

    expect(config.trustedProxies).toEqual(['::1', '10.0.0.0/8']);
  });

  it.each([
    [{ DATABASE_URL: '' }, 'DATABASE_URL is required'],
    [{ PHOTO_DIRECTORY: undefined }, 'PHOTO_DIRECTORY is required'],
    [{ PORT: 'eighty' }, 'PORT is invalid'],
    [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY is invalid'],
    [{ S3_ENDPOINT: 'http://127.0.0.1:8333' }, 'S3_BUCKET is required'],
    [{ AI_BASE_URL: 'http://127.0.0.1:11434/v1' }, 'AI_FAST_MODEL is required'],
  ])('refuses %o with "%s"', (settings, expectedMessage) => {
    expect(() => loadConfig({ ...requiredSettings, ...settings })).toThrow(expectedMessage);
  });
});

describe('loadMailConfig', () => {
  it.each([
    ['smtp://user:secret@mail.example:587', '?requireTLS=true'],
    ['smtp://user:secret@mail.example:587?requireTLS=false', '?requireTLS=false'],
    ['smtp://user:secret@127.0.0.1:587', ''],
    ['smtp://mail.example:25', ''],
  ])('gives %s the query "%s"', (url, expectedQuery) => {
    const { smtpUrl } = loadMailConfig({ SMTP_URL: url, MAIL_FROM: 'hello@branchline.example' });

    expect(new URL(smtpUrl).search).toBe(expectedQuery);
  });

  it('names an invalid SMTP_URL without repeating its password', () => {
    expect(() => loadMailConfig({ SMTP_URL: 'imap://user:secret@127.0.0.1' })).toThrow(
      /^SMTP_URL is invalid: Invalid URL$/,
    );
  });
});
