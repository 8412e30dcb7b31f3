import { existsSync, readFileSync } from 'node:fs';
import { messageOf, OperatorError } from './errors';

const ASSIGNMENT = /^(?:export\s+)?([A-Za-z_]\w*)\s*=(.*)$/;
const QUOTED = /^\s*(["'`])(.*?)\1\s*(?:#.*)?$/;

export interface EnvLine {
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
  return { number, name, value };
}

/** Node's own `parseEnv` drops or cuts what it cannot read, and a lost line would mean sample fares. */
export const parseEnvFile = (text: string): EnvLine[] =>
  text
    .split(/\r\n?|\n/)
    .map((line) => line.trim())
    .flatMap((line, index) => (line === '' || line.startsWith('#') ? [] : readLine(line, index + 1)));

export function readEnvText(): string {
  if (!existsSync('.env')) return '';
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync('.env'));
  } catch (error) {
    throw new OperatorError(`Cannot read .env, which must be UTF-8 text: ${messageOf(error)}`);
  }
}
