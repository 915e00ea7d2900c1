import {dirname, resolve} from 'node:path';
import type {Product} from '@wellness/core';
import {Router} from 'express';
import {contentPath} from '../../paths';
import {isProduction, type Settings} from '../../settings';
import {readCatalogueFile} from '../readCatalogueFile';
import {openPicture, type Picture} from './pictures';
import {isHosted, productsFileSchema} from './productsFile';

const SAMPLES_FILE = contentPath('products', 'samples.json');

async function loadShop(settings: Settings) {
  const file = settings.PRODUCTS_FILE ?? SAMPLES_FILE;
  const sample = file === SAMPLES_FILE;
  const listed =
    sample && isProduction(settings)
      ? []
      : readCatalogueFile(file, productsFileSchema).products;

  const products: Product[] = listed.map(product => ({...product, sample}));
  const pictures = new Map<string, Picture>();
  for (const [index, product] of products.entries()) {
    if (isHosted(product.imageUrl)) continue;
    const picture = await openPicture(
      resolve(dirname(file), product.imageUrl),
    ).catch((error: Error) => {
      throw new Error(`${file}: products[${index}].imageUrl: ${error.message}`);
    });
    const name = `${product.id}.${picture.format}`;
    pictures.set(name, picture);
    product.imageUrl = `/media/products/${name}`;
  }
  return {products, pictures};
}

export async function productRoutes(settings: Settings): Promise<Router> {
  const {products, pictures} = await loadShop(settings);
  return Router()
    .get('/products', (_request, response) => {
      response.json({products});
    })
    .get('/media/products/:name', async (request, response, next) => {
      const picture = pictures.get(request.params.name);
      if (!picture) return next();
      const bytes = await picture.bytes();
      response
        .type(picture.format)
        .set('Cache-Control', 'public, max-age=3600')
        .send(bytes);
    });
}
