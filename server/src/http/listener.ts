import { readFileSync } from 'node:fs';
import { createServer as createHttpServer, type Server } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { Config } from '../config.js';

/** Terminates TLS itself, or listens for plain HTTP from a proxy that does. */
export function createProductionListener(config: Config): Server {
  const { tlsCertFile, tlsKeyFile, trustedProxies } = config;
  if (tlsCertFile && tlsKeyFile) {
    return createHttpsServer({ cert: readFileSync(tlsCertFile), key: readFileSync(tlsKeyFile) });
  }
  if (trustedProxies.length > 0) return createHttpServer();
  throw new Error('Invalid configuration: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES.');
}
