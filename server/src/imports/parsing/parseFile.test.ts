import { MAX_IMPORT_ROWS, type DateOrder } from '@reading-habit/core/imports/rules';
import { parseFile } from './parseFile';

const NOW = Date.parse('2027-03-10T12:00Z');

const parseText = (text: string, dateOrder?: DateOrder) =>
  parseFile(Buffer.from(text), NOW, dateOrder);

async function parseRow(cells: Record<string, string>) {
  const row = { Title: 'Moth', ...cells };
  const values = Object.values(row).map((cell) => `"${cell.replaceAll('"', '""')}"`);
  const { records, problems } = await parseText(`${Object.keys(row)}\n${values}`);
  return { ...records[0], problems: problems.map(({ message }) => message) };
}

describe('a file as people save it', () => {
  const CLEAN =
    'Title,Author,ISBN,Date Read\nMöth,Jun Abe,0306406152,2020/10/25\nSalt,Ines Brandt,,2021/02/03\n';

  test.each([
    ['semicolons', CLEAN.replaceAll(',', ';')],
    ['tabs', CLEAN.replaceAll(',', '\t')],
    ['quoted cells after a space', CLEAN.replace(',Jun Abe', ', "Jun Abe"')],
    ['an upper-case header', CLEAN.replace(/.*/, (header) => header.toUpperCase())],
    ['mixed line ends', CLEAN.replace('\n', '\r\n').replace('25\n', '25\r')],
    ['a byte-order mark', `\uFEFF${CLEAN}`],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
    ['decomposed accents', CLEAN.normalize('NFD')],
    ['blank rows', CLEAN.replaceAll('\n', '\n\n,,,\n  \n')],
    ['a code fence', `\`\`\`csv\n${CLEAN}\`\`\``],
    ['a rule under the header', CLEAN.replace('\n', '\n-----,-----,-----,-----\n')],
    ['a repeated header', CLEAN.replace('Salt', '\uFEFFTitle,Author,ISBN,Date Read\nSalt')],
    ['a title above the header', `My "books, by title\n\nsep=,\n${CLEAN}`],
    ['an ISBN in a formula', CLEAN.replace('0306406152', '="0306406152"')],
    ['an ISBN without its leading zero', CLEAN.replace('0306406152', '306406152')],
    ['an ISBN with thousands separators', CLEAN.replace('0306406152', '"9,780,306,406,157"')],
    ['an ISBN in full exponent notation', CLEAN.replace('0306406152', '9.780306406157E+12')],
    [
      'month-first dates',
      CLEAN.replace('2020/10/25', '10/25/2020').replace('2021/02/03', '2/3/2021'),
    ],
    ['day-first dates', CLEAN.replace('2020/10/25', '25.10.20').replace('2021/02/03', '3.2.21')],
  ])('with %s equals the clean file', async (_name, content) => {
    expect(await parseFile(Buffer.from(content), NOW)).toEqual(await parseText(CLEAN));
  });
});

describe('a row of totals', () => {
  const SHEET = 'Title,Author,Pages,ISBN\nMoth,Jun Abe,120,\nSalt,Ines Brandt,300,\n';

  test.each([
    'Total,,420,',
    'TOTAL:,2 books,420 pages,',
    'Grand Total,,,',
    '2021 subtotal,,420,',
    'Average,,210,',
    '2,Total,420,',
    'Total,,=SUM(C2:C3),',
  ])('%s is reported, and is no book', async (line) => {
    expect(await parseText(SHEET + line)).toEqual({
      ...(await parseText(SHEET)),
      problems: [expect.objectContaining({ row: 3, message: expect.stringContaining('a total') })],
    });
  });

  test.each(['Total Recall,,420,', 'Sum,David Eagleman,110,', 'Total,,,0306406152', '1984,,328,'])(
    '%s is a book',
    async (line) => {
      expect(await parseText(SHEET + line)).toMatchObject({ rowCount: 3, problems: [] });
    },
  );
});

describe('a refusal names its cause', () => {
  test.each([
    ['an empty file', '', /No "Title" column/],
    ['other columns', 'Name,Price\nTea,3', /No "Title" column/],
    ['a header alone', 'Title,Author\n', /no books/],
    ['an unclosed quotation mark', 'Title,Author\nMoth,Abe\n"Salt,Brandt', /Row 2 .* never closed/],
    ['too many rows', `Title\n${'Moth\n'.repeat(MAX_IMPORT_ROWS + 1)}`, /more than 50,000 rows/],
    ['too many reads', `Title,Read Count\n${'Moth,100\n'.repeat(1001)}`, /more than 100,000 reads/],
  ])('for %s', async (_name, text, expectedMessage) => {
    await expect(parseText(text)).rejects.toThrow(expectedMessage);
  });
});

describe('dates', () => {
  test.each([
    '2021-02-03',
    '2021/2/3',
    '[2021-02-03]',
    '20210203',
    '2021-02-03T23:30:00-08:00',
    'Feb 3, 2021',
    'Wednesday, 3rd February 2021',
    '03-Feb-21',
    '2021年2月3日',
    '44230',
  ])('%s is 3 February 2021', async (text) => {
    expect((await parseRow({ 'Date Read': text })).reads).toMatchObject([
      { finishedAt: '2021-02-03' },
    ]);
  });

  test.each(['2021/02/30', '2021/02', 'last summer', '2031/01/01'])(
    '%s is reported and left blank',
    async (text) => {
      const { reads, problems } = await parseRow({ Status: 'read', 'Date Read': text });

      expect(reads).toMatchObject([{ status: 'finished', finishedAt: null }]);
      expect(problems).toEqual([expect.stringContaining(text)]);
    },
  );

  test("another column's date settles the order", async () => {
    const { reads } = await parseRow({ 'Date Read': '3/4/2021', 'Date Added': '21/1/2021' });

    expect(reads).toMatchObject([{ finishedAt: '2021-04-03' }]);
  });

  test('dates that prove both orders settle nothing', async () => {
    const { error } = await parseText('Title,Date Read\nA,21/1/2021\nB,1/21/2021\nC,3/4/2021');

    expect(error?.example).toEqual({ text: '3/4/2021', dmy: '2021-04-03', mdy: '2021-03-04' });
  });
});

