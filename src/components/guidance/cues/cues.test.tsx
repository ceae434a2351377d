import {pressAndWait, setUpFakeTimers} from '../../../../test/fakeTimers';
import {ARCADE, type GridPoint} from '../../../../test/gridPositions';
import {
  replayTrace,
  reportFix,
  startEmergency,
} from '../../../../test/guidance';

setUpFakeTimers();

const restrooms = [ARCADE];
const storedValues = {isSpeechEnabled: true};
const WHOLE_ROUTE: GridPoint[] = [
  [100, 0],
  [200, 0],
  [285, 0],
  [275, 0],
  [290, 0],
  [300, 20],
  [300, 110],
];
const EXPECTED_MESSAGES = [
  expect.stringMatching(
    /^Head north on Swanston Street, In 300\sm: Turn right onto Collins Street$/,
  ),
  'Turn right onto Collins Street',
  expect.stringMatching(/^In 100\sm: Arrive at your destination$/),
  'You’ve arrived',
];

it('vibrates once before each turn and on arrival', async () => {
  const services = await startEmergency({restrooms});
  const earlierCueCount = services.haptics.cues.length;

  await replayTrace(services, WHOLE_ROUTE);

  expect(services.haptics.cues.slice(earlierCueCount)).toEqual([
    'turn',
    'success',
  ]);
});

it('announces each turn to the screen reader', async () => {
  const services = await startEmergency({restrooms});

  await replayTrace(services, WHOLE_ROUTE);

  expect(
    services.screenReader.announcements.slice(-EXPECTED_MESSAGES.length),
  ).toEqual(EXPECTED_MESSAGES);
});

describe('speech', () => {
  it('is off at first', async () => {
    const {speech} = await startEmergency({restrooms});

    expect(speech.utterances).toEqual([]);
  });

  it('says each turn, and nothing else, once switched on', async () => {
    const services = await startEmergency({restrooms});

    await pressAndWait('Turn on spoken directions');
    await replayTrace(services, WHOLE_ROUTE);

    expect(services.speech.utterances).toEqual(EXPECTED_MESSAGES);
  });

  it('is silent while the screen is hidden', async () => {
    const services = await startEmergency({
      restrooms,
      storedValues,
      subscription: 'active',
      profile: {socialDiscretion: true},
    });
    expect(services.speech.isSpeaking).toBe(true);

    await pressAndWait('Hide screen');
    await reportFix(services, 290, 0);

    expect(services.speech.isSpeaking).toBe(false);
  });

  it('stops on End', async () => {
    const {speech} = await startEmergency({restrooms, storedValues});

    await pressAndWait('End');

    expect(speech.isSpeaking).toBe(false);
  });
});

describe('keep-awake', () => {
  it('lasts until arrival', async () => {
    const services = await startEmergency({restrooms});
    expect(services.keepAwake.isEnabled).toBe(true);

    await reportFix(services, 300, 110);

    expect(services.keepAwake.isEnabled).toBe(false);
  });

  it('stops on End', async () => {
    const {keepAwake} = await startEmergency({restrooms});

    await pressAndWait('End');

    expect(keepAwake.isEnabled).toBe(false);
  });
});
