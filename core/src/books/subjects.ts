const NON_FICTION_PATTERN = /^(non.?fiction|(auto)?biography|memoirs?)$/i;

export function hasNonFictionSubject(subjects: string[]): boolean {
  return subjects.some((subject) => NON_FICTION_PATTERN.test(subject));
}
