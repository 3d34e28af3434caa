import { fireEvent, screen, within } from 'expo-router/testing-library';
import { useColorScheme } from 'react-native';
import { Rect } from 'react-native-svg';

import { LINES } from '@/features/rail/domain/line';

import { selectOption } from '../support/actions';
import { buildWalk } from '../support/builders';
import { calculateContrastRatio } from '../support/contrast';
import { renderApp } from '../support/render-app';

const CHART_WIDTH = 256;
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function renderChart(legMinutes, lineId = 'keihin-tohoku') {
  const walk = buildWalk({
    lineId,
    legsDone: legMinutes.length,
    status: 'paused',
    startedAt: '2026-12-01T07:00+09:00',
    getLegSec: (_leg, legIndex) => legMinutes[legIndex] * 60,
  });
  await renderApp({ path: `/challenges/${lineId}`, walks: [walk] });
  const chart = screen.getByTestId('leg-chart', INCLUDE_HIDDEN);
  fireEvent(chart, 'layout', {
    nativeEvent: { layout: { width: CHART_WIDTH, height: 150 } },
  });
  return within(chart);
}

function listStationNames() {
  return within(screen.getByTestId('station-axis', INCLUDE_HIDDEN))
    .getAllByText(/./, INCLUDE_HIDDEN)
    .map((label) => label.props.children);
}

describe('the station axis', () => {
  it('labels each of three arrivals', async () => {
    await renderChart([15, 15, 15], 'yamanote');

    expect(listStationNames()).toEqual(['Kanda', 'Akihabara', 'Okachimachi']);
  });

  it('labels the first, middle and last of 30 arrivals', async () => {
    await renderChart(Array(30).fill(15), 'yamanote');

    expect(listStationNames()).toEqual(['Kanda', 'Shin-Okubo', 'Tokyo']);
  });
});

describe('the outlier caption', () => {
  it('states the duration and station of each truncated bar', async () => {
    await renderChart([15, 133, 150, 15, 15], 'yamanote');

    const texts = screen
      .getAllByText(/ min to /)
      .map((text) => text.props.children);
    expect(texts).toEqual([
      '2\u00a0h 30\u00a0min to Okachimachi',
      '2\u00a0h 13\u00a0min to Akihabara',
    ]);
  });

  it('is hidden if no bar is truncated', async () => {
    await renderChart([15, 22, 15], 'yamanote');

    expect(screen.queryByText('Longest')).toBeNull();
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
