import { limits } from '@rotalight/core/api/limits';
import type { User } from '@rotalight/core/staff/user';
import { json, type RequestHandler } from 'express';
import type { CallerContext, Context } from '../context';
import type { Contract, Controller } from '../controllers/controller';
import { guard } from '../middleware/guard';
import { limitByNetworkAddress } from '../middleware/rateLimit';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type Route = {
  method: Method;
  path: string;
  /** Who may call it, or null when it needs no sign-in. */
  roles: User['role'][] | null;
  contract: Contract;
  handlers(context: Context): RequestHandler[];
};

const readJson = json({ limit: limits.jsonBytes });

export function forAnyone(
  method: Method,
  path: string,
  controller: Controller<Context>,
  { callsPerAddress }: { callsPerAddress?: number } = {},
): Route {
  return {
    method,
    path,
    roles: null,
    contract: controller.contract,
    handlers: context => [
      ...(callsPerAddress ? [limitByNetworkAddress(callsPerAddress)] : []),
      readJson,
      (request, response) => controller.run(context, request, response),
    ],
  };
}

function guardedFor(...roles: User['role'][]) {
  return (
    method: Method,
    path: string,
    controller: Controller<CallerContext>,
  ): Route => ({
    method,
    path,
    roles,
    contract: controller.contract,
    handlers: context => [
      readJson,
      async (request, response) =>
        controller.run(await guard(context, request, roles), request, response),
    ],
  });
}

export const forStaff = guardedFor('staff');
export const forCoordinators = guardedFor('coordinator');
export const forSignedIn = guardedFor('staff', 'coordinator');
