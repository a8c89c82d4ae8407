/** The phone's side of the network. Requests made for other residents always get through. */
export const network = { isOffline: false };

const signalsOfApp = new WeakSet();

/** The app gives each of its requests a controller, which tells them from the tests' own. */
class AppAbortController extends nodeNetwork.AbortController {
  constructor() {
    super();
    signalsOfApp.add(this.signal);
  }
}

async function fetchFromPhone(address, options) {
  if (network.isOffline && signalsOfApp.has(options?.signal))
    throw new TypeError('Network request failed');
  return nodeNetwork.fetch(address, options);
}

/** Node cannot read a phone's files, so an upload sends a small photo of its own. */
class PhotoRequest {
  status = 0;
  upload = {};
  open() {}
  setRequestHeader(_name, value) {
    this.token = value.replace('Bearer ', '');
  }
  async send() {
    if (!network.isOffline) {
      this.upload.onprogress({ loaded: 1, total: 2 });
      const { uploadPhoto } = await import('./server');
      Object.assign(this, { status: 201, responseText: JSON.stringify(await uploadPhoto(this)) });
    }
    this.onloadend();
  }
}

export function connectNetwork() {
  const globals = {
    ...nodeNetwork,
    fetch: fetchFromPhone,
    AbortController: AppAbortController,
    XMLHttpRequest: PhotoRequest,
  };
  for (const [name, value] of Object.entries(globals)) {
    Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
  }
}
