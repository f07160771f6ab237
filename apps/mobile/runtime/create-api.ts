import { createClient, Refusal, refusalBody, type ApiClient } from "@isego/contract";
import { AxiosError, create as createAxios } from "axios";
import type { Device } from "../device/device";
import { doubtConnection, NoAnswer, requireOnline } from "../lib/connection";
import { followServerDate } from "../stores/clock-store";

const TIMEOUT_MS = 15_000;

/** The API as one token may call it. A call rejects with a `Refusal` or a `NoAnswer`. */
export function createApi(
  device: Device,
  token: string | null,
  onRefusal?: (refusal: Refusal) => void,
): ApiClient {
  const http = createAxios({
    baseURL: device.apiUrl,
    adapter: device.httpAdapter,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  return createClient(async ({ method, path, query, body, headers }) => {
    // Nothing is queued: a change happens now, or the member is told that it didn't.
    if (method !== "get") requireOnline();

    const response = await http
      .request<unknown>({ method, url: path, params: query, data: body, headers })
      .catch((error: AxiosError) => {
        doubtConnection();
        throw new NoAnswer(error.code === AxiosError.ETIMEDOUT ? "timeout" : "offline");
      });
    followServerDate(String(response.headers.date));
    if (response.status < 400) return response.status === 204 ? undefined : response.data;

    // A body of another shape comes from a proxy that has no server behind it.
    const refused = refusalBody.safeParse(response.data);
    const refusal = refused.success ? Refusal.fromBody(refused.data) : new Refusal("unavailable");
    if (refusal.code === "unavailable") doubtConnection();
    onRefusal?.(refusal);
    throw refusal;
  });
}
