import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { ApiError } from '@rotalight/core/api/ApiError';
import {
  codeProofSchema,
  codeRequestSchema,
} from '@rotalight/core/auth/schemas';
import { parseInput } from '@rotalight/server/services/parseInput';
import { suspended, unauthorized } from '@rotalight/server/services/refusals';
import express, { type Request, type RequestHandler } from 'express';
import multer from 'multer';
import { createMemory, type Memory } from './memory';
import * as paperwork from './paperworkCalls';
import * as shifts from './shiftCalls';

type Call = (memory: Memory, request: Request) => unknown;

function sendCode({ user, codes }: Memory, request: Request) {
  const { email } = parseInput(codeRequestSchema, request.body);
  if (email === user.email) codes.set(email, String(randomInt(1e5, 1e6)));
}

function verifyCode({ user, codes, tokens }: Memory, request: Request) {
  const { email, code } = parseInput(codeProofSchema, request.body);
  if (codes.get(email) !== code)
    throw new ApiError(401, { code: 'wrong_code', message: 'Wrong code.' });
  codes.delete(email);
  return { ...tokens, user };
}

function createFakeApi(memory: Memory) {
  function forAnyone(call: Call): RequestHandler {
    return async (request, response) => {
      try {
        const answer = await call(memory, request);
        response.status(answer ? 200 : 204).json(answer);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        response.status(error.status).json(error.body);
      }
    };
  }

  function forStaff(call: Call) {
    return forAnyone(({ tokens, user }, request) => {
      if (request.get('Authorization') !== `Bearer ${tokens.accessToken}`)
        throw unauthorized();
      if (user.status === 'suspended') throw suspended();
      return call(memory, request);
    });
  }

  const readAgency = () => memory.agency;
  const listPay = () => ({ items: memory.pay, nextCursor: null });

  return express()
    .use(express.json())
    .post('/auth/code', forAnyone(sendCode))
    .post('/auth/verify', forAnyone(verifyCode))
    .get('/config', forStaff(readAgency))
    .get('/shifts', forStaff(shifts.listShifts))
    .post('/shifts/:id/accept', forStaff(shifts.acceptShift))
    .post('/attendance', forStaff(shifts.checkIn))
    .post('/welfare/:id/respond', forStaff(shifts.respond))
    .post('/timesheets', forStaff(paperwork.submitTimesheet))
    .post('/expenses', forStaff(paperwork.submitExpense))
    .post('/reports', forStaff(paperwork.submitReport))
    .get('/pay', forStaff(listPay))
    .post('/files', multer().single('file'), forStaff(paperwork.storeFile));
}

/** The twelve main calls, served from memory, for tests that need no database. */
export async function startFakeApi() {
  const memory = createMemory();
  const server = createFakeApi(memory).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    memory,
    stop: () => server.close().closeAllConnections(),
  };
}
