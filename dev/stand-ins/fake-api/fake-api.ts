import {
  createClient,
  Refusal,
  routes,
  successStatus,
  type ApiClient,
  type ApiRequest,
  type RouteName,
} from "@isego/contract";
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";
import { matchRoute, serve } from "./serve";
import { FakeState, type MemberRow } from "./state";

/** A signed-in member whose calls go past the network, and so past all that is scripted. */
export interface FakeMember extends ApiClient {
  id: string;
  token: string;
  row: MemberRow;
}

function toRequest({
  method,
  url = "",
  params,
  data,
  headers,
}: InternalAxiosRequestConfig): ApiRequest {
  return {
    method: method as ApiRequest["method"],
    path: url,
    query: params,
    body: data && JSON.parse(data),
    headers: headers.toJSON(true) as ApiRequest["headers"],
  };
}

/** The API's routes in memory, for tests of the screens. */
export class FakeApi {
  readonly state = new FakeState();
  /** The calls that have come through `adapter`, in order. */
  readonly calls: RouteName[] = [];
  /** A route that is listed here gives this refusal. */
  readonly refusals = new Map<RouteName, Refusal>();
  /** A route that is listed here does its work at once, and answers this many milliseconds later. */
  readonly delays = new Map<RouteName, number>();
  reachable = true;

  /** A sworn Visitor, unless `standing` says otherwise. */
  member(displayName: string, standing?: Partial<MemberRow>): FakeMember {
    const row = this.state.addMember(`member${this.state.members.length}@example.org`, null);
    Object.assign(row, { displayName, sworn: true }, standing);
    const { token } = this.state.openSession(row);
    const client = createClient(async (request) => serve(this.state, token, request));
    return { ...client, id: row.id, token, row };
  }

  /** Takes the network's place in axios. */
  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.reachable) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);

    const request = toRequest(config);
    const { name } = matchRoute(request);
    this.calls.push(name);
    const answer = this.answer(name, request);

    const delay = this.delays.get(name);
    const patience = config.timeout || Infinity;
    if (delay) {
      await new Promise((resolve) => setTimeout(resolve, Math.min(delay, patience)));
      if (delay > patience) throw new AxiosError("Timeout", AxiosError.ETIMEDOUT);
    }
    return { ...answer, statusText: "", headers: { date: new Date().toUTCString() }, config };
  };

  private answer(name: RouteName, request: ApiRequest): { status: number; data: unknown } {
    const token = request.headers.Authorization?.replace("Bearer ", "") ?? "";
    try {
      const refusal = this.refusals.get(name);
      if (refusal) throw refusal;
      return { status: successStatus(routes[name]), data: serve(this.state, token, request) ?? "" };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { status: error.status, data: error.toBody() };
    }
  }
}
