// Rebuilds the bundled time zones after an update of moment-timezone: npx tsx scripts/build-zones.ts
// The package itself is 60 KB gzipped against 7 KB for this, and its small build ends in 2031.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import moment from 'moment-timezone';
import { ROOT } from './paths';

const FROM = Date.UTC(2015, 0);
const TO = Date.UTC(2100, 0);
const MINUTE_MS = 60_000;

/** The first offset, then for each change the minutes since the last one (or since 1970) and the new offset. */
function ruleOf({ untils, offsets }: moment.MomentZone): string {
  const first = untils.findIndex((until) => until > FROM);
  const rule = [-offsets[first]!];
  let previous = 0;
  for (let index = first; untils[index]! < TO; index++) {
    if (offsets[index + 1] === offsets[index]) continue;
    rule.push((untils[index]! - previous) / MINUTE_MS, -offsets[index + 1]!);
    previous = untils[index]!;
  }
  return rule.join(' ');
}

const namesByRule = new Map<string, string[]>();
for (const name of moment.tz.names()) {
  const rule = ruleOf(moment.tz.zone(name)!);
  namesByRule.set(rule, [...(namesByRule.get(rule) ?? []), name]);
}
const zones = [...namesByRule].map(([rule, names]) => ({ names: names.join(' '), rule }));
writeFileSync(
  join(ROOT, 'packages/core/src/dates/zones.generated.json'),
  JSON.stringify({ version: moment.tz.dataVersion, zones }),
);
