import type { Manoeuvre } from '@third-exit/core/api';

/** What the driver must do at one roundabout or junction. */
export type Instruction = Pick<Manoeuvre, 'kind' | 'direction' | 'landmark' | 'exitNumber' | 'turnAngleDeg'>;
