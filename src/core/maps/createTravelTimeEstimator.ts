import { z } from 'zod';
import type { AuditLog } from '../audit/AuditLog';
import type { AuditedFetch } from '../network/createAuditedFetch';
import { fetchJson } from '../network/fetchJson';
import type { Clock } from '../device/Clock';
import type { TravelTimeEstimator } from './TravelTimeEstimator';

const VALHALLA_URL = 'https://valhalla1.openstreetmap.de/route';
const routeSchema = z.object({ trip: z.object({ summary: z.object({ time: z.number() }) }) });
const AUDIT = {
  recipientKind: 'service' as const,
  purpose: 'Get a travel time',
  dataKinds: ['Your location', 'Destination'],
};

interface Dependencies {
  systemTravelTimeEstimator: TravelTimeEstimator | null;
  auditedFetch: AuditedFetch;
  auditLog: AuditLog;
  clock: Clock;
}

/** Uses the system's estimator where there is one, and FOSSGIS's Valhalla server otherwise. */
export function createTravelTimeEstimator(dependencies: Dependencies): TravelTimeEstimator {
  const { systemTravelTimeEstimator: estimator, auditedFetch, auditLog, clock } = dependencies;
  if (estimator) {
    return {
      serviceName: estimator.serviceName,
      async estimateDurationMs(request) {
        await auditLog.recordEvent({ ...AUDIT, recipient: estimator.serviceName });
        return estimator.estimateDurationMs(request);
      },
    };
  }
  return {
    serviceName: 'FOSSGIS (OpenStreetMap routing)',
    async estimateDurationMs({ origin, destination, mode }) {
      const locations = [origin, destination].map(({ latitude, longitude }) => ({
        lat: latitude,
        lon: longitude,
      }));
      const route = await fetchJson({ fetch: auditedFetch(AUDIT), clock }, VALHALLA_URL, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-client-id': 'app.aitaskagent' },
        body: JSON.stringify({ locations, costing: mode === 'driving' ? 'auto' : 'pedestrian' }),
      });
      return Math.round(routeSchema.parse(route).trip.summary.time * 1000);
    },
  };
}
