import fc from 'fast-check';
import { nextRouting, startRouting, wantedRoute } from '../../src/domain/audioRoute';

const devices = (worn: string[], current = null) => ({
  type: 'devices',
  available: ['earpiece', 'speaker', ...worn],
  current,
});

test('the route is always one the device has, and never the speaker unless the agent chose it', () => {
  const event = fc.oneof(
    fc.subarray(['bluetooth', 'headset']).map((worn) => devices(worn)),
    fc.record({ type: fc.constant('proximity'), atEar: fc.boolean() }),
  );
  fc.assert(
    fc.property(fc.array(event), (events) => {
      const routing = [devices([]), ...events].reduce(nextRouting, startRouting('earpiece'));
      expect(routing.available.filter((route) => route !== 'speaker')).toContain(wantedRoute(routing));
      expect(wantedRoute(routing) === 'earpiece').toBe(routing.available.length === 2);
    }),
  );
});

test('a switch made on the system call screen is kept', () => {
  const routing = [devices([], 'earpiece'), devices([], 'speaker')].reduce(nextRouting, startRouting('earpiece'));
  expect(wantedRoute(routing)).toBe('speaker');
});
