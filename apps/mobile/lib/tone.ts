/** What a piece of text means, which the theme turns into a colour. */
export type Tone = 'text' | 'muted' | 'accent' | 'warning' | 'danger';
