export type { CopilotDraft, Topic } from './draft';
export { MAX_SENTENCE_LENGTH, parseSentence, type SentenceContext } from './parseSentence';
