import fc from 'fast-check';
import { expect, it } from 'vitest';
import { resolveBookingLink, safeSellerLink } from './index';

const API = 'https://fares.example';

it.each([
  ['https://www.seller.example/book?to=a@b#c', 'https://www.seller.example/book?to=a@b#c', 'seller.example'],
  [' HTTPS://Seller.example:8443 ', 'https://seller.example:8443/', 'seller.example'],
  ['https://bücher.example/', 'https://xn--bcher-kva.example/', 'xn--bcher-kva.example'],
  ['/sample-seller/LHRBCN-a_1', `${API}/sample-seller/LHRBCN-a_1`, 'the sample seller'],
])('%s opens %s and names %s', (link, url, site) => {
  expect(resolveBookingLink(link, API)).toEqual({ url, site });
});

it.each([
  null,
  '',
  'javascript:alert(1)',
  'intent://book#Intent;end',
  'data:text/html,hello',
  'http://seller.example/',
  'https://user@seller.example/',
  'https://seller.example:secret@other.example/',
  'https://seller.example\\@other.example/',
  'https://sel\tler.example/',
  'https:///seller.example',
  'https:seller.example',
  'https://',
  '//seller.example/',
  '/alerts',
  '/sample-seller/../me',
])('%j is never opened', (link) => {
  expect(resolveBookingLink(link, API)).toBeNull();
});

it('refuses a link too long to be real', () => {
  expect(safeSellerLink(`https://seller.example/${'a'.repeat(9000)}`)).toBeNull();
});

it('passes only https links with no user name, and passes its own output unchanged', () => {
  const unit = fc.constantFrom(...'ab.@:/\\?#% \t\n\0＠', '%40', 'seller.example');
  const holds = fc.property(fc.string({ unit }), (rest) => {
    const link = safeSellerLink(`https://${rest}`);
    fc.pre(link !== null);
    expect(new URL(link)).toMatchObject({ protocol: 'https:', username: '', password: '' });
    expect(safeSellerLink(link)).toBe(link);
  });
  fc.assert(holds, { seed: 1, numRuns: 1000 });
});
