import account from './en/account.json';
import addresses from './en/addresses.json';
import auth from './en/auth.json';
import bag from './en/bag.json';
import booking from './en/booking.json';
import catalog from './en/catalog.json';
import children from './en/children.json';
import common from './en/common.json';
import errors from './en/errors.json';
import fit from './en/fit.json';
import help from './en/help.json';
import home from './en/home.json';
import orders from './en/orders.json';
import payment from './en/payment.json';
import referrals from './en/referrals.json';
import rewards from './en/rewards.json';
import rider from './en/rider.json';

export const en = {
  account,
  addresses,
  auth,
  bag,
  booking,
  catalog,
  children,
  common,
  errors,
  fit,
  help,
  home,
  orders,
  payment,
  referrals,
  rewards,
  rider,
};
