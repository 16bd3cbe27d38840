// Usage: node dev/captureScreenshots.js
// Writes the pictures in docs/images from the demo data, on the dev entry and a desktop host.
import { join } from 'node:path';
import { runWithChromium } from '@lapwing/bench/support/browser.js';
import { installBrowserLibrary } from '@lapwing/bench/support/installBrowserLibrary.js';
import { buildWindow } from '@lapwing/desktop/host/buildWindow.js';
import {
  callService,
  chooseOption,
  getButton,
  getByRole,
  openApp,
  openTab,
  pressButton,
  reloadApp,
} from '@lapwing/test/e2e/pages/appPage.js';
import { openDesktopWindow } from '@lapwing/test/e2e/pages/desktopPage.js';
import { dragChart, getChart } from '@lapwing/test/e2e/pages/detailPage.js';
import { getItemCard } from '@lapwing/test/e2e/pages/equipmentPage.js';
import { dragBy, getRow } from '@lapwing/test/e2e/pages/listPage.js';
import { openProFeature } from '@lapwing/test/e2e/pages/proPage.js';
import { skipFiveMinutes, startRecording } from '@lapwing/test/e2e/pages/recordPage.js';
import {
  createTemporaryDirectory,
  deleteDirectory,
  startTestHost,
} from '@lapwing/test/support/startTestHost.js';
import { openServices } from './cli/openServices.js';
import { runSeedCommand } from './cli/seedCommand.js';
import { serveApp } from './serveApp.js';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../docs/images');
const STREET_MAP_PATH = join(import.meta.dirname, 'demo/Gothenburg.pmtiles');
const CONTEXT_OPTIONS = { locale: 'en-GB', timezoneId: 'Europe/Stockholm' };
const DESKTOP_VIEWPORT = { width: 1600, height: 960 };
const PHONE_VIEWPORT = { width: 800, height: 884 };
// The frame of frame.css in that viewport, with its bezel.
const PHONE_CLIP = { x: 28, y: 10, width: 410, height: 864 };
const PHONE_GAP_PX = 24;
const MIN_PICTURE_WIDTH_PX = 1500;
// Map tiles and transitions report no completion.
const RENDER_DELAY_MS = 2500;

const PHONE_PICTURES = {
  'phone.png': ['list', 'map', 'detail', 'workoutStep', 'bike'],
  'finding.jpg': ['calendar', 'totals', 'map'],
  'editing.jpg': ['edit', 'repair', 'attention'],
  'analysis.jpg': ['chart', 'analyze', 'performance'],
  'equipment.jpg': ['equipment', 'bike', 'rules', 'forecast'],
  'backup.jpg': ['settings', 'export'],
  'recording.jpg': ['ready', 'live', 'finish'],
  'guidance.jpg': ['workoutEditor', 'workoutStep', 'route'],
};

const defineStep = (kind, type, value, target = null) => ({
  kind,
  length: { type, value },
  target,
});
const EASY_TARGET = { metric: 'hr', zone: 2 };
const WORKOUT = {
  name: 'Cruise intervals',
  sport: 'run',
  steps: [
    defineStep('warmUp', 'time', 780, EASY_TARGET),
    {
      kind: 'repeat',
      count: 6,
      steps: [
        defineStep('work', 'distance', 1000, { metric: 'pace', min: 1000 / 280, max: 1000 / 260 }),
        defineStep('recovery', 'time', 120),
      ],
    },
    defineStep('coolDown', 'time', 600, EASY_TARGET),
  ],
};

/** Resolves the title of the latest outdoor run. */
async function seedLibrary(databasePath) {
  const { services, closeServices } = await openServices(databasePath);
  await services.athlete.updateProfile({ maxHr: 188, restHr: 48, ftpW: 250 });
  await runSeedCommand({ services, options: { count: '600' } });
  await services.tasks.waitForJobs();
  await services.equipment.takeWearNotices();
  const { rows } = await services.list.getPage({ filter: { sports: ['run'], isIndoor: false } });
  await services.routes.createFromActivity(rows[0].id);
  await services.workouts.createWorkout(WORKOUT);
  await closeServices();
  return rows[0].title;
}

async function takeScreenshot(page, options) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(RENDER_DELAY_MS);
  return page.screenshot(options);
}

const closeScreen = page => pressButton(page, /^(Back|Close)$/);

const discardRecording = page => callService(page, 'recorder.discardRecording');

const scrollToCenter = locator =>
  locator.evaluate(element => element.scrollIntoView({ block: 'center' }));

async function zoomOutHeatMap(page) {
  await page.getByText(/in view/).waitFor();
  await pressButton(page, 'Zoom out');
}

async function captureActivities(page, captureScreen, runTitle) {
  for (const viewName of ['Calendar', 'Totals', 'Map', 'List']) {
    await chooseOption(page, viewName);
    if (viewName === 'Calendar') await pressButton(page, 'Previous month');
    if (viewName === 'Map') await zoomOutHeatMap(page);
    await captureScreen(viewName.toLowerCase());
  }
  await pressButton(page, /attention/);
  await captureScreen('attention');
  await closeScreen(page);
  await getRow(page, runTitle).first().click();
  await captureScreen('detail');
  await pressButton(page, 'Edit');
  await captureScreen('edit');
  await closeScreen(page);
  await scrollToCenter(getChart(page));
  await dragChart(page, 0.2, 0.6);
  await captureScreen('chart');
  await pressButton(page, 'Repair');
  await dragBy(page, getByRole(page, 'slider', 'End of the range'), -80);
  await captureScreen('repair');
}

