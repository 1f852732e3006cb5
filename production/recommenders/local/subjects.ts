/** A catalogue that is built from readers' shelves lists these pairs together. The earlier is right. */
const CONTRADICTIONS: [leadingSubject: string, contradictedPattern: RegExp][] = [
  ['fiction', /^(non.?fiction|(auto)?biography|memoirs?|history|poetry|plays)$/],
  ['non fiction', /^(historical |literary )?fiction$/],
  // A book that is merely old is often shelved as historical.
  ['classics', /^(historical .*|victorian)$/],
];

/** Returns the subjects in lower case, without those that an earlier one contradicts. */
export function listCredibleSubjects(subjects: string[]): string[] {
  const credibleSubjects: string[] = [];
  for (const subject of subjects.map((name) => name.toLowerCase())) {
    const isContradicted = CONTRADICTIONS.some(
      ([leadingSubject, pattern]) =>
        credibleSubjects.includes(leadingSubject) && pattern.test(subject),
    );
    if (!isContradicted) credibleSubjects.push(subject);
  }
  return credibleSubjects;
}
