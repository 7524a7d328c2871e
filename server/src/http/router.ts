import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import type { User } from '../modules/users/schemas.ts';
import { authorizeRequest, type AccessPolicy } from './authentication.ts';
import { HttpError } from './errors.ts';

const MAX_JSON_BODY_BYTES = 64 * 1024;

export interface RouteContract {
  method: 'get' | 'head' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  access: AccessPolicy;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Keys are lower-case header names. */
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** Declares a binary body, which the handler receives as a Buffer. */
  maxBinaryBodyBytes?: number;
  /** Without this or `responseContentType`, the route answers 204. */
  response?: z.ZodType;
  /** Declares a response that is not JSON, which the handler writes itself. */
  responseContentType?: string;
  /** The status of a JSON response. Defaults to 200. */
  status?: 200 | 201;
}

interface RouteContext<Contract extends RouteContract> {
  dependencies: Dependencies;
  user: Contract['access'] extends 'public' ? User | null : User;
  /** `user.id`, or null when signed out. */
  viewerId: string | null;
  params: z.output<Contract['params']>;
  query: z.output<Contract['query']>;
  headers: z.output<Contract['headers']>;
  body: Contract['maxBinaryBodyBytes'] extends number ? Buffer : z.output<Contract['body']>;
  request: Request;
  response: Response;
}

type RouteHandler<Contract extends RouteContract> = (
  context: RouteContext<Contract>,
) => Promise<Contract['response'] extends z.ZodType ? z.output<Contract['response']> : unknown>;

export interface Route {
  contract: RouteContract;
  handleRequest: (
    dependencies: Dependencies,
    request: Request,
    response: Response,
  ) => Promise<void>;
}

export interface Router {
  routes: Route[];
}

export function createRouter(): Router {
  return { routes: [] };
}

function parseInput(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const { fieldErrors } = z.flattenError(error);
  throw new HttpError('validation_failed', z.prettifyError(error), { fieldErrors });
}

function createBodyReader({ body, maxBinaryBodyBytes }: RouteContract) {
  const parseJson = promisify(express.json({ limit: MAX_JSON_BODY_BYTES }));
  const parseBinary = promisify(express.raw({ limit: maxBinaryBodyBytes, type: () => true }));

  return async (request: Request, response: Response): Promise<unknown> => {
    if (maxBinaryBodyBytes) {
      await parseBinary(request, response);
      return request.body ?? Buffer.alloc(0);
    }
    await parseJson(request, response);
    return parseInput(body, request.body);
  };
}

/** The contract drives authorization, validation, the handler's types and openapi.json. */
export function addRoute<const Contract extends RouteContract>(router: Router, contract: Contract) {
  const readBody = createBodyReader(contract);
  const responseSchema = contract.response && z.compile(contract.response);

  function setHandler(handler: RouteHandler<Contract>): void {
    const handleRequest: Route['handleRequest'] = async (dependencies, request, response) => {
      // Authorization comes first, so that an unauthorized body is never buffered.
      const user = await authorizeRequest(dependencies, request, contract.access);
      const context = {
        dependencies,
        user,
        viewerId: user?.id ?? null,
        params: parseInput(contract.params, request.params),
        query: parseInput(contract.query, request.query),
        headers: parseInput(contract.headers, request.headers),
        body: await readBody(request, response),
        request,
        response,
      };

      const result = await handler(context as RouteContext<Contract>);

      // Parsing drops every field that the contract does not declare.
      if (responseSchema)
        response.status(contract.status ?? 200).json(responseSchema.parse(result));
      else if (!contract.responseContentType) response.status(204).end();
    };
    router.routes.push({ contract, handleRequest });
  }

  return { setHandler };
}
