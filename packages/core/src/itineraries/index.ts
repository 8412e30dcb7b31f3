export * from './bookingLink';
export * from './names';
export * from './notices';
export * from './offer';
export * from './timeline';
export * from './wording';
