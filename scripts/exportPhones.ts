import { exportApp } from './expo';

const PLATFORMS = ['--platform', 'ios', '--platform', 'android'];
// More workers would only compete with the checks that run beside this one.
const LEAST_WORK = ['--no-bytecode', '--no-minify', '--max-workers', '1'];

// The phone bundles catch imports that only the web accepts. They are never run, so any address will do.
await exportApp([...PLATFORMS, ...LEAST_WORK, '--output-dir', 'dist/phones'], {
  EXPO_PUBLIC_API_URL: 'https://fares.example',
});
console.log('The iOS and Android bundles export.');
