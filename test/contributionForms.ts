import {act, fireEvent, screen} from '@testing-library/react-native';

import {openDetail, pressControl} from './renderApp';

export async function enterText(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export async function openConfirmDetails(restroomName?: string): Promise<void> {
  await openDetail(restroomName);
  await pressControl('Confirm details');
}

export async function confirmWheelchairAccess(): Promise<void> {
  await pressControl('Yes, Is there wheelchair access?', 'radio');
  await pressControl('Send 1 answer');
}

export async function openAddRestroom(): Promise<void> {
  await pressControl(/^Add a /);
}

export async function submitRestroom(name: string): Promise<void> {
  await enterText('Name', name);
  await pressControl('Add to the map');
}

export async function openWaitingToSend(): Promise<void> {
  await pressControl('Settings');
  await pressControl(/^Waiting to send/);
}
