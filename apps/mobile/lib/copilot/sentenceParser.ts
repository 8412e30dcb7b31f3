import type { CopilotDraft, SentenceContext } from '@fpt/core/copilot';

export interface LoadedParser {
  /** Does the slow part of a first sentence, before one is typed. */
  warmUp(): void;
  parse(text: string, context: SentenceContext): CopilotDraft;
}

/** Reads an alert from a sentence, on the device. */
export interface SentenceParser {
  isSupported: boolean;
  load(): Promise<LoadedParser>;
}

export const sentenceParser: SentenceParser = {
  isSupported: process.env.EXPO_PUBLIC_COPILOT !== 'off',
  load: async () => (await import('./ruleParser')).ruleParser,
};
