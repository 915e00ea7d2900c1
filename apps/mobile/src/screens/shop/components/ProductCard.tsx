import type {Product} from '@wellness/core';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {Button, Card, Heading, Icon, Text} from '#/components';
import {useOrdering} from '#/hooks/shop';

export function ProductCard({product}: {product: Product}) {
  const {t} = useTranslation('shop');
  const {name, order} = useOrdering(product);
  const [pictureFailed, setPictureFailed] = useState(false);
  return (
    <Card testID="product">
      <View className="flex-row flex-wrap items-center gap-3">
        <View
          aria-hidden
          className="h-24 w-24 items-center justify-center overflow-hidden rounded-control bg-page">
          {pictureFailed ? (
            <Icon of={ShoppingBag} tone="quiet" size={28} />
          ) : (
            <Image
              source={{uri: product.imageUrl}}
              style={StyleSheet.absoluteFill}
              onError={() => setPictureFailed(true)}
            />
          )}
        </View>
        <View className="shrink grow basis-words-96 gap-0.5">
          <Heading>{name}</Heading>
          <Text weight="medium" tone="clay">
            {product.priceText}
          </Text>
          {product.sample && (
            <Text variant="caption" tone="quiet">
              {t('sample')}
            </Text>
          )}
        </View>
      </View>
      <Button
        variant="soft"
        icon={MessageCircle}
        mirror
        label={t('order')}
        onPress={order}
      />
    </Card>
  );
}
