import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { keyLink, readKey } from './keyLink';

it('reads the key of any link, however it was pasted', () => {
  const wrappings = [
    (link: string) => link,
    (link: string) => `  ${link}\n`,
    (link: string) => `My alerts: <${link}>.`,
    (link: string) => link.replace('#', '%23'),
    (link: string) => link.split('#')[1]!,
  ];
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 32, maxLength: 32 }),
      fc.constantFrom(...wrappings),
      (bytes, wrap) => {
        const key = Buffer.from(bytes).toString('base64url');
        expect(readKey(wrap(keyLink('https://fares.example', key)))).toBe(key);
      },
    ),
    { seed: 9 },
  );
});

it.for([
  '',
  'hello',
  'https://fares.example/app/join',
  'https://fares.example/app/join#short',
  'https://fares.example',
])('finds no key in "%s"', (pasted) => expect(readKey(pasted)).toBeNull());
