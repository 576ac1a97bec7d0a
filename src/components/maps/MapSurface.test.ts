import { randomUUID } from 'node:crypto';
import { evidenceCalls } from '@guard/core/api/evidence';
import { postCalls } from '@guard/core/api/posts';
import { distanceM, offsetBy } from '@guard/core/geofence/distance';
import { SECOND, toIso } from '@guard/core/time/units';
import { sampleSelfie } from '../../../server/demo/sampleSelfie';
import { launchApp } from '../../testing/launchApp';
import { appSurroundings } from '../../testing/native/appSurroundings';
import { startWorld } from '../../testing/world';
import { toCoordinate, toPosition } from './google/coordinates';

const CENTER = { lat: 14.5547, lng: 121.0244 };
const LAYOUT = { nativeEvent: { layout: { width: 390, height: 400 } } };

const fakeMap = (): typeof import('../../testing/native/googleMaps').fakeMap =>
  require('react-native-maps').fakeMap;

/** The Live Map on a commander's phone, with Ana and Ben on one post. */
async function liveMap(mapsKey: string) {
  const world = await startWorld();
  appSurroundings.settings.GOOGLE_MAPS_API_KEY = mapsKey;
  const { agency } = world;
  const post = await agency.addPost({ center: CENTER });

  async function onPost(fullName: string, eastM: number) {
    const guard = await agency.addGuard({ fullName });
    const { id: shiftId } = await agency.addShift({ guard, post });
    const report = (east: number) => ({
      id: randomUUID(),
      shiftId,
      at: toIso(world.now()),
      ...offsetBy(CENTER, east, 0),
      accuracyM: 10,
    });
    await guard.call(evidenceCalls.sendEvent, {
      body: {
        ...report(eastM),
        kind: 'clock_in',
        biometricOk: true,
        deviceId: fullName,
        queuedOffline: false,
        selfieBase64: sampleSelfie(),
      },
    });
    return (east: number) =>
      guard.call(evidenceCalls.sendPings, { body: { pings: [report(east)] } });
  }
  const moveAna = await onPost('Ana', 80);
  await onPost('Ben', -80);

  const app = await launchApp(world, { as: agency.commander });
  const layOut = (name: string) =>
    app.after(() =>
      app.fireEvent(app.screen.getByLabelText(name), 'layout', LAYOUT),
    );
  const googleMap = () => app.screen.getByTestId('google-map');
  const fromGoogle = (event: string, ...details: unknown[]) =>
    app.after(() => app.fireEvent(googleMap(), event, ...details));
  await layOut('Map of posts and guards');
  return {
    world,
    app,
    screen: app.screen,
    moveAna,
    layOut,
    googleMap,
    fromGoogle,
  };
}

test('with no key, Google’s map is never mounted and the grid draws the guards', async () => {
  const { screen } = await liveMap('');
  expect(
    screen.queryByTestId('google-map', { includeHiddenElements: true }),
  ).toBeNull();
  expect(screen.getByTestId('map-grid')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Ana, On post' }),
  ).toBeOnTheScreen();
});

test('the grid stands in while tiles fail, and gives way when they arrive', async () => {
  const { app, screen, googleMap } = await liveMap('sample-key');
  const map = googleMap();
  expect(screen.queryByTestId('map-grid')).toBeNull();

  await app.pass(6 * SECOND);
  expect(screen.getByTestId('map-grid')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Ana, On post' }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByTestId('google-marker', { includeHiddenElements: true }),
  ).toBeNull();

  await app.after(() => app.fireEvent(map, 'mapLoaded'));
  expect(screen.queryByTestId('map-grid')).toBeNull();
  expect(screen.getByLabelText('Ana, On post')).toHaveProp(
    'testID',
    'google-marker',
  );
});

