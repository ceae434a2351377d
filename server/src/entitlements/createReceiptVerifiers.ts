import type {Settings} from '../settings.js';
import {createAppStoreVerifier} from './appStoreVerifier.js';
import {createPlayStoreVerifier} from './playStoreVerifier.js';
import type {ReceiptVerifiers} from './ReceiptVerifier.js';

export function createReceiptVerifiers({
  appStore,
  playStore,
}: Settings): ReceiptVerifiers {
  return {
    appStore: appStore && createAppStoreVerifier(appStore),
    playStore: playStore && createPlayStoreVerifier(playStore),
  };
}
