import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { loadSettings, SETTING_NAMES } from './settings';

function load(envText: string, environment = {}) {
  const warnings: string[] = [];
  return { ...loadSettings(envText, environment, (line) => warnings.push(line)), warnings };
}

const fileAtRoot = (path: string) => readFileSync(new URL(`../../../${path}`, import.meta.url), 'utf8');

describe('the .env file', () => {
  test.for([
    ['Windows line ends', '# Mine\r\nPORT=81\r\n'],
    ['old Mac line ends', '# Mine\rPORT=81\r'],
    ['a line of spaces', 'HOST=::1\n  \t\nPORT=81'],
    ['an indented comment', '  # HOST is left alone\nPORT=81'],
    ['an empty value before it', 'HOST=\nPORT=81'],
    ['a name in lower case', 'port=81'],
    ['a shell export', 'export PORT=81'],
    ['spaces and a comment', ' PORT = 81 # not 80'],
    ['quotes and a comment', 'PORT="81" # not "80"'],
  ])('is read with %s', ([, text]) => {
    expect(load(text!)).toMatchObject({ PORT: 81, warnings: [] });
  });

  test('keeps a quoted value as it stands', () => {
    expect(load(`PUSH_WEBHOOK_TOKEN='a#b=\${c}'\nDATABASE_URL="C:\\new\\fares.db"`)).toMatchObject({
      PUSH_WEBHOOK_TOKEN: 'a#b=${c}',
      DATABASE_URL: 'C:\\new\\fares.db',
    });
  });

  test.for([
    ['\nPUSH_WEBHOOK_TOKEN: secret', 'line 2: write NAME=value'],
    ['PUSH_WEBHOOK_TOKEN=secret#1', 'line 1: PUSH_WEBHOOK_TOKEN holds a #'],
    ['PUSH_WEBHOOK_TOKEN="secret\nHOST="::1"', 'line 1: PUSH_WEBHOOK_TOKEN needs a pair of straight quotes'],
    ['DATABASE_URL=“secret.db”', 'straight quotes'],
    ['PUSH_WEBHOOK_TOKEN=${secret}', 'names a variable'],
    ['DATABASE_URL=~/fares.db', 'DATABASE_URL must be written out'],
    ['DATABASE_URL=postgres://me:secret@127.0.0.1/fares', 'must be the path of a SQLite file'],
    ['RATE_LIMIT_PER_MINUTE=1.000', 'in digits only'],
    ['PORT=65536', 'PORT must be a whole number from 0 to 65535'],
    ['CHECK_INTERVAL_MINUTES=2h', 'must be a number of minutes'],
    ['FARE_PROVIDER_URL=localhost:9100', 'must be an http:// or https:// address'],
    [
      'FARE_PROVIDER_URI=http://secret',
      'line 1: FARE_PROVIDER_URI is not a setting. Did you mean FARE_PROVIDER_URL?',
    ],
    ['fare_provider_call_per_day=100', 'Did you mean FARE_PROVIDER_CALLS_PER_DAY?'],
    ['FARE_PROVIDER_MAX_DAYS=0', 'must be a whole number from 1 to 61'],
    ['TRUSTED_PROXIES=true', 'must list IP addresses'],
  ])('refuses %j, without quoting it', ([text, problem]) => {
    expect(() => load(text!)).toThrow(problem);
    expect(() => load(text!)).not.toThrow('secret');
  });

  test('points out lines that have no effect', () => {
    expect(load('COLOUR=red\nPORT=81\nPORT=82\nEXPO_PUBLIC_API_URL=http://127.0.0.1')).toMatchObject({
      PORT: 82,
      warnings: [
        '.env line 1: COLOUR is not a setting, and is ignored.',
        '.env line 3: PORT is set again, and this value wins.',
      ],
    });
  });

  test('and the environment may name the gateway in lower case', () => {
    const url = 'http://127.0.0.1:9100';
    expect(load(`fare_provider_url=${url}`).FARE_PROVIDER_URL).toBe(url);
    expect(load('', { fare_provider_url: url, port: '81' })).toMatchObject({
      FARE_PROVIDER_URL: url,
      PORT: 8080,
    });
  });

  test('gives way to the environment', () => {
    expect(load('PORT=81\nLOG_LEVEL=WARN', { PORT: '82' })).toMatchObject({ PORT: 82, LOG_LEVEL: 'warn' });
  });
});

test('the example file and the manual hold every setting', () => {
  const example = fileAtRoot('.env.example');
  const switchedOn = example.replace(/^#(?=\w)/gm, '');
  expect(load(example)).toEqual(load(''));
  expect(load(switchedOn)).toMatchObject({ TRUSTED_PROXIES: ['loopback'], warnings: [] });
  for (const name of SETTING_NAMES) {
    expect(switchedOn).toContain(`\n${name}=`);
    expect(fileAtRoot('docs/operating.md')).toContain(`| \`${name}\``);
  }
});
