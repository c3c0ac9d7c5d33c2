import { endpoints, type Endpoint } from '../src/utils/api/endpoints';
import { ROLES, type Role } from '../src/utils/domain/model';

const WAREHOUSE: Endpoint[] = [
  endpoints.receive,
  endpoints.createShipment,
  endpoints.listBatches,
  endpoints.findBatch,
  endpoints.closeBatch,
];

/** Who may call a route that takes a token. The stand-in enforces it and the contract states it. */
export function rolesFor(endpoint: Endpoint): readonly Role[] {
  if (endpoint === endpoints.findShipment) return ROLES;
  return WAREHOUSE.includes(endpoint) ? ['operator'] : ['courier'];
}
