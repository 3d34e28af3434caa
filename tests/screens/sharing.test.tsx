import { Image } from 'expo-image';
import { fireEvent, screen, within } from 'expo-router/testing-library';

import { toDayNumber } from '@/core/time/japan-time';
import { LineSeal, StationStamp } from '@/features/rail/presentation/stamp';

import { addPauses } from '../../dev/samples/sample-pauses';
import { addPhotoIds } from '../../dev/samples/sample-photos';
import {
  getButton,
  pressButton,
  queryButton,
  selectOption,
} from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';

const startedAt = '2027-01-02T09:00+09:00';
const fullLoop = buildWalk({ legsDone: 30, startedAt });
/** Tokyo to Akihabara, with a break of 50 minutes at Kanda. */
const section = addPauses(
  buildWalk({ legsTotal: 2, legsDone: 2, startedAt }),
  (legIndex) => legIndex * 3000
);
const estimatedSection = {
  ...section,
  records: [
    section.records[0],
    { ...section.records[1], timeSource: 'estimate' },
  ],
};

const NOTE = '<b>カレー</b> & {{line}} $t(common.appName)';
const notes = { 'yamanote-1': NOTE };

/** Opens Share, by default from the Complete state, and returns the file mocks. */
async function openShareSheet(options) {
  const { files } = await renderApp({
    path: '/walk/yamanote',
    walks: [section],
    ...options,
  });
  await pressButton('Share');
  return files;
}

function getCard() {
  return within(screen.getByTestId('share-card'));
}

function includeNotes() {
  fireEvent(screen.getByLabelText('Include notes'), 'valueChange', true);
}

describe('the certificate', () => {
  it('is the first card for a completed line', async () => {
    await openShareSheet({ walks: [fullLoop] });

    expect(getCard().getByText('Certificate of completion')).toBeOnTheScreen();
  });

  it('names a full loop by its start station', async () => {
    await openShareSheet({ walks: [fullLoop] });

    expect(getCard().getByText('Full loop from Tokyo')).toBeOnTheScreen();
  });

  it("dates a repeat walk's seal by that walk", async () => {
    const firstLoop = buildWalk({
      id: 'first',
      legsDone: 30,
      startedAt: '2026-11-03T09:00+09:00',
    });

    await openShareSheet({ walks: [firstLoop, fullLoop] });

    expect(getCard().UNSAFE_getByType(LineSeal.type).props.dateLabel).toBe(
      '2027.01.02'
    );
  });

  it('is replaced by a walking record for a section', async () => {
    await openShareSheet();

    expect(getCard().getByText('Walking record')).toBeOnTheScreen();
  });
});

describe('the walking record', () => {
  it('shows the total time of a walk with a break', async () => {
    await openShareSheet();

    expect(getCard().getByLabelText('In all: 1 h 10 m')).toBeOnTheScreen();
  });

  it('shows the calories of a walk without breaks', async () => {
    await openShareSheet({
      walks: [buildWalk({ legsTotal: 2, legsDone: 2, startedAt })],
    });

    expect(getCard().getByLabelText(/: 84 kcal$/)).toBeOnTheScreen();
  });
});

describe('the timetable', () => {
  it('lists the departure, arrivals and breaks in order', async () => {
    await openShareSheet();

    await selectOption('Timetable');

    expect(screen.getByTestId('share-card')).toHaveTextContent(
      /09:00Tokyodep\.09:10Kanda50 min break10:10Akihabara/
    );
  });

  it('includes the break in the total time', async () => {
    await openShareSheet();

    await selectOption('Timetable');

    expect(getCard().getByLabelText('In all: 1 h 10 m')).toBeOnTheScreen();
  });

  it('marks only estimated times and the totals that include them', async () => {
    await openShareSheet({ walks: [estimatedSection] });

    await selectOption('Timetable');

    const markedTexts = getCard()
      .getAllByText(/\*/)
      .map((text) => text.props.children);
    expect(markedTexts).toEqual([
      '10:10*',
      'Moving*',
      'In all*',
      '* Estimated time',
    ]);
  });
});

