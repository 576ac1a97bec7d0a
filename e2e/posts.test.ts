import { postCalls } from '@guard/core/api/posts';
import { distanceM, offsetBy } from '@guard/core/geofence/distance';
import { HOUR, MINUTE } from '@guard/core/time/units';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { POST_CENTER } from '../server/testing/testAgency';
import { testPhone } from '../server/testing/testPhone';
import {
  createPost,
  fill,
  openTab,
  pasteCoordinates,
  startPost,
} from './steps/operations';
import { standInForGoogle } from './support/googleMaps';
import { press, see, seeNo } from './support/see';
import { agencySiteForTest } from './support/site';

const drawingMap = (page: Page) =>
  page.getByRole('group', { name: 'Map for drawing the AOR' });

async function middleOf(page: Page, handle: string) {
  const { x, y, width, height } = (await page
    .getByRole('img', { name: handle })
    .boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function drag(
  page: Page,
  from: { x: number; y: number },
  by: { x: number; y: number },
) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + by.x, from.y + by.y, { steps: 6 });
  await page.mouse.up();
}

async function editorForTest(size: 'phone' | 'desk') {
  const world = await agencySiteForTest();
  const page = await world.site.open({ as: world.commander, size });
  const saved = async (search: string) =>
    (await world.commander.call(postCalls.list, { query: { search } })).items;
  return { ...world, page, saved };
}

test('acceptance check 8: polygon validation', async () => {
  const { page, saved } = await editorForTest('phone');
  const tap = (x: number, y: number) =>
    drawingMap(page).click({ position: { x, y } });
  await startPost(page, 'Bow Tie Mall');
  await page.getByRole('radio', { name: 'Polygon' }).click();
  await tap(90, 90);
  await tap(260, 90);
  await press(page, 'Save');
  await see(page, 'A polygon needs at least 3 corners.');

  await tap(90, 240);
  await tap(260, 240);
  await press(page, 'Save');
  await see(page, 'The polygon must not cross or touch itself.');
  expect(await saved('Bow Tie')).toEqual([]);

  await press(page, 'Undo');
  await seeNo(page, 'The polygon must not cross or touch itself.');
  await press(page, 'Save');
  // Drawn from so far out, it is many kilometres wide.
  await press(page, 'Save anyway');
  await see(page, 'Bow Tie Mall is saved.');
  expect(await saved('Bow Tie')).toMatchObject([
    { shape: 'polygon', polygon: { length: 3 } },
  ]);
});

test('a circle is pasted, dragged, undone and saved, on a map that pans and zooms', async () => {
  const { page, saved } = await editorForTest('desk');
  await startPost(page, 'Ayala Bank');
  await pasteCoordinates(page, 'https://maps.app.goo.gl/AbC123');
  await see(page, 'That link has no coordinates in it.');
  await fill(page, 'Coordinates or map link', '14°33\'16.9"N 121°01\'27.8"E');
  await press(page, 'Put on the map');

  const radius = page.getByLabel('Radius in metres');
  const reach = async () =>
    (await middleOf(page, 'Edge of the circle')).x -
    (await middleOf(page, 'Centre of the circle')).x;
  const fitted = await reach();
  await drag(page, await middleOf(page, 'Edge of the circle'), {
    x: -0.8 * fitted,
    y: 0,
  });
  await expect.poll(() => radius.inputValue()).toBe('20');
  await see(page, 'This AOR is only 40 m across.');
  await press(page, 'Undo');
  await expect.poll(() => radius.inputValue()).toBe('100');

  const centre = await middleOf(page, 'Centre of the circle');
  await drag(page, { x: centre.x, y: centre.y + 100 }, { x: -120, y: 0 });
  expect((await middleOf(page, 'Centre of the circle')).x).toBeLessThan(
    centre.x - 60,
  );
  await page.mouse.wheel(0, 200);
  await expect.poll(reach).toBeCloseTo(fitted / 2, 0);
  await press(page, 'Re-centre the map');
  await expect.poll(reach).toBeCloseTo(fitted, 0);

  await radius.fill('5');
  await press(page, 'Save');
  await see(page, 'The radius must be a whole number from 20 to 2000 m.');
  await radius.fill(' 1,200 m');
  await press(page, 'Save');
  await see(page, 'Ayala Bank is saved.');
  const [post] = await saved('Ayala');
  expect(post).toMatchObject({ shape: 'circle', radiusM: 1200 });
  expect(
    post?.shape === 'circle' && distanceM(post.center, POST_CENTER),
  ).toBeLessThan(2);
});

test('a post starts from the commander’s own position, once location is allowed', async () => {
  const { page, saved } = await editorForTest('phone');
  await startPost(page, 'Cebu Port');
  await press(page, 'My position');
  await see(page, 'Your position could not be found.');

  await page.context().grantPermissions(['geolocation']);
  await page
    .context()
    .setGeolocation({ latitude: 10.2926, longitude: 123.9068, accuracy: 90 });
  await press(page, 'My position');
  await see(page, 'Your position is only good to 90 m.');
  await press(page, 'Save');
  await see(page, 'Cebu Port is saved.');
  expect(await saved('Cebu')).toMatchObject([
    { center: { lat: 10.2926, lng: 123.9068 }, radiusM: 100 },
  ]);
});

