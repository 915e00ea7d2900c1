import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {useTranslation} from 'react-i18next';
import {
  Card,
  EmptyState,
  Loading,
  Notice,
  OfflineBanner,
  Screen,
} from '#/components';
import {useOnline} from '#/hooks/connection';
import {failureCode} from '#/hooks/feedback';
import {useProducts} from '#/hooks/shop';
import {ProductCard} from './components/ProductCard';

function Shelves() {
  const {t} = useTranslation(['shop', 'common']);
  const online = useOnline();
  const {data: products, error, refetch} = useProducts();
  const retry = {label: t('common:retry'), onPress: refetch};

  if (!online) return <OfflineBanner message={t('offline')} />;
  if (failureCode(error) === 'offline')
    return <OfflineBanner message={t('offline')} action={retry} />;
  if (error) return <Notice message={t('failed')} action={retry} />;
  if (!products) return <Loading />;
  if (products.length === 0) {
    return (
      <Card>
        <EmptyState
          icon={ShoppingBag}
          title={t('empty')}
          message={t('emptyHint')}
        />
      </Card>
    );
  }
  return (
    <>
      {products.some(({sample}) => sample) && <Notice message={t('samples')} />}
      {products.map(product => (
        <ProductCard key={product.id} product={product} />
      ))}
    </>
  );
}

export function ShopScreen() {
  const {t} = useTranslation('shop');
  return (
    <Screen title={t('title')}>
      <Shelves />
    </Screen>
  );
}
