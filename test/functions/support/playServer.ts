import { once } from 'node:events';
import { createServer } from 'node:http';

const PURCHASE_PATH = /^products\/([^/]+)\/tokens\/([^/:]+)(:acknowledge)?$/;

/** Starts a loopback server with the three Google Play Developer API methods that the verifier calls. */
export async function startPlayServer(packageName) {
  const pathPrefix = `/androidpublisher/v3/applications/${packageName}/purchases/`;
  const purchasesByToken = new Map();
  const voidedTokens = [];
  /** An HTTP status to fail with, by method name. */
  const failures = new Map();

  /** Serves one token a page, so that a client must paginate. */
  function listVoidedPurchases(pageToken) {
    const index = Number(pageToken ?? 0);
    return {
      voidedPurchases: voidedTokens
        .slice(index, index + 1)
        .map(purchaseToken => ({ purchaseToken })),
      tokenPagination:
        index + 1 < voidedTokens.length ? { nextPageToken: String(index + 1) } : undefined,
    };
  }

  function routeRequest({ pathname, searchParams }) {
    const path = pathname.replace(pathPrefix, '');
    if (path === 'voidedpurchases') {
      return [200, listVoidedPurchases(searchParams.get('token'))];
    }
    const [, productId, token, acknowledgeSuffix] = PURCHASE_PATH.exec(path) ?? [];
    const purchase = purchasesByToken.get(token);
    const failureStatus = failures.get(acknowledgeSuffix ? 'acknowledge' : 'get');
    if (failureStatus || !purchase || purchase.productId !== productId) {
      const code = failureStatus ?? 400;
      return [code, { error: { code, message: 'The request failed.' } }];
    }
    if (acknowledgeSuffix) {
      purchase.acknowledgementState = 1;
      return [200, {}];
    }
    return [200, purchase];
  }

  const server = createServer((request, response) => {
    const [status, body] = routeRequest(new URL(request.url, 'http://127.0.0.1'));
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const rootUrl = `http://127.0.0.1:${server.address().port}/`;
  return {
    rootUrl,
    purchasesByToken,
    voidedTokens,
    failures,
    close: () => once(server.close(), 'close'),
  };
}
