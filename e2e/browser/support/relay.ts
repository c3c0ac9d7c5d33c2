import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * The wire between a browser and a stand-in, which can be cut. Chromium's offline mode is not
 * enough: after a reload it can deliver a request while telling the page that it failed.
 */
export async function openRelay(standInUrl: string) {
  const { hostname, port } = new URL(standInUrl);
  const connections = new Set<Socket>();
  let isCut = false;

  const server = createServer({ noDelay: true }, (browser) => {
    if (isCut) return browser.destroy();
    connections.add(browser);
    const standIn = connect({ host: hostname, port: Number(port), noDelay: true });
    pipeline(browser, standIn, browser, () => connections.delete(browser));
  });
  await once(server.listen(0, hostname), 'listening');

  function setCut(cut: boolean) {
    isCut = cut;
    if (cut) connections.forEach((connection) => connection.destroy());
  }

  return {
    url: `http://${hostname}:${(server.address() as AddressInfo).port}`,
    setCut,
    close() {
      setCut(true);
      server.close();
    },
  };
}

export type Relay = Awaited<ReturnType<typeof openRelay>>;
