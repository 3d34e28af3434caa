import {
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { Text } from 'react-native';
import { Text as SvgText } from 'react-native-svg';

import { getLine, getStopByStationId } from '../../domain/line';
import { EmptyStamp, FinalSeal, LineSeal, StationStamp } from '.';

const line = getLine('yamanote');
const stop = getStopByStationId(line, 'ueno');

function getSvgText() {
  return screen
    .UNSAFE_getAllByType(SvgText)
    .map((element) => element.props.children)
    .join('');
}

it.each(['UENO', '上野', 'JY05', '2027.01.09'])(
  'draws %s on a station stamp',
  (expectedText) => {
    render(<StationStamp stop={stop} dateLabel="2027.01.09" size={104} />);

    expect(getSvgText()).toContain(expectedText);
  }
);

it.each(['YAMANOTE LINE', '山手線', '完歩', '2027.01.09'])(
  'draws %s on a line seal',
  (expectedText) => {
    render(<LineSeal line={line} dateLabel="2027.01.09" size={104} />);

    expect(getSvgText()).toContain(expectedText);
  }
);

it('draws 全線完歩 on the final seal', () => {
  render(<FinalSeal dateLabel="2027.01.09" size={104} />);

  expect(getSvgText()).toContain('全線完歩');
});

it('hides the children of an empty stamp from screen readers', () => {
  render(
    <EmptyStamp size={104}>
      <Text>Ueno</Text>
    </EmptyStamp>
  );

  const text = screen.getByText('Ueno', { includeHiddenElements: true });

  expect(isHiddenFromAccessibility(text)).toBe(true);
});
