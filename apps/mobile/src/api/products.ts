import type {Product} from '@wellness/core';
import {http, mediaUrl} from './http';

export async function fetchProducts(): Promise<Product[]> {
  const {data} = await http.get<{products: Product[]}>('/products', {
    anonymous: true,
  });
  return data.products.map(product => ({
    ...product,
    imageUrl: mediaUrl(product.imageUrl),
  }));
}