test('two fingers pinch the map closer', async () => {
  const { page, post } = await editorForTest('phone');
  await openTab(page, 'Posts');
  await press(page, new RegExp(`^${post.name}`));
  const { x, y } = await middleOf(page, 'Centre of the circle');
  const reach = async () => (await middleOf(page, 'Edge of the circle')).x - x;
  const before = await reach();

  const screen = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', apart: number) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { x, y: y - apart },
        { x, y: y + apart },
      ],
    });
  await touch('touchStart', 40);
  for (let apart = 50; apart <= 120; apart += 10) {
    await touch('touchMove', apart);
  }
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect.poll(reach).toBeGreaterThan(1.5 * before);
});

test('a pasted outline becomes a post, which can be deactivated and brought back', async () => {
  const { page, saved } = await editorForTest('desk');
  await createPost(page, {
    name: 'Villa Gate',
    coordinates:
      '14.551, 121.021\n14.551, 121.023\n14.553, 121.022\n14.551, 121.021',
  });
  await press(page, /^Villa Gate.*Polygon, 3 corners/);
  await press(page, 'Deactivate this post');
  await press(page, 'Deactivate');
  await see(page, 'Villa Gate is deactivated.');
  expect(await saved('Villa')).toMatchObject([{ active: false }]);

  await press(page, 'Reactivate this post');
  await press(page, 'Reactivate');
  await see(page, 'Villa Gate is active again.');
  expect(await saved('Villa')).toMatchObject([{ active: true }]);
});

test('the editor says where and how large a shape is, and questions a vast one', async () => {
  const { site, page, saved } = await editorForTest('desk');
  await startPost(page, 'Hacienda');
  await pasteCoordinates(
    page,
    '14.5, 121\n14.5, 121.1\n14.6, 121.1\n14.6, 121',
  );
  await see(page, '14.55000, 121.05000');
  await see(page, /^15\.4 km across · 11,92\d(\.\d)? ha$/);

  await standInForGoogle(page.context());
  const opened = page
    .context()
    .waitForEvent('request', request => request.isNavigationRequest());
  await page.getByRole('link', { name: 'Open in Google Maps' }).click();
  expect((await opened).url()).toBe(
    'https://www.google.com/maps/search/?api=1&query=14.55000%2C121.05000',
  );

  await press(page, 'Save');
  await see(page, 'Save an AOR this large?');
  await press(page, 'Keep drawing');
  expect(await saved('Hacienda')).toEqual([]);
  await press(page, 'Save');
  await press(page, 'Save anyway');
  await see(page, 'Hacienda is saved.');

  await press(page, /^Hacienda Sample Client/);
  await page.getByRole('switch', { name: 'Manned round the clock' }).click();
  await press(page, 'Save');
  await see(page, /4 corners · Round the clock/);
  await openTab(page, 'Live Map');
  await see(page, '1 post is unmanned');
  await site.pass(15 * HOUR, 15 * HOUR);
  await press(page, 'Assign a shift: Hacienda');
  await page.getByRole('button', { name: 'Post: Hacienda' }).waitFor();
  const timeIn = (label: string) =>
    page.getByLabel(label, { exact: true }).inputValue();
  expect(await timeIn('Starts')).toMatch(/^21:0/);
  expect(await timeIn('Ends')).toBe('06:00');
});

test('a post with doubtful breaches is pointed out, and a shape is tried on its pings', async () => {
  const { server, agency, guard, post, page } = await editorForTest('desk');
  const startAt = server.clock.now() - HOUR;
  const phone = testPhone(
    server,
    guard,
    await agency.addShift({ guard, post, startAt }),
  );
  await phone.clockIn({ at: startAt });
  await phone.send(
    [110, 0, 115, 0, 130, 0, 300, 0].flatMap((eastM, stay) =>
      phone.pings(
        startAt + (5 * stay + 1) * MINUTE,
        startAt + (5 * stay + 5) * MINUTE,
        {
          ...offsetBy(POST_CENTER, eastM, 0),
          accuracyM: 40,
        },
      ),
    ),
  );
  await openTab(page, 'Posts');
  await press(page, /3 doubtful breaches in 2 weeks/);
  await see(page, 'This shape would have spared 0 of 3 doubtful breaches.');
  const pingsOutside = async () =>
    (await drawingMap(page)
      .locator('path[fill="#E53131"]')
      .getAttribute('d'))!.split('M').length - 1;
  expect(await pingsOutside()).toBe(3);

  await fill(page, 'Radius in metres', '400');
  await see(page, 'It would have missed 1 clear breach.');
  await fill(page, 'Radius in metres', '120');
  await see(page, 'This shape would have spared 2 of 3 doubtful breaches.');
  expect(await pingsOutside()).toBe(1);
  await press(page, 'Save');
  await see(page, 'Circle, 120 m radius');
  await seeNo(page, 'doubtful breaches');
});
