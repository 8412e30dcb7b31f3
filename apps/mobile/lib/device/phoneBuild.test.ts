import { createRequire } from 'node:module';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import app from '../../app.json';

const require = createRequire(import.meta.url);

it("every alternate icon's Android alias takes the link scheme, since choosing one disables the main activity", async () => {
  const {
    withAndroidManifestUpdate,
  } = require('../../../../node_modules/expo-alternate-app-icons/plugin/build/android/withAndroidManifestUpdate');
  const config = withAndroidManifestUpdate(structuredClone(app.expo), ['Mint', 'Azure']);
  const application = { $: { 'android:name': '.MainApplication' } } as any;
  await config.mods.android.manifest({
    ...config,
    modRequest: {},
    modResults: { manifest: { application: [application] } },
  });
  const schemesOf = (alias: any) =>
    alias['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']));
  expect(application['activity-alias'].map(schemesOf)).toEqual([[app.expo.scheme], [app.expo.scheme]]);
});

describe("the server's address", () => {
  function bundling(platform: string, dev: boolean, address?: string) {
    vi.stubEnv('EXPO_PUBLIC_API_URL', address);
    onTestFinished(() => void vi.unstubAllEnvs());
    const { resolveRequest } = require('../../metro.config.js').resolver;
    return () => resolveRequest({ dev, resolveRequest: () => 'resolved' }, 'react', platform);
  }

  it.for([['ios'], ['android'], ['ios', ''], ['android', 'fares.example']])(
    'is required by a release build: %j',
    ([platform, address]) => expect(bundling(platform!, false, address)).toThrow('needs EXPO_PUBLIC_API_URL'),
  );

  it.for([
    ['ios', false, 'https://fares.example/'],
    ['android', true, undefined],
    ['web', false, undefined],
    [null, false, undefined],
  ] as const)('is given or not needed: %j', ([platform, dev, address]) =>
    expect(bundling(platform, dev, address)()).toBe('resolved'),
  );
});
