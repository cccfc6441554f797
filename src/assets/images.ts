import type { ImageRequireSource } from 'react-native';

export const images = {
  coins: require('./images/coins.webp'),
  emptyBag: require('./images/empty-bag.webp'),
  emptyChildren: require('./images/empty-children.webp'),
  emptyLooks: require('./images/empty-looks.webp'),
  emptyOrders: require('./images/empty-orders.webp'),
  error: require('./images/error.webp'),
  footwear: require('./images/occasion-footwear.webp'),
  gems: require('./images/gems.webp'),
  offline: require('./images/offline.webp'),
  paymentSuccess: require('./images/payment-success.webp'),
  referral: require('./images/referral.webp'),
  rider: require('./images/rider.webp'),
  welcomeDungarees: require('./images/look-dungaree-days.webp'),
  welcomeLehenga: require('./images/look-rani-and-peacock.webp'),
  welcomeSherwani: require('./images/look-midnight-baraat.webp'),
} satisfies Record<string, ImageRequireSource>;

/** Keyed by occasion id. */
export const occasionImages: Record<string, ImageRequireSource> = {
  birthday: require('./images/occasion-birthday.webp'),
  everyday: require('./images/occasion-everyday.webp'),
  festive: require('./images/occasion-festive.webp'),
  footwear: images.footwear,
  going_out: require('./images/occasion-going_out.webp'),
  partywear: require('./images/occasion-partywear.webp'),
  travel: require('./images/occasion-travel.webp'),
  wedding: require('./images/occasion-wedding.webp'),
};
