import type { ErrorEnvelope } from "@lullakin/contract";
import axios, { isAxiosError, type AxiosRequestConfig } from "axios";
import { appParts } from "../parts";
import { noteReachable } from "../stores/connection";
import { currentSession, dropSession } from "../stores/session";
import { RequestFailure } from "./failure";

const TIMEOUT_MS = 15_000;

/** Calls the API as the signed-in account. Every failure is thrown as a RequestFailure. */
export async function request<Answer>(
  method: "get" | "post" | "put" | "patch" | "delete",
  path: string,
  options: AxiosRequestConfig = {},
): Promise<Answer> {
  const token = currentSession()?.token;
  try {
    const { data } = await axios.request<Answer>({
      method,
      url: path,
      baseURL: `${appParts().serverUrl}/api`,
      timeout: TIMEOUT_MS,
      ...options,
      headers: { Authorization: token && `Bearer ${token}`, ...options.headers },
    });
    noteReachable(true);
    return data;
  } catch (fault) {
    if (!isAxiosError<Partial<ErrorEnvelope> | null>(fault)) throw fault;
    const failure = new RequestFailure(fault.response?.status, fault.response?.data?.error);
    noteReachable(!failure.unreachable);
    // A late answer to an earlier account's request must not sign the present one out.
    if (failure.status === 401 && token === currentSession()?.token) await dropSession("expired");
    throw failure;
  }
}

export async function reachServer(): Promise<void> {
  await request("get", "/health", { baseURL: appParts().serverUrl, timeout: 8000 });
}

/** Brings the connection store up to date. */
export function probeServer(): void {
  reachServer().catch(() => undefined);
}
