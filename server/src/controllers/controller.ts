import { ApiError } from '@rotalight/core/api/ApiError';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { CallerContext, Context } from '../context';
import { parseInput } from '../services/parseInput';
import { notFound } from '../services/refusals';

/** What a call takes and answers. It checks requests and writes `/docs`. */
export type Contract<
  Params = z.ZodObject,
  Query = z.ZodObject,
  Body = z.ZodType,
  Answer = z.ZodType,
> = {
  summary: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** With neither this nor `sends`, the call answers 204. */
  answer?: Answer;
  /** The media type of a body that isn't JSON, which `handle` reads itself. */
  takes?: string;
  /** The media type of an answer that isn't JSON, which `handle` sends itself. */
  sends?: string;
};

export type Controller<Given> = {
  contract: Contract;
  run(context: Given, request: Request, response: Response): Promise<void>;
};

type Input<Params, Query, Body> = {
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
  request: Request;
  response: Response;
};

function parsePart<Schema extends z.ZodType>(
  schema: Schema | undefined,
  part: unknown,
) {
  return (schema && parseInput(schema, part)) as z.output<Schema>;
}

/** A path that can't be read leads to no record. */
function parsePath<Schema extends z.ZodType>(
  schema: Schema | undefined,
  params: unknown,
) {
  const result = schema?.safeParse(params);
  if (result?.error) throw notFound('record');
  return result?.data as z.output<Schema>;
}

function controllerGiven<Given>() {
  return <
    Params extends z.ZodObject,
    Query extends z.ZodObject,
    Body extends z.ZodType,
    Answer extends z.ZodType = z.ZodVoid,
  >({
    handle,
    ...contract
  }: Contract<Params, Query, Body, Answer> & {
    handle: (
      context: Given,
      input: Input<Params, Query, Body>,
    ) => Promise<z.output<Answer>> | z.output<Answer>;
  }): Controller<Given> => ({
    contract,
    async run(context, request, response) {
      if (contract.body && request.body === undefined) {
        const message = 'Send a JSON body, as application/json.';
        throw new ApiError(400, { code: 'bad_request', message });
      }
      // Or a phone's own HTTP cache would keep answers after a sign-out.
      response.setHeader('Cache-Control', 'no-store');

      const answer = await handle(context, {
        params: parsePath(contract.params, request.params),
        query: parsePart(contract.query, request.query),
        body: parsePart(contract.body, request.body),
        request,
        response,
      });
      if (contract.answer) response.json(answer);
      else if (!contract.sends) response.status(204).end();
    },
  });
}

export const controller = controllerGiven<CallerContext>();

/** For a call that needs no sign-in, and so has no caller. */
export const publicController = controllerGiven<Context>();
