import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { beforeAll, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { packagePath } from '../../src/core/paths';
import { useApp } from '../support/app';
import { fileForm, picture } from '../support/client';

const app = useApp();
let operator;
beforeAll(async () => void (operator = await app.operator()));

const send = (file: string | Uint8Array, query = '') =>
  operator.post(`/admin/products/import${query}`, fileForm(Buffer.from(file), 'sheet'));
const preview = (file) => send(file, '?dryRun=true');
const stored = async (sku: string) => (await operator.ok.get(`/admin/products?q=${sku}`)).items[0];
const xlsx = (rows) => writeExcelFile(rows).toBuffer();

const HEADER = 'sku,title,category,price,stock,option,extraPrice';
const KOREAN = ['상품코드', '상품명', '카테고리', '판매가', '재고', '옵션', '추가금액'];
const ROWS = [
  ['00201', '빨대 컵', 'feeding', 25000, 40, '200 ml', 0],
  ['00201', '빨대 컵', 'feeding', 25000, 25, '300 ml', 2000],
  ['00202', '똠양 뷁 턱받이', 'clothes', 9900, 120, null, null],
];
const lines = (separator = ',', rows = ROWS) => rows.map((row) => row.join(separator)).join('\n');
const CLEAN = `${HEADER}\n${lines()}\n`;
const EXPECTED = [
  {
    sku: '00201',
    title: '빨대 컵',
    category: 'feeding',
    price: 25000,
    stock: 65,
    options: ['200 ml', '300 ml'],
  },
  { sku: '00202', title: '똠양 뷁 턱받이', category: 'clothes', price: 9900, stock: 120, options: [] },
];

describe('a file as people save it gives the clean file’s products', () => {
  test.each([
    ['clean', () => CLEAN],
    ['Korean Excel', () => iconv.encode(`${KOREAN}\n${lines()}`.replaceAll('\n', '\r\n'), 'cp949')],
    [
      'Excel’s Unicode text',
      () => iconv.encode(`${KOREAN.join('\t')}\n${lines('\t')}`, 'utf16le', { addBOM: true }),
    ],
    [
      'a mark, semicolons and capitals',
      () => `\ufeff${HEADER.toUpperCase().replaceAll(',', ';')}\n${lines(';').replaceAll('25000', '25,000')}`,
    ],
    ['a title, empty rows and a total', () => `1월 입고, 2차\n\n${HEADER}\n,,,\n${lines()}\n\n합계,,,,185`],
    ['25,000원', () => CLEAN.replaceAll('25000', '"25,000원"')],
    ['₩25,000', () => CLEAN.replaceAll('25000', '" ₩25,000 "')],
    [
      'columns in another order',
      () =>
        lines(
          ',',
          [HEADER.split(','), ...ROWS].map((row) => row.toReversed()),
        ),
    ],
    [
      'Korean only far down',
      () => iconv.encode(`${HEADER}\n${',,,,,,\n'.repeat(40_000)}${lines()}`, 'cp949'),
    ],
    ['a Mac’s split syllables', () => `${KOREAN}\n${lines()}`.normalize('NFD')],
    ['category names', () => CLEAN.replaceAll('feeding', 'Feeding').replace('clothes', '의류')],
    [
      'category names as typed',
      () => CLEAN.replaceAll('feeding', 'ｆｅｅｄｉｎｇ').replace('clothes', 'clothes.'),
    ],
    ['xlsx', () => xlsx([['1월 입고'], [], KOREAN, ...ROWS])],
    ['merged cells', () => xlsx([KOREAN, ROWS[0], [null, null, null, null, 25, '300 ml', 2000], ROWS[2]])],
  ])('%s', async (_form, file) => {
    expect((await preview(await file())).body).toMatchObject({ created: 2, updated: 0, preview: EXPECTED });
  });

  // These samples are not part of the project; the test runs where a copy lies beside it.
  const samples = packagePath('../shared/samples');
  test.runIf(existsSync(samples))('the client’s samples', async () => {
    for (const name of readdirSync(samples)) {
      const { body } = await preview(readFileSync(`${samples}/${name}`));
      expect(
        body.preview.map(({ sku, title, stock }) => `${sku} ${title} ${stock}`),
        name,
      ).toEqual(['00101 배앓이 방지 젖병 세트 65', '00102 똠방 턱받이 120', '00103 Organic cotton bear 15']);
    }
  });
});

describe('what could be misread is refused, with its row and its cause', () => {
  test.each([
    ['A,Cup,play,25.000,1,,', 'not clearly a whole number'],
    ['A,Cup,play,25,500,1,,', 'more cells than the header'],
    ['A,Cup,play,0,1,,', 'price: Enter at least 1'],
    ['A,Cup,play,100,-1,,', 'stock:'],
    ['A,,play,100,1,,', 'title: This is required'],
    ['8.80123E+12,Cup,play,100,1,,', 'Format the column as text'],
    ['00202,Cup,play,100,1,,', 'Row 4 has the same SKU'],
    ['00201,빨대 컵,feeding,26000,1,400 ml,0', 'price: It differs from row 2'],
    ['A,"Cup,play,100,1,,', 'quotation mark'],
  ])('%s', async (row, cause) => {
    const { status, body } = await send(`${CLEAN}${row}\n`);
    expect({ status, ...body }).toMatchObject({
      status: 400,
      errors: [{ row: 5, detail: expect.stringContaining(cause) }],
    });
    expect(await stored('00201')).toBeUndefined();
  });

  test('cells that the spreadsheet turned into a date or a padded number', async () => {
    const date = { value: new Date('2027-03-06'), type: Date, format: 'm-d' };
    const { body } = await send(
      await xlsx([
        KOREAN,
        ['A', 'Hat', 'clothes', 100, 1, date],
        [{ value: 7, format: '00000' }, 'Bib', 'clothes', 100, 1],
      ]),
    );
    expect(body.errors.map(({ row }) => row)).toEqual([2, 3]);
  });

  test('a missing column, a picture and an empty file', async () => {
    expect((await send('sku,title,price\n1,a,2')).body.errors[0].detail).toBe(
      'The header row lacks: category, stock.',
    );
    expect([(await send(await picture())).status, (await send('')).status]).toEqual([400, 400]);
  });
});

test('a preview saves nothing; a second sheet changes prices and leaves stock alone', async () => {
  await preview(CLEAN);
  expect(await stored('00201')).toBeUndefined();
  expect((await send(CLEAN)).body).toMatchObject({ created: 2, updated: 0 });
  const { id } = await stored('00201');
  await operator.ok.patch(`/admin/products/${id}`, { description: 'Typed by hand' });

  const second = `${HEADER}\n00201,새 컵,feeding,27000,999,300 ml,3000\n00201,새 컵,feeding,27000,7,400 ml,4000\n00202,턱받이,clothes,9000,999,,`;
  expect((await send(second)).body).toMatchObject({ created: 0, updated: 2 });
  expect(await app.guest.ok.get(`/products/${id}`)).toMatchObject({
    title: '새 컵',
    price: 27000,
    description: 'Typed by hand',
    options: [
      { label: '200 ml', stock: 40 },
      { label: '300 ml', stock: 25, extraPrice: 3000 },
      { label: '400 ml', stock: 7 },
    ],
  });
  expect(await stored('00202')).toMatchObject({ price: 9000, stock: 120, active: true });
  await app.expectCleanBooks();
});

test('a sheet cannot undercut a deal, lose a SKU’s zeros or drop counted stock', async () => {
  await send(`${HEADER}\n0071,Hat,clothes,10000,5,,\n0072,Cap,clothes,10000,5,,`);
  const deal = {
    dealPrice: 8000,
    startsAt: '2027-01-01T00:00:00Z',
    endsAt: '2028-01-01T00:00:00Z',
    perUserLimit: 1,
  };
  await operator.ok.post('/admin/deals', { ...deal, productId: (await stored('0071')).id });
  const { body } = await send(
    `${HEADER}\n0071,Hat,clothes,8000,5,,\n72,Cap,clothes,10000,5,,\n0072,Cap,clothes,10000,5,S,\nNEW,Mitts,clothes,100,1,,`,
  );
  expect(body.errors.map(({ detail }) => detail)).toEqual(
    [/below the list price/, /SKU 0072/, /without options/].map((cause) => expect.stringMatching(cause)),
  );
  expect(await stored('NEW')).toBeUndefined();
});

test('20,000 rows are taken, and more are refused', async () => {
  const many = (count: number) =>
    `${HEADER}\n${Array.from({ length: count }, (_, n) => `BULK${n},Toy ${n},play,1000,1,,`).join('\n')}`;
  expect((await send(many(20_001))).status).toBe(413);
  expect((await send(many(20_000))).body.created).toBe(20_000);
});

test('a small workbook that would fill the memory is refused', async () => {
  const parts = unzipSync(await xlsx([KOREAN]));
  const sheet = strFromU8(parts['xl/worksheets/sheet1.xml']);
  const withSheet = (xml: string) =>
    zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(xml) }, { level: 1 });
  const farCorner = sheet.replace(
    '</sheetData>',
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
  );
  expect((await send(withSheet(farCorner))).status).toBe(413);
  expect((await send(withSheet(sheet + ' '.repeat(101 * 2 ** 20)))).status).toBe(413);
});

test('the template has the header in the operator’s language, and its empty cells are text', async () => {
  const { bytes } = await operator.get('/admin/products/import/template', undefined, {
    'accept-language': 'ko',
  });
  expect((await send(bytes)).body.errors[0].detail).toBe('There are no products under the header row.');
  const parts = unzipSync(bytes);
  expect(strFromU8(parts['xl/sharedStrings.xml'])).toContain('상품코드');
  expect(strFromU8(parts['xl/styles.xml'])).toContain('formatCode="@"');
  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).toMatch(/<c r="A1000" s="\d+"/);
});

test('the operator log lists an import, and not its preview', async () => {
  const latest = async () => (await operator.ok.get('/admin/log?limit=1')).items[0];
  const [file, before] = [`${HEADER}\nLOG1,Bib,feeding,5000,3,,`, await latest()];
  expect((await preview(file)).body.created).toBe(1);
  expect(await latest()).toEqual(before);
  await send(file);
  expect(await latest()).not.toEqual(before);
  expect((await latest()).action).toBe('POST /admin/products/import');
});
