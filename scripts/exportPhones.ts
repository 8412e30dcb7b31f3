import { exportApp } from './expo';

// The phone bundles catch imports that only the web accepts. They are never run, so any address will do.
await exportApp(
  ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', 'dist/phones'],
  {
    EXPO_PUBLIC_API_URL: 'https://fares.example',
  },
);
console.log('The iOS and Android bundles export.');
