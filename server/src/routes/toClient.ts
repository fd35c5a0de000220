import type { Request } from 'express';
import type { Client } from '../services/accounts/knownDevices.js';

export const toClient = (request: Request, deviceKey?: string): Client => ({
  ipAddress: request.ip ?? '',
  deviceKey,
});
