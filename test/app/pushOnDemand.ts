/** A `PushGateway` whose messages the test emits, as if the user had tapped them. */
export function pushOnDemand() {
  const listeners = new Set();
  const open = (message) =>
    listeners.forEach((listener) => listener({ body: '', title: '', ...message }, true));
  return {
    emitDuress: (id) =>
      open({ kind: 'alert', priority: 'high', subject: { id, type: 'deployment' } }),
    emitOffer: (id) => open({ kind: 'offer', priority: 'normal', subject: { id, type: 'offers' } }),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    register: async () => 'test-device',
    send: jest.fn(async () => undefined),
  };
}
