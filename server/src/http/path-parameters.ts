import { idSchema } from '@third-exit/core/api';
import type { Request } from 'express';
import { z } from 'zod';

const idParametersSchema = z.object({ id: idSchema });

/** Returns the `:id` path parameter, validated as a UUID. */
export function parseIdParameter(request: Request): string {
  return idParametersSchema.parse(request.params).id;
}
