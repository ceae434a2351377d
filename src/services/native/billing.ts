import {Linking, Platform} from 'react-native';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type ProductOrSubscription,
  type Purchase as StorePurchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'react-native-iap';

import type {Plan} from '@/models/apiTypes';

import type {BillingService, Purchase, PurchaseResult} from '../BillingService';
import {logFailure} from './logFailure';

/** The same in both stores. The server's product id settings must match. */
const PRODUCT_IDS: Record<Plan, string> = {
  yearly: 'alcove_plus_yearly',
  monthly: 'alcove_plus_monthly',
};
const PLANS: readonly Plan[] = ['yearly', 'monthly'];

const STATUS_BY_ERROR_CODE: Record<string, 'cancelled' | 'pending'> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
};

function isSubscription({productId}: StorePurchase): boolean {
  return Object.values(PRODUCT_IDS).includes(productId);
}

async function getProducts(): Promise<ProductOrSubscription[]> {
  await initConnection();
  return (
    (await fetchProducts({skus: Object.values(PRODUCT_IDS), type: 'subs'})) ??
    []
  );
}

/** Play lists a base plan as the offer that has no introductory phase. */
function findBasePlan(product: ProductOrSubscription | undefined) {
  return product?.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

/** Active and pending subscriptions, newest first. */
async function getSubscriptions(): Promise<StorePurchase[]> {
  await initConnection();
  const storePurchases = await getAvailablePurchases({
    onlyIncludeActiveItemsIOS: true,
  });
  return storePurchases
    .filter(isSubscription)
    .sort((first, second) => second.transactionDate - first.transactionDate);
}

async function openCheckout(sku: string): Promise<void> {
  const products = await getProducts();
  const offerToken = findBasePlan(
    products.find(({id}) => id === sku),
  )?.offerTokenAndroid;
  await requestPurchase({
    type: 'subs',
    request: {
      apple: {sku},
      google: {
        skus: [sku],
        subscriptionOffers: offerToken ? [{sku, offerToken}] : [],
      },
    },
  });
}

export function createBillingService(): BillingService {
  // StoreKit may sign a transaction anew for each query, so a receipt cannot always be looked up again.
  const storePurchasesByReceipt = new Map<string, StorePurchase>();

  /** Returns null until the purchase is paid. */
  function recordPurchase(storePurchase: StorePurchase): Purchase | null {
    const {purchaseState, purchaseToken: receipt} = storePurchase;
    if (purchaseState !== 'purchased' || !receipt) {
      return null;
    }
    storePurchasesByReceipt.set(receipt, storePurchase);
    return {store: Platform.OS === 'ios' ? 'appStore' : 'playStore', receipt};
  }

  function toResult(storePurchase: StorePurchase): PurchaseResult {
    const purchase = recordPurchase(storePurchase);
    return purchase ? {status: 'purchased', purchase} : {status: 'pending'};
  }

  async function getCurrentPurchase(): Promise<Purchase | null> {
    return (await getSubscriptions()).map(recordPurchase).find(Boolean) ?? null;
  }

  /** The library reports the outcome through its listeners, not through `requestPurchase`. */
  function buyProduct(sku: string): Promise<PurchaseResult> {
    const listeners: Array<{remove: () => void}> = [];
    return new Promise<PurchaseResult>((resolve, reject) => {
      listeners.push(
        purchaseUpdatedListener(storePurchase => {
          if (isSubscription(storePurchase)) {
            resolve(toResult(storePurchase));
          }
        }),
        purchaseErrorListener(({code, message}) => {
          const status = code && STATUS_BY_ERROR_CODE[code];
          if (status) {
            resolve({status});
          } else {
            reject(
              new Error(`purchase of ${sku} failed with ${code}: ${message}`),
            );
          }
        }),
      );
      openCheckout(sku).catch(reject);
    }).finally(() => listeners.forEach(listener => listener.remove()));
  }

  return {
    async getOffers() {
      const products = await getProducts();
      return PLANS.flatMap(plan => {
        const product = products.find(({id}) => id === PRODUCT_IDS[plan]);
        const localizedPrice = (findBasePlan(product) ?? product)?.displayPrice;
        return localizedPrice ? [{plan, localizedPrice}] : [];
      });
    },
    async buy(plan) {
      // Play would sell the second plan to a subscriber of the first, and charge for both.
      const [ownedSubscription] = await getSubscriptions();
      return ownedSubscription
        ? toResult(ownedSubscription)
        : buyProduct(PRODUCT_IDS[plan]);
    },
    async restore() {
      await initConnection();
      await restorePurchases();
      return getCurrentPurchase();
    },
    current: getCurrentPurchase,
    async acknowledge({receipt}) {
      const storePurchase =
        (await getSubscriptions()).find(
          ({purchaseToken}) => purchaseToken === receipt,
        ) ?? storePurchasesByReceipt.get(receipt);
      if (
        !storePurchase ||
        ('isAcknowledgedAndroid' in storePurchase &&
          storePurchase.isAcknowledgedAndroid)
      ) {
        return;
      }
      await finishTransaction({purchase: storePurchase, isConsumable: false});
    },
    watchPurchases(listener) {
      const subscription = purchaseUpdatedListener(storePurchase => {
        const purchase =
          isSubscription(storePurchase) && recordPurchase(storePurchase);
        if (purchase) {
          listener(purchase);
        }
      });
      initConnection().catch(logFailure('initConnection'));
      return () => subscription.remove();
    },
    async openSubscriptionSettings() {
      if (Platform.OS === 'ios') {
        await deepLinkToSubscriptions();
      } else {
        // The library's link needs a product id, which a lapsed subscriber lacks.
        await Linking.openURL(
          'https://play.google.com/store/account/subscriptions',
        );
      }
    },
  };
}
