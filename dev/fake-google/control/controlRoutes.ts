import { Router } from 'express';
import { z } from 'zod';
import { sendErrorAsText } from '../http/sendErrorAsText';
import type { FakeState } from '../state/FakeState';
import { COMMAND_HANDLERS } from './commands';
import { COMMAND_SCHEMAS, type Command, type ParsedCommands } from './protocol';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const commandSchema = z.object(COMMAND_SCHEMAS).keyof();
/** The mapped type lets TypeScript pair each schema with its handler. */
const bodySchemas: { [Name in Command]: z.ZodType<ParsedCommands[Name]> } =
  COMMAND_SCHEMAS;

function runCommand<Name extends Command>(
  state: FakeState,
  command: Name,
  body: unknown,
): unknown {
  return COMMAND_HANDLERS[command](state, bodySchemas[command].parse(body));
}

export function createControlRouter(state: FakeState): Router {
  return Router()
    .use((request, response, next) => {
      const origin = request.get('Origin') ?? '';
      if (LOOPBACK_ORIGIN.test(origin)) {
        response.set({
          'Access-Control-Allow-Origin': origin,
          'Access-Control-Allow-Headers': 'Content-Type',
        });
      }
      next();
    })
    .post('/:command', async (request, response) => {
      const command = commandSchema.parse(request.params.command);
      response.json({
        result: await runCommand(state, command, request.body ?? {}),
      });
    })
    .use(sendErrorAsText);
}
