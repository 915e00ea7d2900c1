export interface Product {
  id: string;
  nameAr: string;
  nameEn: string;
  priceText: string;
  imageUrl: string;
  waNumber: string;
  sample: boolean;
}
