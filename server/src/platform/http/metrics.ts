import { createServer, type Server } from 'node:http';
import { SECOND_MS } from '@kwian/core/limits';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Sockets } from '../realtime/sockets';
import { drain, listen } from './listener';

/** Prometheus metrics, on a loopback port of their own so that no proxy exposes them. */
export class Metrics {
  private readonly registry = new Registry();

  private readonly requests = new Histogram({
    name: 'kwian_request_seconds',
    help: 'Time taken to answer a request',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.02, 0.05, 0.25, 1, 5],
    registers: [this.registry],
  });

  private readonly server: Server = createServer((_request, response) => {
    response.setHeader('Content-Type', this.registry.contentType);
    this.registry.metrics().then(
      text => response.end(text),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  });

  constructor(
    private readonly port: number,
    sockets: Sockets,
  ) {
    collectDefaultMetrics({ register: this.registry });
    this.addGauge(
      'kwian_sockets',
      'Sockets connected to this process',
      () => sockets.of('/').sockets.size,
    );
  }

  /** `getValue` runs at each scrape. */
  addGauge(
    name: string,
    help: string,
    getValue: () => number | Promise<number>,
  ): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [this.registry],
      collect: async () => gauge.set(await getValue()),
    });
  }

  observeRequest(route: string, status: number, ms: number): void {
    this.requests.observe({ route, status }, ms / SECOND_MS);
  }

  listen(): Promise<string> {
    return listen(this.server, '127.0.0.1', this.port);
  }

  close(): Promise<void> {
    return drain(this.server);
  }
}
