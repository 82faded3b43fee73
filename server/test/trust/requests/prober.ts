import { accountRoutes } from '@kwian/core/contract/admin/account';
import { refusalSchema } from '@kwian/core/contract/common/refusal';
import { fillPath, type Route } from '@kwian/core/contract/common/route';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { REFUSAL_CODES } from '@kwian/core/contract/refusals/codes';
import { expect } from 'vitest';
import type { Client, Reply, Sending } from '../../support/client';
import { ACCESS, labelOf } from './accessMatrix';
import { exampleOf } from './examples';
import type { Example } from './makers';
import type { Stage } from './stage';

type Request = Sending & { path: string; query: string };
export type Spoiler = (example: Example) => Partial<Request>;

// Sound first items, so that spoiling one field of a list leaves the rest acceptable.
const withFirstItems = (body = {}) => ({
  measurements: [{ parameter: 'moisture', value: 13 }],
  documents: [{ kind: 'rice_licence', url: body.idDocUrl }],
  ...body,
});

const ONCE_PER_SESSION: Route[] = [
  authRoutes.changePassword,
  accountRoutes.requestDeletion,
];

const THAI = /[ก-๙]{3}/;
const checkedWordings = new Set<string>();

export function expectWorded(english: unknown, thai: unknown) {
  const [en, th] = [english, thai].map(body => refusalSchema.parse(body));
  const textsOf = ({ message, fields = {} }) => [
    message,
    ...Object.values(fields),
  ];
  expect(REFUSAL_CODES).toContain(en.code);
  expect(th.code).toBe(en.code);
  for (const text of textsOf(th)) expect(text).toMatch(THAI);
  for (const text of textsOf(en)) {
    expect(text).toMatch(/[a-z]{2}/);
    expect(text).not.toMatch(THAI);
  }
  expect([...textsOf(en), ...textsOf(th)].join()).not.toMatch(
    /undefined|NaN|\[object/,
  );
}

/** Sends one route's example, spoiled in one way at a time, as somebody who may call it. */
export class Prober {
  private example: Example;
  private caller: Client;
  private isUsed = false;

  constructor(
    private readonly route: Route,
    private readonly stage: Stage,
  ) {}

  async send(label: string, spoil: Spoiler): Promise<Reply> {
    let reply = await this.ask(spoil, 'en');
    // An earlier success may have used up the order, the code or the name.
    if (
      this.isUsed &&
      reply.status >= 400 &&
      reply.body.code !== 'invalid_input'
    ) {
      await this.prepare();
      reply = await this.ask(spoil, 'en');
    }

    expect.soft(reply.status, label.slice(0, 80)).toBeLessThan(500);
    if (reply.status < 400) {
      this.route.response?.parse(reply.body);
      this.isUsed = true;
    } else if (!checkedWordings.has(reply.body.message)) {
      checkedWordings.add(reply.body.message);
      expectWorded(reply.body, (await this.ask(spoil, 'th')).body);
    }
    return reply;
  }

  private ask(spoil: Spoiler, language: string) {
    const { route, example, caller } = this;
    const {
      path = fillPath(route, example.params),
      query = new URLSearchParams(example.query as Record<string, string>),
      body = example.body,
      headers,
    } = spoil(example);
    return caller.request(route.method, `${path}?${query}`, {
      body,
      headers: { ...headers, 'accept-language': language },
    });
  }

  async prepare(): Promise<Example> {
    const { route, stage } = this;
    const { market, buyer, seller } = stage;
    const access = ACCESS[labelOf(route)];
    this.isUsed = false;
    this.example = await exampleOf(route, stage);
    if (route.body) this.example.body = withFirstItems(this.example.body);

    if (ONCE_PER_SESSION.includes(route)) this.caller = await market.signUp();
    else if (access.buyer === 'ok') this.caller = buyer;
    else this.caller = access.seller === 'ok' ? seller : market.admin;
    await this.caller.renew();
    return this.example;
  }
}
