import * as z from 'zod';
import { CURRENCY_CODES } from '../money';

export const currency = z.enum(CURRENCY_CODES);
export const price = z.number();
export const day = z.string().meta({ format: 'date' });
export const instant = z.string().meta({ format: 'date-time' });
