import { z } from 'zod';
import { idSchema } from './primitives';

export const MAXIMUM_UPLOAD_MEGABYTES = 10;
export const MAXIMUM_UPLOAD_MEGAPIXELS = 40;

export const mediaKeySchema = z.object({ key: idSchema });
export const mediaQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
