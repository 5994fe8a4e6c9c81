import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import * as v from 'valibot';
import { decimalColumn, readTable, textColumn } from './readTable';

const directory = mkdtempSync(path.join(tmpdir(), 'table-'));
const filePath = path.join(directory, 'exits.csv');

afterAll(() => rmSync(directory, { recursive: true }));

function readContent(content: string | Buffer) {
  writeFileSync(filePath, content);
  return readTable(filePath, v.object({ km: decimalColumn, name: textColumn }));
}

it('gives each row its file and line', () => {
  expect(readContent('km,name\n\n1.5,Senec\n')).toEqual([
    { km: 1.5, name: 'Senec', source: `${filePath}:3` },
  ]);
});

it.each([
  ['a byte order mark', '\uFEFFkm,name\n1.5,Senec\n2,Šaľa\n'],
  ['mixed line ends', 'km,name\r\n1.5,Senec\n2,Šaľa\r\n'],
  ['capitals in the header', 'KM,Name\n1.5,Senec\n2,Šaľa'],
  ['quotes and padding', 'km, name\n"1.5", Senec \n2,"Šaľa"'],
  ['other columns', 'name,note,km\nSenec,,1.5\nŠaľa,x,2'],
  ['rows of separators', 'km,name\n1.5,Senec\n,\n2,Šaľa\n,\n'],
])('reads a table with %s', (_, content) => {
  expect(readContent(content)).toMatchObject([
    { km: 1.5, name: 'Senec' },
    { km: 2, name: 'Šaľa' },
  ]);
});

it.each([
  ['a word for a number', 'km,name\n1,Senec\nn/a,Trnava', ':3: column "km"'],
  ['a quoted decimal comma', 'km,name\n"1,5",Senec', ':2: column "km"'],
  ['an unquoted decimal comma', 'km,name\n1,5,Senec', ':2: Invalid Record Length'],
  ['a missing cell', 'km,name\n1,Senec\n2', ':3: Invalid Record Length'],
  ['an empty cell', 'km,name\n1,', ':2: column "name": the value is empty'],
  ['an unclosed quote', 'km,name\n1,"Senec', ':2: Quote Not Closed'],
  ['a control character', 'km,name\n1,Se\0nec', ':2: column "name": the value contains a control'],
  ['Latin-1 text', Buffer.from('km,name\n1,Kúty', 'latin1'), ':2: column "name": the file is not'],
  ['semicolons', 'km;name\n1;Senec', ':1: the comma-separated header has no column "km"'],
  ['a repeated column', 'km,name,km\n1,Senec,2', ':1: column "km" occurs twice'],
  ['only a header', 'km,name\n', ':1: the table has no data rows'],
  ['no content', '', ':1: the table has no data rows'],
])('names the file and line of %s', (_, content, expectedMessage) => {
  expect(() => readContent(content)).toThrow(`${filePath}${expectedMessage}`);
});
