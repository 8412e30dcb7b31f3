import { existsSync, readFileSync } from 'node:fs';
import { closest, distance } from 'fastest-levenshtein';
import { messageOf, OperatorError } from './errors';

const ASSIGNMENT = /^(?:export\s+)?([A-Za-z_]\w*)\s*=(.*)$/;
const QUOTED = /^\s*(["'`])(.*?)\1\s*(?:#.*)?$/;

/** In a name this long, a slip of two letters is no other program's setting. */
const LONG_NAME = 13;

export type Environment = Record<string, string | undefined>;

interface EnvLine {
  number: number;
  name: string;
  value: string;
}

// A refusal never quotes the line, which may hold a token.
function readLine(text: string, number: number): EnvLine {
  const refusal = (problem: string) => new OperatorError(`.env line ${number}: ${problem}.`);
  const [, name, rest = ''] = ASSIGNMENT.exec(text) ?? [];
  if (!name) throw refusal('write NAME=value, or start a comment with #');
  const [, quote, quoted] = QUOTED.exec(rest) ?? [];
  const value = quoted ?? rest.replace(/\s#.*/, '').trim();
  if (!quote && /^["'`“”‘’]/.test(value)) throw refusal(`${name} needs a pair of straight quotes, or none`);
  if (!quote && value.includes('#')) throw refusal(`${name} holds a #, so put its value in quotes`);
  if (quote !== "'" && value.includes('${'))
    throw refusal(`${name} names a variable, and none is expanded. Write the value out`);
  return { number, name: name.toUpperCase(), value };
}

/** Node's own `parseEnv` skips or cuts what it cannot read, and a lost line would mean sample fares. */
const parseEnvFile = (text: string): EnvLine[] =>
  text
    .split(/\r\n?|\n/)
    .map((line) => line.trim())
    .flatMap((line, index) => (line === '' || line.startsWith('#') ? [] : readLine(line, index + 1)));

/** A file's values for the settings in `names`. Losing a line could mean sample fares, or calls with no limit. */
export function settingsInFile(
  text: string,
  names: readonly string[],
  warn: (line: string) => void,
): Environment {
  const values: Environment = {};
  for (const { number, name, value } of parseEnvFile(text)) {
    // The app's build reads the same file.
    if (name.startsWith('EXPO_')) continue;
    const where = `.env line ${number}: ${name}`;
    const meant = closest(name, names);
    if (name === meant) {
      if (values[name]) warn(`${where} is set again, and this value wins.`);
      values[name] = value;
    } else if (distance(name, meant) <= (meant.length >= LONG_NAME ? 2 : Number(meant.includes('_')))) {
      throw new OperatorError(`${where} is not a setting. Did you mean ${meant}?`);
    } else warn(`${where} is not a setting, and is ignored.`);
  }
  return values;
}

/** Names that can only be ours count in any case. Others, such as `port`, may be another program's. */
export function settingsInEnvironment(environment: Environment): Environment {
  const ours = Object.entries(environment).filter(([name]) => /^(fare_provider|push_webhook)_/i.test(name));
  return { ...Object.fromEntries(ours.map(([name, value]) => [name.toUpperCase(), value])), ...environment };
}

export function readEnvText(): string {
  if (!existsSync('.env')) return '';
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync('.env'));
  } catch (error) {
    throw new OperatorError(`Cannot read .env, which must be UTF-8 text: ${messageOf(error)}`);
  }
}
