import { exportApp } from './expo';

// The phone bundles catch imports that only the web accepts.
await exportApp([
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--output-dir',
  'dist/phones',
]);
console.log('The iOS and Android bundles export.');
