import { recordId } from "@lullakin/contract";
import type { Request, Response } from "express";
import { z } from "zod";
import type { Context } from "../context";
import type { Caller } from "../services/signIn/sessions";
import { readInput } from "../utils/refusal";

/** One HTTP request from anybody. */
export interface OpenCall {
  context: Context;
  req: Request;
  res: Response;
}

/** One HTTP request from a signed-in person. */
export interface Call extends OpenCall {
  caller: Caller;
}

export type Controller = (call: Call) => Promise<void> | void;

const pathSchema = z.object({ id: recordId });

export function pathId(req: Request): string {
  return readInput(pathSchema, req.params).id;
}
