import type { TestReader } from './testServer';

const GOTHIC_BOOK_IDS = ['frankenstein', 'dracula', 'emma'];

/** Creates a private roadmap titled "Gothic", and returns the input that names it. */
export async function createRoadmap({ api }: TestReader, bookIds = GOTHIC_BOOK_IDS) {
  const steps = bookIds.map((bookId) => ({ bookId }));
  const { id } = await api.createRoadmap({ title: 'Gothic', steps });
  return { roadmapId: id };
}

export async function publishRoadmap(publisher: TestReader, bookIds = GOTHIC_BOOK_IDS) {
  const roadmap = await createRoadmap(publisher, bookIds);
  await publisher.api.publishRoadmap({ ...roadmap, sharePrivateBooks: true });
  return roadmap;
}
