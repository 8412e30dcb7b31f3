export type { CopilotDraft } from './draft';
export { MAX_SENTENCE_LENGTH, parseSentence } from './parseSentence';
