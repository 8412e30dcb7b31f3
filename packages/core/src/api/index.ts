/** The shapes that the server answers with. The app imports only their types. */
export * from './accounts';
export * from './alerts';
export * from './browse';
export * from './drops';
export * from './errors';
export * from './events';
export * from './handoff';
export * from './health';
export * from './sync';
