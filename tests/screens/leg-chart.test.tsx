import { fireEvent, screen, within } from 'expo-router/testing-library';
import { useColorScheme } from 'react-native';
import { Rect, Text } from 'react-native-svg';

import { LINES } from '@/features/rail/domain/line';

import { selectOption } from '../support/actions';
import { buildWalk } from '../support/builders';
import { calculateContrastRatio } from '../support/contrast';
import { renderApp } from '../support/render-app';

const CHART_WIDTH = 256;
const FONT_SIZE = 11;
const DIGIT_WIDTH = 7;

async function renderChart(legMinutes, lineId = 'keihin-tohoku') {
  const walk = buildWalk({
    lineId,
    legsDone: legMinutes.length,
    status: 'paused',
    startedAt: '2026-12-01T07:00+09:00',
    getLegSec: (_leg, legIndex) => legMinutes[legIndex] * 60,
  });
  await renderApp({ path: `/challenges/${lineId}`, walks: [walk] });
  const chart = screen.getByTestId('leg-chart', {
    includeHiddenElements: true,
  });
  fireEvent(chart, 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH, height: 150 } },
  });
  return within(chart);
}

function buildFortyLegs(minutesByIndex) {
  return Array.from({ length: 40 }, (_, index) => minutesByIndex[index] ?? 15);
}

function listLabels(chart) {
  return chart.UNSAFE_getAllByType(Text).map((label) => label.props);
}

function findLabel(chart, text) {
  return listLabels(chart).find((label) => label.children === text);
}

function listStationNames(chart) {
  return listLabels(chart)
    .sort((a, b) => a.x - b.x)
    .map((label) => label.children)
    .filter((text) => /^\D/.test(text));
}

describe('labels', () => {
  it('name each arrival station if all fit', async () => {
    const chart = await renderChart([15, 15, 15], 'yamanote');

    expect(listStationNames(chart)).toEqual([
      'Kanda',
      'Akihabara',
      'Okachimachi',
    ]);
  });

  it('keep the first and last stations if not all fit', async () => {
    const chart = await renderChart(Array(30).fill(15), 'yamanote');

    const names = listStationNames(chart);

    expect([names.at(0), names.at(-1)]).toEqual(['Kanda', 'Tokyo']);
    expect(names.length).toBeLessThanOrEqual(5);
  });

  it('use separate rows for adjacent legs of 150 and 133 min among 40', async () => {
    const chart = await renderChart(buildFortyLegs({ 20: 150, 21: 133 }));

    const rowDistance = findLabel(chart, '150').y - findLabel(chart, '133').y;

    expect(rowDistance).toBeGreaterThanOrEqual(FONT_SIZE);
  });

  it('keep the upper row inside the top edge', async () => {
    const chart = await renderChart(buildFortyLegs({ 20: 150, 21: 133 }));

    expect(findLabel(chart, '133').y).toBeGreaterThanOrEqual(FONT_SIZE);
  });

  it('keep 10170 above the last bar inside the right edge', async () => {
    const chart = await renderChart(buildFortyLegs({ 39: 10_170 }));

    const right = findLabel(chart, '10170').x + (5 * DIGIT_WIDTH) / 2;

    expect(right).toBeLessThanOrEqual(CHART_WIDTH);
  });

  it('keep an axis maximum of 10170 inside the left edge', async () => {
    const chart = await renderChart([10_170]);

    const left = findLabel(chart, '10170').x - 5 * DIGIT_WIDTH;

    expect(left).toBeGreaterThanOrEqual(0);
  });
});

describe.each([
  ['light', '#FFFFFF'],
  ['dark', '#1B1C1F'],
])('bar outlines in the %s theme', (colorScheme, cardColor) => {
  beforeEach(() => {
    useColorScheme.mockReturnValue(colorScheme);
  });

  it.each(LINES.map((line) => line.id))(
    'have 3:1 contrast on %s, selected or not',
    async (lineId) => {
      const chart = await renderChart([15, 15], lineId);

      await selectOption(/^Leg 1,/);

      const ratios = chart
        .UNSAFE_getAllByType(Rect)
        .map((bar) => calculateContrastRatio(bar.props.stroke, cardColor));
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(3);
    }
  );
});
