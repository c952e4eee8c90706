const neverCalled = () => () => {};

/** The gateway reaches phones only. In a browser there is no token, so the feed polls. */
export const devicePush = {
  register: async () => null,
  onReceive: neverCalled,
  onOpen: neverCalled,
};
