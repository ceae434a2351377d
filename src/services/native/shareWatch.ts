import type {Unsubscribe} from '../deviceServices';

type Watch<Event> = (listener: (event: Event) => void) => Unsubscribe;

/** Runs one `watch` for any number of listeners, from the first subscription to the last unsubscription. */
export function shareWatch<Event>(watch: Watch<Event>): Watch<Event> {
  const subscriptions = new Set<{listener: (event: Event) => void}>();
  let stopWatch: Unsubscribe | undefined;

  return listener => {
    const subscription = {listener};
    subscriptions.add(subscription);
    stopWatch ??= watch(event =>
      subscriptions.forEach(current => current.listener(event)),
    );
    return () => {
      subscriptions.delete(subscription);
      if (subscriptions.size === 0) {
        stopWatch?.();
        stopWatch = undefined;
      }
    };
  };
}
