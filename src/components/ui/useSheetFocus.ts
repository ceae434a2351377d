import {useStore} from 'jotai';
import {type ComponentRef, useEffect, useRef, useState} from 'react';

import {
  isSheetOpenAtom,
  openSheetCountAtom,
  sheetOpenerAtom,
} from '@/atoms/sheets';
import {useServices} from '@/services/ServicesContext';

import type {Text} from './Text';

/** Counts the sheet while it is open, and moves the screen reader's focus into it and back. */
export function useSheetFocus(isOpen: boolean) {
  const {screenReader} = useServices();
  const store = useStore();
  const titleRef = useRef<ComponentRef<typeof Text>>(null);
  const hasFocusRef = useRef(false);
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (isOpen) {
      store.set(openSheetCountAtom, count => count + 1);
      return () => store.set(openSheetCountAtom, count => count - 1);
    }
  }, [isOpen, store]);

  // A swipe ends the animation before `isOpen` changes, and a button does the reverse.
  useEffect(() => {
    if (isOpen && isShown && titleRef.current) {
      hasFocusRef.current = true;
      screenReader.moveFocus(titleRef.current);
    } else if (!isOpen && !isShown && hasFocusRef.current) {
      hasFocusRef.current = false;
      const opener = store.get(sheetOpenerAtom)?.current;
      if (opener && !store.get(isSheetOpenAtom)) {
        screenReader.moveFocus(opener);
      }
    }
  }, [isOpen, isShown, screenReader, store]);

  return {
    titleRef,
    /** Reports the end of the opening or closing animation. */
    setIsShown,
  };
}
