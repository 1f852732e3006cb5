import { SYNC_LIMITS } from '@reading-habit/core/log/contract';
import { MAX_NOTE_LENGTH, MAX_NOTES_PER_BOOK, MAX_TAGS } from '@reading-habit/core/records/fields';
import { createEntryChange, createNoteChange } from '../../support/logRows';
import { setUpTestServer } from '../../support/setUpTestServer';

const server = setUpTestServer();

const RECORD_FIELDS = {
  rating: 3.5,
  tags: ['book club', '小説'],
  format: 'audiobook' as const,
  audioLengthMinutes: 754,
  audioPositionMinutes: 95,
};

/** Returns a function that syncs rows of a new reader, whose log has one entry. */
async function createSyncer() {
  const { api } = await server.createReader();
  await api.syncLog({ cursor: 0, entries: [createEntryChange(RECORD_FIELDS)] });
  return (request: object = {}) => api.syncLog({ cursor: 0, ...request });
}

test('an entry keeps its rating, tags, format and audiobook position', async () => {
  const syncRows = await createSyncer();

  expect((await syncRows()).entries).toMatchObject([RECORD_FIELDS]);
});

test.each([
  ['rating', 0],
  ['rating', 3.25],
  ['rating', 5.5],
  ['tags', [' ']],
  ['tags', ['a\0b']],
  ['tags', Array.from({ length: MAX_TAGS + 1 }, (_, index) => String(index))],
  ['format', 'scroll'],
  ['audioLengthMinutes', 0],
  ['audioPositionMinutes', 1.5],
])('an entry with an invalid %s is rejected, naming the field (case %#)', async (field, value) => {
  const syncRows = await createSyncer();

  const response = await syncRows({
    entries: [createEntryChange({ [field]: value, updatedAt: 2 })],
  });

  expect(response.rejected).toMatchObject([{ message: expect.stringContaining(field) }]);
  expect(response.entries).toMatchObject([RECORD_FIELDS]);
});

test('deleting an entry empties its tags', async () => {
  const syncRows = await createSyncer();

  const { entries } = await syncRows({
    entries: [createEntryChange({ deleted: true, updatedAt: 2 })],
  });

  expect(entries[0].tags).toEqual([]);
});

describe('a book with the maximum number of notes', () => {
  const notes = Array.from({ length: MAX_NOTES_PER_BOOK }, () => createNoteChange());
  let syncRows: Awaited<ReturnType<typeof createSyncer>>;
  beforeAll(async () => {
    syncRows = await createSyncer();
    for (let start = 0; start < notes.length; start += 100) {
      await syncRows({ notes: notes.slice(start, start + 100) });
    }
  });

  test('rejects a new note', async () => {
    const { rejected } = await syncRows({ notes: [createNoteChange()] });

    expect(rejected).toMatchObject([{ code: 'limit_exceeded' }]);
  });

  test('accepts an edit of its last note', async () => {
    const { rejected } = await syncRows({
      notes: [{ ...notes.at(-1), text: 'New', updatedAt: 2 }],
    });

    expect(rejected).toEqual([]);
  });
});

test('a review of the maximum length is stored whole', async () => {
  const syncRows = await createSyncer();
  const note = createNoteChange({ type: 'review', text: '読'.repeat(MAX_NOTE_LENGTH) });

  const { notes } = await syncRows({ notes: [note] });

  expect(notes).toEqual([{ ...note, page: null, deleted: false }]);
});

test.each([
  ['no text', { text: ' ' }, 'invalid_input'],
  ['too much text', { text: 'a'.repeat(MAX_NOTE_LENGTH + 1) }, 'invalid_input'],
  ['page 0', { page: 0 }, 'invalid_input'],
  ['a book that is not in the log', { bookId: 'unknown' }, 'not_found'],
])('a note with %s is rejected', async (_name, fields, code) => {
  const syncRows = await createSyncer();

  const response = await syncRows({ notes: [createNoteChange(fields)] });

  expect(response).toMatchObject({ notes: [], rejected: [{ kind: 'notes', code }] });
});

test('deleting a note empties its text', async () => {
  const syncRows = await createSyncer();
  const note = createNoteChange();
  await syncRows({ notes: [note] });

  const { notes } = await syncRows({ notes: [{ ...note, deleted: true, updatedAt: 2 }] });

  expect(notes).toMatchObject([{ text: '', deleted: true }]);
});

test("a note with another reader's note id leaves that note unchanged", async () => {
  const [syncOwnerRows, syncOtherRows] = [await createSyncer(), await createSyncer()];
  const note = createNoteChange();
  await syncOwnerRows({ notes: [note] });

  await syncOtherRows({ notes: [{ ...note, text: 'Replaced', updatedAt: 2 }] });

  expect((await syncOwnerRows()).notes).toMatchObject([note]);
});

test('rows past the limit of notes in a response arrive with the next page', async () => {
  const syncRows = await createSyncer();
  const notes = Array.from({ length: SYNC_LIMITS.maxResponseNotes + 1 }, () => createNoteChange());
  const goal = { id: '2027', bookCount: 24, updatedAt: 1 };

  const firstPage = await syncRows({ notes, goals: [goal] });
  const secondPage = await syncRows({ cursor: firstPage.cursor });

  expect(firstPage).toMatchObject({ hasMore: true, notes: notes.slice(0, -1), goals: [] });
  expect(secondPage).toMatchObject({ hasMore: false, notes: notes.slice(-1), goals: [goal] });
});

test.each([{ id: 'next year' }, { bookCount: 0 }])('a goal with %j is rejected', async (fields) => {
  const syncRows = await createSyncer();

  const response = await syncRows({
    goals: [{ id: '2027', bookCount: 24, updatedAt: 1, ...fields }],
  });

  expect(response).toMatchObject({ goals: [], rejected: [{ code: 'invalid_input' }] });
});
