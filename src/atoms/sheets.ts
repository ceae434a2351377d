import {atom} from 'jotai';
import type {RefObject} from 'react';
import type {HostInstance} from 'react-native';

type ControlRef = RefObject<HostInstance | null>;

export const openSheetCountAtom = atom(0);

export const isSheetOpenAtom = atom(get => get(openSheetCountAtom) > 0);

/** The control that was last pressed outside a sheet. */
export const sheetOpenerAtom = atom<ControlRef | null>(null);

export const recordPressAtom = atom(null, (get, set, control: ControlRef) => {
  if (!get(isSheetOpenAtom)) {
    set(sheetOpenerAtom, control);
  }
});
