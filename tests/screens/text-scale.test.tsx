import { act, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { pressButton } from '../support/actions';
import { buildWalk } from '../support/builders';
import { renderApp } from '../support/render-app';
import { readStoredWalk } from '../support/storage';

const BODY_TEXT = 'Restore from a backup';

function setSystemFontScale(fontScale) {
  const metrics = { width: 390, height: 844, scale: 3, fontScale };
  act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

describe('body text', () => {
  it.each([
    [1, { fontSize: 17, lineHeight: 24 }],
    [1.5, { fontSize: 25.5, lineHeight: 36 }],
    [2, { fontSize: 34, lineHeight: 48 }],
  ])('follows a system scale of %d', async (fontScale, expectedStyle) => {
    setSystemFontScale(fontScale);

    await renderApp({ path: '/settings' });

    expect(screen.getByText(BODY_TEXT)).toHaveStyle(expectedStyle);
  });

  it('is limited to a scale of 2', async () => {
    setSystemFontScale(3);

    await renderApp({ path: '/settings' });

    expect(screen.getByText(BODY_TEXT)).toHaveStyle({ fontSize: 34 });
  });

  it('follows a scale change while the app runs', async () => {
    setSystemFontScale(1);
    await renderApp({ path: '/settings' });

    setSystemFontScale(2);

    expect(screen.getByText(BODY_TEXT)).toHaveStyle({ fontSize: 34 });
  });

  it('is not scaled a second time by the platform', async () => {
    setSystemFontScale(2);

    await renderApp({ path: '/settings' });

    expect(screen.getByText(BODY_TEXT)).toHaveProp('allowFontScaling', false);
  });
});

describe('Active Walk at a system scale of 2', () => {
  beforeEach(async () => {
    setSystemFontScale(2);
    await renderApp({ walks: [buildWalk({ legAgeSec: 120 })] });
  });

  it('does not scale the timer', () => {
    expect(screen.getByText('2:00')).toHaveStyle({ fontSize: 68 });
  });

  it('limits the Arrived label to a scale of 1.3', () => {
    expect(screen.getByText('Arrived')).toHaveStyle({ fontSize: 36.4 });
  });

  it('shows the totals once after an arrival', async () => {
    await pressButton('Arrived');

    expect(screen.getAllByLabelText(/^To go:/)).toHaveLength(1);
  });

  it('records an arrival', async () => {
    await pressButton('Arrived');

    expect((await readStoredWalk()).records).toHaveLength(1);
  });
});
