import {expect, it} from 'vitest';

import {readCsvRows} from '../../src/imports/tables/readCsvRows.js';
import {getCell} from '../../src/imports/tables/tableRow.js';
import {writeTemporaryFile} from '../support/temporaryFiles.js';

const COLUMNS = ['id', 'site_name'];

async function readRows(content: string | Buffer) {
  const rows = [];
  for await (const row of readCsvRows(
    writeTemporaryFile('sites.csv', content),
    COLUMNS,
  )) {
    rows.push({...row, values: COLUMNS.map(column => getCell(row, column))});
  }
  return rows;
}

it.each([
  ['a byte order mark', '\ufeff"id","site_name"\n"1","Café, east"\n'],
  ['semicolons', 'id;site_name\n1;Café, east\n'],
  ['tabs', 'id\tsite_name\n1\tCafé, east\n'],
  ['CR line ends', 'id,site_name\r1,"Café, east"\r'],
  ['mixed line ends', 'id,site_name\r\n1,"Café, east"\n'],
  ['no final line end', 'id,site_name\n1,"Café, east"'],
  ['other header spelling and order', 'Site Name,ID\n"Café, east",1\n'],
  ['empty rows', 'id,site_name\n\n,\n1,"Café, east"\n,\n'],
  [
    'a title above the header',
    'Sites; "final" export\n\nid,site_name\n1,"Café, east"\n',
  ],
  ['a no-break space', 'id,site_name\n1,"Café,\u00a0east"\n'],
])('reads a file with %s', async (_description, content) => {
  expect(await readRows(content)).toMatchObject([
    {values: ['1', 'Café, east'], parseError: undefined},
  ]);
});

it('locates a row by its first line', async () => {
  const rows = await readRows(
    'id,site_name\r\n1,"North\r\ngate"\r\n\r\n2,Pier\r\n',
  );

  expect(rows.map(row => row.location)).toEqual(['line 2', 'line 5']);
});

it('marks a row that has more fields than the header', async () => {
  expect(await readRows('id,site_name\n1,Café, east\n')).toMatchObject([
    {parseError: "field count differs from the header's 2"},
  ]);
});

it.each([
  ['is empty', ''],
  ['missing: site_name', 'id,title\n1,Pier\n'],
  ['more than one column named id', 'id,site_name,ID\n1,Pier,2\n'],
  ['is not UTF-8', Buffer.from('id,site_name\n1,Café east\n', 'latin1')],
  ['line 3, has 1 of 2 fields', 'id,site_name\n1,Pier\n2'],
])('refuses a file with the message %j', async (expectedMessage, content) => {
  await expect(readRows(content)).rejects.toThrow(expectedMessage);
});