describe('the photo card', () => {
  const walks = addPhotoIds([section], ['yamanote-1']);
  const photoFiles = { 'photo-yamanote-1': Uint8Array.of(1) };

  function listStampedStationIds() {
    return getCard()
      .UNSAFE_getAllByType(StationStamp.type)
      .map((stamp) => stamp.props.stop.station.id);
  }

  it('shows a stamp only for an arrival without a photo', async () => {
    await openShareSheet({ walks, photoFiles });

    await selectOption('Photos');

    expect(listStampedStationIds()).toEqual(['akihabara']);
  });

  it('shows the stamp if the photo file is missing', async () => {
    await openShareSheet({ walks });

    await selectOption('Photos');

    expect(listStampedStationIds()).toEqual(['kanda', 'akihabara']);
  });

  it('disables Share image while a photo loads', async () => {
    await openShareSheet({ walks, photoFiles });

    await selectOption('Photos');

    expect(getButton('Share image')).toBeDisabled();
  });

  it('enables Share image once the photos are displayed', async () => {
    await openShareSheet({ walks, photoFiles });
    await selectOption('Photos');

    fireEvent(getCard().UNSAFE_getByType(Image), 'display');

    expect(getButton('Share image')).toBeEnabled();
  });

  it('enables Share image if the photo file is missing', async () => {
    await openShareSheet({ walks });

    await selectOption('Photos');

    expect(getButton('Share image')).toBeEnabled();
  });
});

describe.each(['Record', 'Timetable', 'Photos'])(
  'notes on the %s card',
  (cardName) => {
    it('are excluded by default', async () => {
      await openShareSheet({ notes });

      await selectOption(cardName);

      expect(getCard().queryByText(NOTE)).toBeNull();
    });

    it('are shown verbatim once enabled', async () => {
      await openShareSheet({ notes });
      await selectOption(cardName);

      includeNotes();

      expect(getCard().getByText(NOTE)).toBeOnTheScreen();
    });
  }
);

describe('Share as text', () => {
  it('shares the timetable without notes as a message', async () => {
    const files = await openShareSheet({ notes });

    await pressButton('Share as text');

    expect(files.shareMessage.mock.lastCall[0].split('\n')).toEqual([
      'Yamanote Line on foot',
      'Tokyo → Akihabara · 2 Jan 2027',
      '',
      '09:00 Tokyo dep.',
      '09:10 Kanda',
      '(50 min break)',
      '10:10 Akihabara',
      '',
      'Distance: 2.0 km',
      'Moving: 20 min',
      'Breaks: 50 min',
      'In all: 1 h 10 min',
    ]);
  });

  it('includes a note verbatim once notes are enabled', async () => {
    const files = await openShareSheet({ notes });
    includeNotes();

    await pressButton('Share as text');

    expect(files.shareMessage.mock.lastCall[0]).toContain(
      `09:10 Kanda\n  ${NOTE}\n`
    );
  });

  it('marks an estimated time', async () => {
    const files = await openShareSheet({ walks: [estimatedSection] });

    await pressButton('Share as text');

    expect(files.shareMessage.mock.lastCall[0]).toMatch(
      /10:10\* Akihabara.*\* Estimated time$/s
    );
  });

  it('shows an error if the share sheet fails', async () => {
    const files = await openShareSheet();
    files.shareMessage.mockRejectedValue(new Error('no activity'));

    await pressButton('Share as text');

    expect(screen.getByText(/^Couldn’t share/)).toBeOnTheScreen();
  });
});

describe('one day of a completed line', () => {
  // The last leg is walked on 3 January.
  const lastDay = {
    path: `/challenges/yamanote?day=${toDayNumber('2027-01-03T12:00+09:00')}`,
    walks: [addPauses(fullLoop, (legIndex) => (legIndex === 29 ? 86_400 : 0))],
  };

  it('has a walking record instead of the certificate', async () => {
    await openShareSheet(lastDay);

    expect(getCard().getByText('Walking record')).toBeOnTheScreen();
  });

  it('has a timetable of only its own legs', async () => {
    await openShareSheet(lastDay);

    await selectOption('Timetable');

    const times = getCard().getAllByText(/^\d\d:\d\d$/);
    expect(times.map((time) => time.props.children)).toEqual([
      '13:50',
      '14:00',
    ]);
  });
});

it('is not offered for a challenge without legs', async () => {
  await renderApp({ path: '/challenges/yamanote', walks: [buildWalk()] });

  expect(queryButton('Share')).toBeNull();
});

describe('Share image', () => {
  it.each([
    ['Record', 'hitoeki-yamanote.png'],
    ['Timetable', 'hitoeki-yamanote-timetable.png'],
    ['Photos', 'hitoeki-yamanote-photos.png'],
  ])('shares the %s card as %s', async (cardName, expectedFileName) => {
    const files = await openShareSheet();
    await selectOption(cardName);

    await pressButton('Share image');

    expect(files.shareViewImage.mock.lastCall[1]).toBe(expectedFileName);
  });

  it('shows an error if the capture fails', async () => {
    const files = await openShareSheet();
    files.shareViewImage.mockRejectedValue(new Error('capture failed'));

    await pressButton('Share image');

    expect(screen.getByText(/^Couldn’t share/)).toBeOnTheScreen();
  });
});
