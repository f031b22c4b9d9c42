import { once } from 'node:events';
import http from 'node:http';
import axios from 'axios';
import { selectSections } from '../../src/store/serverList';
import { selectSubscriptions } from '../../src/store/selectors';
import { refreshSubscription } from '../../src/store/subscriptionRefresh';
import { addSubscriptions } from '../../src/store/subscriptions';
import { createTestStore } from './createTestStore';

/** A subscription provider on loopback, whose answer a test can replace. */
export async function startProvider() {
  const requests = [];
  let handleRequest = response => response.end();
  const server = http.createServer((request, response) => {
    requests.push(request);
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/list?token=secret-token`,
    requests,
    setHandler(handler) {
      handleRequest = handler;
    },
    serveText(body, { status = 200, headers } = {}) {
      handleRequest = response => response.writeHead(status, headers).end(body);
    },
    /** Resolves to the next request's response, which the test then writes. */
    interceptRequest() {
      return new Promise(resolve => {
        handleRequest = resolve;
      });
    },
    stop() {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  };
}

/** A store with one subscription to `provider`, after its first refresh. */
export async function createSubscribedStore(provider, fields = {}) {
  const network = { online: true, isOnline: async () => network.online };
  const { store, device } = await createTestStore({
    http: axios.create({ proxy: false }),
    network,
  });
  await store.dispatch(addSubscriptions([{ url: provider.url, ...fields }]));
  const getSubscription = () => selectSubscriptions(store.getState())[0];
  const { id } = getSubscription();
  return {
    store,
    device,
    network,
    id,
    getSubscription,
    runRefresh: () => store.dispatch(refreshSubscription(id)),
    getServerNames: () =>
      selectSections(store.getState())
        .find(section => section.id === id)
        .targets.map(server => server.name),
  };
}
