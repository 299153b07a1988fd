export type AudioRoute = 'earpiece' | 'speaker' | 'headset' | 'bluetooth';

export type Routing = {
  available: AudioRoute[];
  /** What the device last said it is using. */
  current: AudioRoute | null;
  /** Where the sound belongs while the phone is away from the ear. */
  preferred: AudioRoute;
  atEar: boolean;
};

export type RoutingEvent =
  | { type: 'devices'; available: AudioRoute[]; current: AudioRoute | null }
  | { type: 'proximity'; atEar: boolean }
  | { type: 'choice'; route: AudioRoute };

const WORN: AudioRoute[] = ['bluetooth', 'headset'];

export const startRouting = (preferred: AudioRoute): Routing => ({
  available: [],
  current: null,
  preferred,
  atEar: false,
});

/** A headset keeps the call even when the sensor is covered: the phone is then in a pocket. */
export function wantedRoute({ available, preferred, atEar }: Routing): AudioRoute {
  return preferred === 'speaker' && atEar && available.includes('earpiece') ? 'earpiece' : preferred;
}

export function nextRouting(routing: Routing, event: RoutingEvent): Routing {
  if (event.type === 'choice') return { ...routing, preferred: event.route };
  if (event.type === 'proximity') return { ...routing, atEar: event.atEar };

  const { available, current } = event;
  const next = { ...routing, available, current };
  const connected = WORN.find((route) => available.includes(route) && !routing.available.includes(route));
  if (connected) return { ...next, preferred: connected };

  // When a headset leaves, a private call must not turn loud.
  if (!available.includes(routing.preferred)) {
    return {
      ...next,
      preferred: [...WORN, 'earpiece' as const].find((route) => available.includes(route)) ?? 'speaker',
    };
  }

  // A move that we did not ask for was the agent's, on the system call screen.
  const hadSettled = routing.current === wantedRoute(routing) && available.length === routing.available.length;
  return hadSettled && current && current !== routing.current ? { ...next, preferred: current } : next;
}
