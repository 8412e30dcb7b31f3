// A closed page runs nothing of its own.
export const backgroundTask = { define() {}, start: async () => false };
