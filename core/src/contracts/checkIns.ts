import { z } from 'zod';
import { instantSchema } from './primitives';

export const checkInSchema = z.object({ at: instantSchema });
