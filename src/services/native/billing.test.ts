import {Platform} from 'react-native';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type ProductSubscriptionAndroid,
  type PurchaseAndroid,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type SubscriptionOffer,
} from 'react-native-iap';

import {getLatestCall} from '../../../test/native/getLatestCall';
import {createBillingService} from './billing';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap');

const PURCHASE = {store: 'playStore', receipt: 'token'} as const;
const removeListener = jest.fn();

/** Each price is one pricing phase. */
function createOffer(
  id: string,
  ...prices: [string, ...string[]]
): SubscriptionOffer {
  const pricingPhaseList = prices.map(formattedPrice => ({
    formattedPrice,
    billingCycleCount: 0,
    billingPeriod: 'P1M',
    priceAmountMicros: '0',
    priceCurrencyCode: 'AUD',
    recurrenceMode: 1,
  }));
  return {
    id,
    offerTokenAndroid: id,
    displayPrice: prices[0],
    price: 0,
    type: 'introductory',
    pricingPhasesAndroid: {pricingPhaseList},
  };
}

function createProduct(id: string, price: string): ProductSubscriptionAndroid {
  return {
    id,
    type: 'subs',
    platform: 'android',
    title: id,
    nameAndroid: id,
    description: '',
    currency: 'AUD',
    displayPrice: 'Free',
    subscriptionOffers: [
      createOffer('trial', 'Free', price),
      createOffer('base', price),
    ],
  };
}

function createStorePurchase(
  fields: Partial<PurchaseAndroid> = {},
): PurchaseAndroid {
  return {
    id: '1',
    productId: 'alcove_plus_yearly',
    purchaseState: 'purchased',
    purchaseToken: 'token',
    store: 'google',
    quantity: 1,
    isAutoRenewing: true,
    transactionDate: 0,
    ...fields,
  };
}

function emitPurchase(fields?: Partial<PurchaseAndroid>) {
  getLatestCall(purchaseUpdatedListener)[0](createStorePurchase(fields));
}

function emitError(code: ErrorCode) {
  getLatestCall(purchaseErrorListener)[0]({code, message: 'store message'});
}

function buyYearlyPlan(emitOutcome: () => void) {
  jest.mocked(requestPurchase).mockImplementation(async () => {
    emitOutcome();
    return [];
  });
  return createBillingService().buy('yearly');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(initConnection).mockResolvedValue(true);
  jest.mocked(getAvailablePurchases).mockResolvedValue([]);
  jest
    .mocked(fetchProducts)
    .mockResolvedValue([
      createProduct('alcove_plus_monthly', '$3'),
      createProduct('alcove_plus_yearly', '$20'),
    ]);
  jest
    .mocked(purchaseUpdatedListener)
    .mockReturnValue({remove: removeListener});
  jest.mocked(purchaseErrorListener).mockReturnValue({remove: removeListener});
});

it('offers the recurring price of each plan, yearly first', async () => {
  expect(await createBillingService().getOffers()).toEqual([
    {plan: 'yearly', localizedPrice: '$20'},
    {plan: 'monthly', localizedPrice: '$3'},
  ]);
});

it('requests the base plan of the product', async () => {
  await buyYearlyPlan(emitPurchase);
  const sku = 'alcove_plus_yearly';
  expect(requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: {
      apple: {sku},
      google: {skus: [sku], subscriptionOffers: [{sku, offerToken: 'base'}]},
    },
  });
});

it.each([
  ['android', 'playStore'],
  ['ios', 'appStore'],
] as const)(
  'returns the purchase token as the receipt on %s',
  async (platform, store) => {
    jest.replaceProperty(Platform, 'OS', platform);
    expect(await buyYearlyPlan(emitPurchase)).toEqual({
      status: 'purchased',
      purchase: {store, receipt: 'token'},
    });
  },
);

it('reports an unpaid purchase as pending', async () => {
  expect(
    await buyYearlyPlan(() => emitPurchase({purchaseState: 'pending'})),
  ).toEqual({status: 'pending'});
});

it.each([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
])('maps the error %s to %s', async (code, status) => {
  expect(await buyYearlyPlan(() => emitError(code))).toEqual({status});
});

it('rejects when the purchase fails', async () => {
  await expect(
    buyYearlyPlan(() => emitError(ErrorCode.NetworkError)),
  ).rejects.toThrow('network-error');
});

it('removes both listeners after a purchase', async () => {
  await buyYearlyPlan(emitPurchase);
  expect(removeListener).toHaveBeenCalledTimes(2);
});

it('sells no second subscription', async () => {
  jest.mocked(getAvailablePurchases).mockResolvedValue([createStorePurchase()]);
  expect(await createBillingService().buy('monthly')).toEqual({
    status: 'purchased',
    purchase: PURCHASE,
  });
  expect(requestPurchase).not.toHaveBeenCalled();
});

it.each([
  ['restore', 1],
  ['current', 0],
] as const)(
  '%s synchronizes with the store account %i times',
  async (method, expectedCount) => {
    jest
      .mocked(getAvailablePurchases)
      .mockResolvedValue([createStorePurchase()]);
    expect(await createBillingService()[method]()).toEqual(PURCHASE);
    expect(restorePurchases).toHaveBeenCalledTimes(expectedCount);
  },
);

it.each([
  [false, 1],
  [true, 0],
])(
  'with isAcknowledgedAndroid %s, finishes the transaction %i times',
  async (isAcknowledgedAndroid, expectedCount) => {
    jest
      .mocked(getAvailablePurchases)
      .mockResolvedValue([createStorePurchase({isAcknowledgedAndroid})]);
    await createBillingService().acknowledge(PURCHASE);
    expect(finishTransaction).toHaveBeenCalledTimes(expectedCount);
  },
);

it('reports a pending purchase only once it is paid', () => {
  const listener = jest.fn();
  createBillingService().watchPurchases(listener);
  emitPurchase({purchaseState: 'pending'});
  emitPurchase();
  expect(listener.mock.calls).toEqual([[PURCHASE]]);
});
