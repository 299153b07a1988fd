import { FUNCTIONS_REGION } from '../src/domain/workspace';

export const PROJECT = 'demo-hailwell';
export const HOST = '127.0.0.1';

// firebase.json and dev/pbx/kamailio.cfg repeat their own ports.
export const PORTS = { app: 8081, panel: 8090, auth: 9099, firestore: 8080, functions: 5001, hub: 4400 };
export const SIP_PORTS = {
  trunk: 25060,
  webSocket: 25080,
  rtpengine: 25223,
  customer: 25070,
  customerControl: 25075,
  script: 25072,
};

export const MEDIA_PORTS = [20000, 24999];
export const CUSTOMER_MEDIA_PORTS = '25100-25499';

export const APP_URL = `http://localhost:${PORTS.app}`;
export const PANEL_URL = `http://${HOST}:${PORTS.panel}`;
export const PBX_URL = `ws://${HOST}:${SIP_PORTS.webSocket}`;

export const functionUrl = (path: string) => `http://${HOST}:${PORTS.functions}/${PROJECT}/${FUNCTIONS_REGION}/${path}`;
export const sipDomainOf = (workspaceId: string) => `${workspaceId}.pbx.test`;
