import { readFileSync } from 'node:fs';
import { createServer as createHttpServer, type Server, type ServerOptions } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { Config } from '../config.js';

export type ListenerFactory = (options: ServerOptions) => Server;

/** Terminates TLS itself, or listens for plain HTTP from a proxy that does. */
export function getProductionListenerFactory(config: Config): ListenerFactory {
  const { tlsCertFile, tlsKeyFile, trustedProxies } = config;
  if (tlsCertFile && tlsKeyFile) {
    const credentials = { cert: readFileSync(tlsCertFile), key: readFileSync(tlsKeyFile) };
    return (options) => createHttpsServer({ ...options, ...credentials });
  }
  if (trustedProxies.length > 0) return createHttpServer;
  throw new Error('Invalid configuration: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES.');
}