describe('reads', () => {
  test.each([
    [{}, ['want']],
    [{ Status: 'Stopped Reading' }, ['dropped']],
    [{ Status: 'currently-reading', 'Read Count': '1' }, ['reading']],
    [{ Status: 'currently-reading', 'Read Count': '2' }, ['reading', 'finished']],
    [{ Status: 'to-read', 'Date Read': '2020/01/05' }, ['want', 'finished']],
    [{ Status: 'read', 'Read Count': '3.0' }, ['finished', 'finished', 'finished']],
    [{ Collections: 'Your library, Currently reading' }, ['reading']],
    [{ 'Date Started': '[2020-01-05]' }, ['reading']],
  ])('%j has the statuses %j', async (cells, expected) => {
    expect((await parseRow(cells)).reads.map(({ status }) => status)).toEqual(expected);
  });

  test('each date range is a read, and the open one is the current', async () => {
    const { reads } = await parseRow({
      'Read Status': 'paused',
      'Dates Read': '2020-01-05-2020-02-01, 2026/12/30-, 2022/08/06',
    });

    expect(reads).toMatchObject([
      { status: 'reading', startedAt: '2026-12-30', finishedAt: null },
      { status: 'finished', startedAt: null, finishedAt: '2022-08-06' },
      { status: 'finished', startedAt: '2020-01-05', finishedAt: '2020-02-01' },
    ]);
  });

  test('a format can be in full-width letters', async () => {
    expect((await parseRow({ Binding: 'Ｐａｐｅｒｂａｃｋ' })).reads[0].format).toBe('paper');
  });

  test('shelves that are no status become tags', async () => {
    const { reads } = await parseRow({
      'Exclusive Shelf': 'fiction',
      Bookshelves: 'to-read, Sea, sea',
    });

    expect(reads[0].tags).toEqual(['fiction', 'sea']);
  });

  test.each([
    ['0', null],
    ['4.0', 4],
    ['3,5', 3.5],
    ['4.25', 4.5],
    ['4/5', 4],
    ['★★★½', 3.5],
    ['9', null],
  ])('the rating %s is %s', async (text, expected) => {
    expect((await parseRow({ Rating: text })).reads[0].rating).toBe(expected);
  });
});

describe('text', () => {
  test.each([
    ['The Salt Road  (Tides, #1.5)', 'The Salt Road', { name: 'Tides', position: 1.5 }],
    ['Moth (Night, #4; Wings #1)', 'Moth', { name: 'Night', position: 4 }],
    ['Tides (Tides, #1-3)', 'Tides (Tides, #1-3)', null],
  ])('the title %s is split from its series', async (Title, title, series) => {
    expect((await parseRow({ Title })).book).toMatchObject({ title, series });
  });

  test.each([
    ['<b>Good</b> &amp; short.<br/><br/>Again!', 'Good & short.\n\nAgain!'],
    ['I <3 it,  and a<b', 'I <3 it,  and a<b'],
  ])('the review %s becomes plain text', async (Review, text) => {
    expect((await parseRow({ Review })).reads[0].notes).toEqual([{ type: 'review', text }]);
  });

  test('quotation marks in unquoted tab-separated cells are text', async () => {
    const { records } = await parseText(
      'Title\tPrimary Author\n"Moth\tAbe, Jun\n"Salt" Again\tBrandt, Ines',
    );

    expect(records.map(({ book }) => book)).toMatchObject([
      { title: '"Moth', authors: ['Jun Abe'] },
      { title: '"Salt" Again', authors: ['Ines Brandt'] },
    ]);
  });

  test('a quotation mark that runs into the next row is reported', async () => {
    const { problems } = await parseText('Title,Author\n"Moth,Abe\nSalt,"Brandt"\n');

    expect(problems).toMatchObject([{ row: 1, message: expect.stringContaining('never closed') }]);
  });

  test('invalid bytes are reported only where they are stored', async () => {
    const file = Buffer.from('Title,Subjects\nMoth,Café\nCafé,Moths', 'latin1');

    expect((await parseFile(file, NOW)).problems).toMatchObject([
      { row: 2, message: expect.stringContaining('UTF-8') },
    ]);
  });

  test.each(['utf8', 'utf16le'] as const)(
    'in %s survives the boundaries of chunks',
    async (encoding) => {
      const title = '채식📚'.repeat(50);
      const file = Buffer.from(`\uFEFFTitle\n${`${title}\n`.repeat(500)}`, encoding);

      const { records } = await parseFile(file, NOW);

      expect(records.map(({ book }) => book.title)).toEqual(Array(500).fill(title));
    },
  );

  test('an overlong list is shortened before it is parsed, and reported', async () => {
    const { reads, problems } = await parseRow({ Tags: `${'sea,'.repeat(100_000)}sky` });

    expect(reads[0].tags).toEqual(['sea']);
    expect(problems).toEqual([expect.stringContaining('5,000 characters')]);
  });

  test('an overlong title is shortened between characters, and reported', async () => {
    const { book, problems } = await parseRow({ Title: `a${'📚'.repeat(300)}` });

    expect(book.title).toBe(`a${'📚'.repeat(249)}`);
    expect(problems).toEqual([expect.stringContaining('500 characters')]);
  });
});
