import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { PainFace } from './PainFace';

const LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

function renderPathData(level) {
  render(<PainFace level={level} size={48} color="black" />);
  return screen
    .UNSAFE_getAllByType(Path)
    .map(path => path.props.d)
    .join('');
}

test('each of the ten levels shows a different face', () => {
  expect(new Set(LEVELS.map(renderPathData)).size).toBe(10);
});

test('every level has complete path data', () => {
  expect(LEVELS.map(renderPathData).join('')).not.toMatch(/NaN|undefined/);
});

test('the face is a square of the given size', () => {
  render(<PainFace level={5} size={64} color="black" />);

  expect(screen.root).toHaveStyle({ width: 64, height: 64 });
});

test('the lines have the given colour', () => {
  render(<PainFace level={9} size={48} color="white" />);

  expect(screen.UNSAFE_queryByProps({ stroke: 'white' })).not.toBeNull();
});
