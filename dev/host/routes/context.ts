import type { Clouds } from '../../cloud/clouds';
import type { Phone } from '../phone';

export interface HostContext {
  phone: Phone;
  clouds: Clouds;
  url: string;
}

export const refusal = (statusCode: number, message: string) =>
  Object.assign(new Error(message), { statusCode });
