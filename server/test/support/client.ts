import type { RefusalBody } from '@kwian/core/contract/common/refusal';
import {
  fillPath,
  type Route,
  type RouteInput,
  type RouteOutput,
} from '@kwian/core/contract/common/route';
import {
  authRoutes,
  type Login,
  type Session,
} from '@kwian/core/contract/members/auth';
import type { Language } from '@kwian/core/language';
import { SESSION_IDLE_MS } from '../../src/members/users/sessions';
import { systemClock, type Clock } from '../../src/platform/clock';

export interface Reply {
  readonly status: number;
  readonly headers: Headers;
  /** Parsed JSON, the bytes of any other type, or undefined for no content. */
  readonly body: unknown;
}

export interface Sending {
  /** FormData and strings go as they are, anything else as JSON. */
  readonly body?: unknown;
  readonly headers?: Record<string, string>;
}

type Refused = RefusalBody & { status: number };

export class RefusedError extends Error {
  constructor(
    route: Route,
    readonly refusal: Refused,
  ) {
    super(`${route.method} ${route.path}: ${JSON.stringify(refusal)}`);
  }
}

type Input<R extends Route> =
  object extends RouteInput<R>
    ? [input?: RouteInput<R>]
    : [input: RouteInput<R>];

type Output<R extends Route> = R extends { produces: string }
  ? Buffer
  : RouteOutput<R>;

function pathOf(route: Route, input: RouteInput<Route>): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(input.query ?? {})) {
    if (value !== undefined) query.set(name, `${value as string}`);
  }
  return fillPath(route, input.params) + (query.size ? `?${query}` : '');
}

async function readReply(response: Response): Promise<Reply> {
  const { status, headers } = response;
  const bytes = Buffer.from(await response.arrayBuffer());
  if (bytes.length === 0) return { status, headers, body: undefined };
  const isJson = headers.get('content-type')?.startsWith('application/json');
  return { status, headers, body: isJson ? JSON.parse(String(bytes)) : bytes };
}

const refusedBy = ({ status, body }: Reply): Refused => ({
  status,
  ...(body as RefusalBody),
});

/** One user of any Kwian server. Like the app, it renews an expired token and tries again. */
export class Client {
  language: Language = 'en';
  private signedIn?: { session: Session; login?: Login; at: number };

  constructor(
    /** Read at every call, so that clients follow a server that restarts on another port. */
    readonly server: { readonly url: string },
    private readonly clock: Clock = systemClock,
  ) {}

  get session(): Session {
    if (!this.signedIn) throw new Error('This client has not signed in');
    return this.signedIn.session;
  }

  get userId(): string {
    return this.session.user.id;
  }

  get email(): string {
    return this.session.user.email;
  }

  use(session: Session, login = this.signedIn?.login): this {
    this.signedIn = { session, login, at: this.clock.now() };
    return this;
  }

  async signUp(body: Login & { invitationCode?: string }): Promise<this> {
    return this.use(await this.call(authRoutes.signup, { body }), body);
  }

  async signIn(body: Login): Promise<this> {
    return this.use(await this.call(authRoutes.login, { body }), body);
  }

  /** The answer, checked against the contract. A refusal throws a RefusedError. */
  async call<R extends Route>(
    route: R,
    ...[input]: Input<R>
  ): Promise<Output<R>> {
    const reply = await this.send(route, input);
    if (reply.status >= 400) throw new RefusedError(route, refusedBy(reply));
    route.response?.parse(reply.body);
    return reply.body as Output<R>;
  }

  /** The refusal of a call that must fail. Its input is untyped, so that it can be bad. */
  async refusal(route: Route, input?: RouteInput<Route>): Promise<Refused> {
    const reply = await this.send(route, input);
    if (reply.status >= 400) return refusedBy(reply);
    throw new Error(`${route.method} ${route.path} was not refused`);
  }

  /** The reply, whatever its status. */
  async send(route: Route, input: RouteInput<Route> = {}): Promise<Reply> {
    const { body, idempotencyKey } = input;
    const attempt = (): Promise<Reply> =>
      this.request(route.method, pathOf(route, input), {
        body,
        headers: idempotencyKey ? { 'idempotency-key': idempotencyKey } : {},
      });
    const reply = await attempt();
    const expired = reply.status === 401 && route.access !== 'public';
    return expired && (await this.renew()) ? attempt() : reply;
  }

  /** One request with the current token, never renewed. Header names are lower case. */
  async request(
    method: string,
    path: string,
    { body, headers }: Sending = {},
  ): Promise<Reply> {
    const isForm = body instanceof FormData;
    const token = this.signedIn?.session.accessToken;
    const response = await fetch(this.server.url + path, {
      method,
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
      headers: {
        'accept-language': this.language,
        ...(!isForm && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    return readReply(response);
  }

  /** Gets new tokens. False if the session was ended, as opposed to left idle. */
  async renew(): Promise<boolean> {
    if (!this.signedIn) return false;
    const { session, login, at } = this.signedIn;
    const reply = await (login && this.clock.now() - at >= SESSION_IDLE_MS
      ? this.send(authRoutes.login, { body: login })
      : this.send(authRoutes.refresh, {
          body: { refreshToken: session.refreshToken },
        }));
    if (reply.status === 200) this.use(reply.body as Session);
    return reply.status === 200;
  }
}
