/** Android's HTTP client. It sends what the bundle asks of its API to the device's server. */
export function createNetworking(device, emit) {
  const calls = new Map();

  async function exchange(method, url, headers, body, signal) {
    if (!device.network.isConnected) throw new Error('Unable to resolve host');
    const { pathname, search } = new URL(url);
    const address = device.serverUrl + pathname + search;
    const send = () => fetch(address, { method, headers, body, signal });
    const route = `${method} ${pathname}`;
    device.requests.push(route);
    const meddle = device.meddlers.get(route) ?? device.meddlers.get('*');
    const response = await (meddle?.(send) ?? send());
    return { response, text: await response.text() };
  }

  async function sendRequest(method, url, id, headers, body, ...options) {
    const [, , timeoutMs] = options;
    const call = new AbortController();
    calls.set(id, call);
    const tell = (event, ...details) =>
      call.signal.aborted || emit(event, [id, ...details]);
    function end(fault, hasTimedOut = false) {
      tell('didCompleteNetworkResponse', fault, hasTimedOut);
      call.abort();
    }
    if (timeoutMs) setTimeout(end, timeoutMs, 'timeout', true).unref();
    device.requestsUnderWay += 1;
    await exchange(method, url, headers, body.string, call.signal).then(
      ({ response, text }) => {
        const received = Object.fromEntries(response.headers);
        tell('didReceiveNetworkResponse', response.status, received, url);
        tell('didReceiveNetworkData', text);
        end(null);
      },
      (fault) => end(fault.message)
    );
    device.requestsUnderWay -= 1;
  }

  return { sendRequest, abortRequest: (id) => calls.get(id).abort() };
}
