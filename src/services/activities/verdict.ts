/** What the app makes of a child's drop or answer. */
export type Verdict = 'right' | 'wrong';
