import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {getCountries, getExampleNumber} from 'libphonenumber-js/max';
import mobiles from 'libphonenumber-js/mobile/examples';
import sharp from 'sharp';
import {afterAll, expect, test} from 'vitest';
import {productRoutes} from '../../src/catalogue/products';
import {productsFileSchema} from '../../src/catalogue/products/productsFile';
import {readCatalogueFile} from '../../src/catalogue/readCatalogueFile';
import {readSettings} from '../../src/settings';
import {removeFolder, scratchFolder} from '../harness';
import {serverForTest} from './servers';

const folder = await scratchFolder();
const PRODUCTS_FILE = join(folder, 'shop.json');
afterAll(() => removeFolder(folder));

const dates = {
  id: 'dates',
  nameAr: 'تمر',
  nameEn: 'Dates',
  priceText: '30 SAR',
  imageUrl: 'https://example.com/dates.jpg',
  waNumber: '447700900123',
};
const fileOf = (...products) => JSON.stringify({products}, null, 2);

test('samples are marked, use a number kept for fiction, and have PNG pictures', async () => {
  const server = await serverForTest();
  const {products} = (await server.call('GET', '/products')).body;
  expect(products).toHaveLength(4);
  for (const product of products) {
    expect(product).toMatchObject({
      sample: true,
      waNumber: expect.stringMatching(/^1\d{3}55501\d\d$/),
    });
    const {body} = await server.call('GET', product.imageUrl);
    expect(await sharp(body).metadata()).toMatchObject({
      format: 'png',
      width: 600,
    });
  }
});

test('an operator’s own pictures are served upright and small, and no other file is', async () => {
  await sharp({
    create: {width: 1600, height: 800, channels: 3, background: 'brown'},
  })
    .withMetadata({orientation: 6})
    .toFile(join(folder, 'صورة 1.jpg'));
  await writeFile(
    PRODUCTS_FILE,
    `\ufeff${fileOf(dates, {...dates, id: 2, imageUrl: 'صورة 1.jpg'})}`,
  );
  const server = await serverForTest({env: {PRODUCTS_FILE}});
  const {products} = (await server.call('GET', '/products')).body;
  expect(products[0]).toEqual({...dates, sample: false});
  const {body} = await server.call('GET', products[1].imageUrl);
  expect(await sharp(body).metadata()).toMatchObject({
    format: 'jpeg',
    width: 400,
    height: 800,
  });
  expect((await server.call('GET', '/media/products/shop.json')).status).toBe(
    404,
  );
});

test.each([
  '+44 7700 900123',
  '0044-7700-900123',
  '+44 (0)7700 900123',
  '\u202a+٤٤ ٧٧٠٠ ٩٠٠١٢٣\u202c',
  447700900123,
])('the number %j is understood', waNumber => {
  expect(productsFileSchema.parse({products: [{...dates, waNumber}]})).toEqual({
    products: [dates],
  });
});

const readNumber = waNumber =>
  productsFileSchema.safeParse({products: [{...dates, waNumber}]}).data
    ?.products[0].waNumber;

test.each([
  ['+966 050 000 0000', '966500000000'],
  ['00966 (0)50-000-0000', '966500000000'],
  ['9660500000000', '966500000000'],
  ['+20 010 0123 4567', '201001234567'],
  ['+961 3 123 456', '9613123456'],
  ['+39 06 6982 0000', '390669820000'],
])('%s loses a zero only if it is dialled locally', (typed, digits) => {
  expect(readNumber(typed)).toBe(digits);
});

test.each([
  '50 000 0000',
  '659 123 4567',
  '+966 50 000 000',
  '+966 50 000 00000',
  '+20 100 123 456',
  '9.665E+11',
  '+966 50 000 0000 / 0001',
])('the number %j is refused', typed => {
  expect(readNumber(typed)).toBeUndefined();
});

test('a mobile number of any country is read as it is printed', () => {
  for (const country of getCountries()) {
    const phone = getExampleNumber(country, mobiles);
    expect(`+${readNumber(phone.formatInternational())}`).toBe(phone.number);
  }
});

test('a file edited by hand, with a bare price, a comment and a last comma, is read', async () => {
  const product = JSON.stringify({...dates, priceText: 30});
  await writeFile(
    PRODUCTS_FILE,
    `{"products": [\r\n// On offer\r\n${product},\r\n]}`,
  );
  expect(readCatalogueFile(PRODUCTS_FILE, productsFileSchema)).toEqual({
    products: [{...dates, priceText: '30'}],
  });
});

test('pasted text becomes one line', () => {
  const pasted = {...dates, nameEn: 'Dates\r\n', priceText: '30\u00a0\tSAR'};
  expect(productsFileSchema.parse({products: [pasted]})).toEqual({
    products: [dates],
  });
});

test.each([
  [
    'a local number',
    fileOf({...dates, waNumber: '07700 900123'}),
    /country code.*products\[0\].waNumber/s,
  ],
  [
    'a missing name',
    fileOf({...dates, nameAr: undefined}),
    /products\[0\].nameAr/,
  ],
  ['UTF-16', Buffer.from(fileOf(dates), 'utf16le'), /save the file as UTF-8/],
  ['a repeated id', fileOf(dates, dates), /used twice.*products\[1\].id/s],
  [
    'a plain HTTP picture',
    fileOf({...dates, imageUrl: 'http://example.com/a.png'}),
    /https:/,
  ],
  [
    'a missing picture',
    fileOf({...dates, imageUrl: 'gone.png'}),
    /products\[0\].imageUrl.*gone.png/,
  ],
  [
    'a file that is no picture',
    fileOf({...dates, imageUrl: 'shop.json'}),
    /imageUrl.*unsupported image/,
  ],
  [
    'a missing comma',
    fileOf(dates).replace('"Dates",', '"Dates"'),
    /shop.json.*line 7/,
  ],
])('%s stops the start, with its place', async (_fault, text, message) => {
  await writeFile(PRODUCTS_FILE, text);
  await expect(productRoutes(readSettings({PRODUCTS_FILE}))).rejects.toThrow(
    message,
  );
});