test('on Google’s map a ping redraws only its own marker, which then stops repainting', async () => {
  const { app, screen, moveAna, googleMap, fromGoogle } =
    await liveMap('sample-key');
  await fromGoogle('mapReady');
  await fromGoogle('mapLoaded');
  await app.pass(6 * SECOND);
  expect(googleMap()).toHaveProp('provider', 'google');
  expect(screen.getByTestId('google-circle').props).toMatchObject({
    center: toCoordinate(CENTER),
    radius: 100,
  });

  fakeMap().markersDrawn = [];
  await moveAna(130);
  await app.pass(3 * SECOND, SECOND);
  await app.pass(SECOND);
  expect(fakeMap().markersDrawn).toContain('Ana, Outside AOR');
  expect(fakeMap().markersDrawn).not.toContain('Ben, On post');

  const ana = screen.getByLabelText('Ana, Outside AOR');
  expect(ana).toHaveProp('tracksViewChanges', false);
  await app.after(() => app.fireEvent.press(ana));
  expect(screen.getByText(/^Not a breach yet/)).toBeOnTheScreen();
  expect(screen.getByTestId('google-polyline').props.coordinates).toHaveLength(
    2,
  );
});

test('Google’s camera keeps a gesture, and follows the zoom and re-centre buttons', async () => {
  const { app, fromGoogle } = await liveMap('sample-key');
  await fromGoogle('mapLoaded');
  await fromGoogle('mapReady');
  const fitted = fakeMap().camera!;
  expect(distanceM(toPosition(fitted.center), CENTER)).toBeLessThan(1);

  const away = offsetBy(CENTER, 900, 900);
  fakeMap().camera = { ...fitted, center: toCoordinate(away), zoom: 12 };
  await fromGoogle('regionChangeComplete', {}, { isGesture: true });
  await app.press('Zoom in');
  expect(fakeMap().camera!.zoom).toBe(13);
  expect(distanceM(toPosition(fakeMap().camera!.center), away)).toBeLessThan(1);

  await app.press('Re-centre the map');
  expect(fakeMap().camera).toEqual(fitted);
});

test('the satellite view is offered once Google’s map shows, and holds for the next map', async () => {
  const { app, screen, layOut, googleMap, fromGoogle } =
    await liveMap('sample-key');
  expect(screen.queryByLabelText('Show the satellite view')).toBeNull();
  await fromGoogle('mapLoaded');
  expect(googleMap()).toHaveProp('mapType', 'standard');
  await app.press('Show the satellite view');
  expect(googleMap()).toHaveProp('mapType', 'hybrid');

  await app.press(/^Posts/, 'tab');
  await app.press('Add a post');
  await layOut('Map for drawing the AOR');
  expect(googleMap()).toHaveProp('mapType', 'hybrid');
});

test('an AOR is drawn on Google’s map by taps and a drag', async () => {
  const { world, app, screen, layOut, fromGoogle } =
    await liveMap('sample-key');
  await app.press(/^Posts/, 'tab');
  await app.press('Add a post');
  await layOut('Map for drawing the AOR');
  await fromGoogle('mapLoaded');
  await app.press('Polygon', 'radio');

  const at = (latitude: number, longitude: number) => ({
    nativeEvent: { coordinate: { latitude, longitude } },
  });
  await fromGoogle('press', at(14.551, 121.021));
  await fromGoogle('poiClick', at(14.551, 121.023));
  await fromGoogle('press', at(14.552, 121.022));
  await app.after(() =>
    app.fireEvent(
      screen.getByLabelText('Corner 3'),
      'dragEnd',
      at(14.553, 121.022),
    ),
  );
  await app.type('Post name', 'Villa Gate');
  await app.type('Client', 'Villa Homeowners');
  await app.press('Save');

  const { items } = await world.agency.commander.call(postCalls.list, {
    query: { search: 'Villa' },
  });
  expect(items).toMatchObject([
    {
      polygon: [
        { lat: 14.551, lng: 121.021 },
        { lat: 14.551, lng: 121.023 },
        { lat: 14.553, lng: 121.022 },
      ],
    },
  ]);
});
