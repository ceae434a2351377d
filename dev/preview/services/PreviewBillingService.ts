import dayjs from 'dayjs';
import {createJSONStorage} from 'jotai/utils';

import {type StorageKey, writeStoredValue} from '@/atoms/storage';
import type {Entitlement, Plan} from '@/models/apiTypes';
import type {Purchase} from '@/services/BillingService';

import {
  createFakePurchase,
  FakeBillingService,
} from '../../../test/FakeBillingService';
import {watchControls} from '../controls/controlStore';
import type {ControlState, ControlStore} from '../controls/PreviewControls';
import {browserStorage} from './browserStorage';

interface StoreAccount {
  subscription: ControlState['subscription'];
  purchase: Purchase | null;
}

const ACCOUNT_STORAGE_KEY = 'preview.storeAccount';
const EMPTY_ACCOUNT: StoreAccount = {subscription: 'none', purchase: null};

/** The server knows a subscriber by install id, so that goes with the entitlement. */
const SUBSCRIBER_KEYS: StorageKey[] = ['entitlement', 'installId', 'purchase'];

const accountStorage = createJSONStorage<StoreAccount>(() => localStorage);
const readAccount = () =>
  accountStorage.getItem(ACCOUNT_STORAGE_KEY, EMPTY_ACCOUNT);
const writeAccount = (account: StoreAccount) =>
  accountStorage.setItem(ACCOUNT_STORAGE_KEY, account);

/** A store account that follows the controls and survives reloads. */
export class PreviewBillingService extends FakeBillingService {
  constructor(private readonly store: ControlStore) {
    super();
    this.activePurchase = readAccount().purchase;
    watchControls(
      store,
      ['isAirplaneMode', 'nextPurchaseResult', 'subscription'],
      state => {
        this.isStoreReachable = !state.isAirplaneMode;
        this.nextPurchaseResult = state.nextPurchaseResult;
        if (state.subscription !== readAccount().subscription) {
          this.changeSubscription(state.subscription);
        }
      },
    );
  }

  async buy(plan: Plan) {
    const result = await super.buy(plan);
    if (result.status === 'purchased') {
      writeAccount({subscription: 'active', purchase: result.purchase});
      this.store.setState({subscription: 'active'});
    }
    return result;
  }

  private changeSubscription(subscription: ControlState['subscription']) {
    if (subscription === 'none') {
      // No store event undoes a subscription's history, so the app restarts without it.
      writeAccount(EMPTY_ACCOUNT);
      SUBSCRIBER_KEYS.forEach(key => browserStorage.remove(key));
      window.location.reload();
      return;
    }
    const active = subscription === 'active';
    const expiry = active ? dayjs().add(1, 'year') : dayjs().subtract(1, 'day');
    const purchase = createFakePurchase('yearly', expiry.valueOf());
    const entitlement: Entitlement = {
      active,
      plan: 'yearly',
      expiresAt: expiry.toISOString(),
    };
    writeAccount({subscription, purchase});
    // With this stored, the app launches in the chosen state, even offline.
    writeStoredValue(browserStorage, 'entitlement', entitlement);
    this.emitPurchase(purchase);
  }
}
