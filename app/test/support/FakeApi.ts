import { parseOrRefuse } from '@kwian/core/contract/common/issues';
import { commonRefusals, Refusal } from '@kwian/core/contract/common/refusal';
import type {
  Route,
  RouteInput,
  RouteOutput,
} from '@kwian/core/contract/common/route';
import {
  Refused,
  Unreachable,
  type Api,
  type DownloadedFile,
} from '../../src/domain/api';
import type { LocalPhoto } from '../../src/domain/photos';
import { checked } from './contractCheck';

type Responder<R extends Route> = (
  input: RouteInput<R>,
) => RouteOutput<R> | Promise<RouteOutput<R>>;

/** The routes as fixed JSON, held to the contract both ways. A route without an answer is a 404. */
export class FakeApi implements Api {
  readonly uploads: LocalPhoto[] = [];
  private photoCount = 0;
  private readonly responders = new Map<Route, Responder<never>>();
  private readonly calls: { route: Route; input: unknown }[] = [];

  answer<R extends Route>(route: R, json: RouteOutput<R>): void {
    this.respond(route, () => json);
  }

  /** For an answer that depends on the request, or that the test holds back. */
  respond<R extends Route>(route: R, responder: Responder<R>): void {
    this.responders.set(route, responder as never);
  }

  refuse(route: Route, refusal: Refusal): void {
    this.respond(route, () => Promise.reject(refusal));
  }

  timeOut(route: Route): void {
    this.respond(route, () => Promise.reject(new Unreachable()));
  }

  callsTo<R extends Route>(route: R): RouteInput<R>[] {
    return this.calls
      .filter(call => call.route === route)
      .map(call => call.input as RouteInput<R>);
  }

  async call<R extends Route>(
    route: R,
    input: RouteInput<R>,
  ): Promise<RouteOutput<R>> {
    this.calls.push({ route, input });
    const responder = this.responders.get(route) as Responder<R> | undefined;
    try {
      if (!responder) throw commonRefusals.not_found();
      if (route.query) parseOrRefuse(route.query, input.query ?? {});
      if (route.body) parseOrRefuse(route.body, input.body ?? {});
      const json = await responder(input);
      return route.response ? checked(route.path, route.response, json) : json;
    } catch (error) {
      throw error instanceof Refusal
        ? new Refused(error.reason.status, error.toBody('en'))
        : error;
    }
  }

  /** The file is named after its route, which needs an answer like any other. */
  async download<R extends Route & { produces: string }>(
    route: R,
    input: RouteInput<R>,
  ): Promise<DownloadedFile> {
    await this.call(route, input);
    return { name: route.name, mimeType: route.produces, base64: 'ZmlsZQ==' };
  }

  createPhotoUrl(): string {
    return `/uploads/photo-${++this.photoCount}`;
  }

  uploadPhoto: Api['uploadPhoto'] = (_url, photo) =>
    Promise.resolve(void this.uploads.push(photo));

  loadPhoto: Api['loadPhoto'] = url => Promise.resolve(`file://${url}`);
}
