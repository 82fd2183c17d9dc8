/** The `addListener` interface of Expo's native objects. */
export class NativeEmitter {
  subscriptions = new Set();

  addListener(eventName, listener) {
    const subscription = {eventName, listener};
    this.subscriptions.add(subscription);
    return {remove: () => this.subscriptions.delete(subscription)};
  }

  emit(eventName, payload) {
    [...this.subscriptions]
      .filter(subscription => subscription.eventName === eventName)
      .forEach(({listener}) => listener(payload));
  }
}