async function captureTabs(page, captureScreen) {
  await openTab(page, 'Analyze');
  await captureScreen('analyze');
  await openProFeature(page, 'Performance');
  await captureScreen('performance');
  await openTab(page, 'Settings');
  await scrollToCenter(getButton(page, /^Export all data/));
  await captureScreen('settings');
  await pressButton(page, /^Export all data/);
  await captureScreen('export');
  await closeScreen(page);
  await openProFeature(page, 'Equipment');
  await captureScreen('equipment');
  await chooseOption(page, 'In a month');
  await captureScreen('forecast');
  await chooseOption(page, 'Today');
  await getItemCard(page, 'Road bike').click();
  await captureScreen('bike');
  await closeScreen(page);
  await getItemCard(page, 'Gravel bike').click();
  await pressButton(page, 'Edit rules');
  await captureScreen('rules');
}

async function captureRecordings(page, captureScreen, runTitle) {
  await openTab(page, 'Record');
  await pressButton(page, /^Sensors/);
  await pressButton(page, 'Pair Chest strap');
  await closeScreen(page);
  await captureScreen('ready');
  await startRecording(page, 'Run');
  for (let count = 0; count < 3; count++) await skipFiveMinutes(page);
  await captureScreen('live');
  await pressButton(page, 'Finish');
  await captureScreen('finish');
  await pressButton(page, 'Keep going');
  await discardRecording(page);

  await pressButton(page, /^Route None/);
  await chooseOption(page, new RegExp(`^${runTitle}`));
  await startRecording(page, 'Run');
  await skipFiveMinutes(page);
  await captureScreen('route');
  await discardRecording(page);

  await pressButton(page, /^Workout/);
  await pressButton(page, `Edit ${WORKOUT.name}`);
  await captureScreen('workoutEditor');
  await closeScreen(page);
  await chooseOption(page, new RegExp(`^${WORKOUT.name}`));
  await page.emulateMedia({ colorScheme: 'dark' });
  await startRecording(page, 'Run');
  for (let count = 0; count < 3; count++) await skipFiveMinutes(page);
  await captureScreen('workoutStep');
}

/** Resolves a PNG for each screen name in PHONE_PICTURES. */
async function capturePhone(browser, { baseURL, databasePath, runTitle }) {
  const page = await browser.newPage({ ...CONTEXT_OPTIONS, baseURL, viewport: PHONE_VIEWPORT });
  await installBrowserLibrary(page, databasePath);
  await openApp(page);
  await callService(page, 'billing.purchase');
  const screenshots = {};
  async function captureScreen(name) {
    screenshots[name] = await takeScreenshot(page, { clip: PHONE_CLIP });
  }
  for (const captureGroup of [captureActivities, captureTabs, captureRecordings]) {
    await reloadApp(page);
    await captureGroup(page, captureScreen, runTitle);
  }
  await page.close();
  return screenshots;
}

async function writePhonePictures(browser, screenshots) {
  const page = await browser.newPage();
  for (const [fileName, screenNames] of Object.entries(PHONE_PICTURES)) {
    const widthPx = screenNames.length * (PHONE_CLIP.width + PHONE_GAP_PX) + PHONE_GAP_PX;
    await page.setViewportSize({
      width: Math.max(widthPx, MIN_PICTURE_WIDTH_PX),
      height: PHONE_CLIP.height + 2 * PHONE_GAP_PX,
    });
    const images = screenNames.map(
      name => `<img src="data:image/png;base64,${screenshots[name].toString('base64')}">`,
    );
    await page.setContent(`<style>
      body { display: flex; align-items: center; justify-content: space-evenly; height: 100vh;
        margin: 0; background: #e4e5ea; }
      img { border-radius: 56px; }
    </style>${images.join('')}`);
    await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName) });
  }
}

async function writeDesktopPictures(browser, { dataDirectory, runTitle }) {
  const host = await startTestHost({ dataDirectory, windowDirectory: await buildWindow() });
  try {
    await host.services.fileImport.importFiles({ files: [{ path: STREET_MAP_PATH }] });
    const page = await browser.newPage({ ...CONTEXT_OPTIONS, viewport: DESKTOP_VIEWPORT });
    await openDesktopWindow(page, host.url);
    await getRow(page, runTitle).first().click();
    await takeScreenshot(page, { path: join(OUTPUT_DIRECTORY, 'desktop.png') });
    await chooseOption(page, 'Calendar');
    await pressButton(page, 'Previous month');
    await takeScreenshot(page, { path: join(OUTPUT_DIRECTORY, 'desktop-calendar.jpg') });
  } finally {
    await host.close();
  }
}

const dataDirectory = await createTemporaryDirectory();
const databasePath = join(dataDirectory, 'lapwing.db');
const server = await serveApp({ isProduction: true, port: 0 });
try {
  const runTitle = await seedLibrary(databasePath);
  await runWithChromium(async browser => {
    const phoneOptions = { baseURL: server.url, databasePath, runTitle };
    await writePhonePictures(browser, await capturePhone(browser, phoneOptions));
    await writeDesktopPictures(browser, { dataDirectory, runTitle });
  });
} finally {
  await server.close();
  await deleteDirectory(dataDirectory);
}
