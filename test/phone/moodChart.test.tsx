import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { ThemeProvider } from 'styled-components/native';
import { MoodChart } from '@/components/peace/chart/MoodChart';
import { createQueryClient } from '@/context/queryClient';
import { lightTheme } from '@/context/theme/tokens';

const DAYS = [
  { localDate: '2024-06-03', meanMood: 4 },
  { localDate: '2024-06-04', meanMood: 1 },
  { localDate: '2024-06-10', meanMood: 2.5 },
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Resolves with the SVG paths, once the chart library has drawn them. */
function renderChart(days, onSelectDate = jest.fn()) {
  render(
    <QueryClientProvider client={createQueryClient()}>
      <ThemeProvider theme={lightTheme}>
        <MoodChart days={days} today='2024-06-10' onSelectDate={onSelectDate} />
      </ThemeProvider>
    </QueryClientProvider>
  );
  return waitFor(() => screen.UNSAFE_getAllByType(Path));
}

test.each([1, 3])('the paths for %i points have finite coordinates', async (pointCount) => {
  const paths = await renderChart(DAYS.slice(0, pointCount));
  expect(paths.map((path) => path.props.d).join()).not.toMatch(/NaN|Infinity|undefined/);
});

test('pressing a point selects its date', async () => {
  const onSelectDate = jest.fn();
  await renderChart(DAYS, onSelectDate);
  await userEvent.press(screen.getByRole('button', { name: '10 June 2024, mood 2.5' }));
  expect(onSelectDate).toHaveBeenCalledWith('2024-06-10');
});
