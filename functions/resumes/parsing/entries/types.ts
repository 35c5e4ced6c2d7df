/** An entry before its skills are known. Only `evidenceLines` can tie a skill to it. */
export type WithEvidence<T> = Omit<T, 'skillNames'> & { evidenceLines: string[] };
