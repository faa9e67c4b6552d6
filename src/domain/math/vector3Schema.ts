import { z } from 'zod';

export const vector3Schema = z.tuple([z.number(), z.number(), z.number()]);
