import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as after } from 'node:timers/promises';
import type { Route } from '@kwian/core/contract/common/route';
import { allRoutes } from '@kwian/core/contract/routes';

const LOOPBACK = '127.0.0.1';

// After a reset, Chromium would repeat the request by itself.
const GATEWAY_TIMEOUT =
  'HTTP/1.1 504 Gateway Timeout\r\nContent-Length: 0\r\nConnection: close\r\n\r\n';

const API_ROOTS = new Set([
  'socket.io',
  ...allRoutes.map(route => route.path.split('/')[1]),
]);

/** A real phone holds the app's own files, so requests for them get through whatever the link does. */
function asksForAppFile(chunk: Buffer): boolean | undefined {
  const root = /^[A-Z]+ \/([^/? ]*)\S* HTTP/.exec(
    chunk.toString('latin1'),
  )?.[1];
  return root === undefined ? undefined : !API_ROOTS.has(root);
}

/** A TCP proxy on loopback that stands for the mobile network between a phone and the market. */
export class BadLink {
  private readonly server = createServer();
  private readonly sockets = new Set<Socket>();
  private fault: 'none' | 'cut' | 'silent' = 'none';
  private delayMs = 0;
  private requestToLeaveUnanswered: RegExp | undefined;

  /** Resolves to the origin that leads through the link to `target`. */
  async open(target: string): Promise<string> {
    const port = Number(new URL(target).port);
    this.server.on('connection', phone =>
      this.relay(phone, connect(port, LOOPBACK)),
    );
    await once(this.server.listen(0, LOOPBACK), 'listening');
    return `http://${LOOPBACK}:${(this.server.address() as AddressInfo).port}`;
  }

  /** Holds everything back by this much, in each direction. */
  delay(ms: number): void {
    this.delayMs = ms;
  }

  /** Resets every connection, and each new one. */
  cut(): void {
    this.fault = 'cut';
    this.sockets.forEach(socket => socket.destroy());
  }

  /** Loses everything without a word. A connection that has lost bytes stays dead, and looks open. */
  goSilent(): void {
    this.fault = 'silent';
  }

  /** The next request for `route` reaches the market, whose answer is replaced by a gateway's error. */
  loseNextAnswer({ method, path }: Route): void {
    const pathPattern = path.replace(/:\w+/g, '[^/ ]+');
    this.requestToLeaveUnanswered = new RegExp(`^${method} ${pathPattern}[ ?]`);
  }

  mend(): void {
    this.fault = 'none';
  }

  async close(): Promise<void> {
    this.cut();
    await once(this.server.close(), 'close');
  }

  private relay(phone: Socket, market: Socket): void {
    let carriesAppFile = false;
    let isDead = false;
    let losesAnswer = false;

    const passes = (): boolean => {
      const fault = carriesAppFile ? 'none' : this.fault;
      if (fault === 'cut') phone.destroy();
      isDead ||= fault === 'silent';
      return !isDead && fault === 'none';
    };

    const forward = (from: Socket, to: Socket): void => {
      let line: Promise<unknown> = Promise.resolve();
      const inTurn = (step: () => unknown): void => {
        line = Promise.all([line, after(this.delayMs)]).then(step);
      };
      this.sockets.add(from);
      from.on('data', chunk => {
        if (losesAnswer && from === market) {
          market.destroy();
          phone.end(GATEWAY_TIMEOUT);
        } else if (passes()) inTurn(() => to.write(chunk));
      });
      from.on('error', () => from.destroy());
      from.on('close', () => {
        this.sockets.delete(from);
        if (!isDead) inTurn(() => to.end());
      });
    };

    phone.on('data', chunk => {
      carriesAppFile = asksForAppFile(chunk) ?? carriesAppFile;
      if (this.requestToLeaveUnanswered?.test(chunk.toString('latin1'))) {
        this.requestToLeaveUnanswered = undefined;
        losesAnswer = true;
      }
    });
    forward(phone, market);
    forward(market, phone);
  }
}
