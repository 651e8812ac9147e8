import { MonthCalendar } from '@chef-hire/kit/ui';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';

function renderCalendar() {
  const onSelect = jest.fn();
  render(
    <MonthCalendar
      minDate="2027-02-12"
      maxDate="2027-03-10"
      selectedDates={[]}
      isUnavailable={(date) => date === '2027-02-15'}
      onSelect={onSelect}
    />,
  );
  return onSelect;
}

test('only the days from minDate on can be selected', () => {
  renderCalendar();

  expect(screen.getByRole('radio', { name: 'Thursday, February 11', disabled: true })).toBeTruthy();
  expect(screen.getByRole('radio', { name: 'Friday, February 12', disabled: false })).toBeTruthy();
});

test('an unavailable day can be pressed, so that the screen can say why', () => {
  const onSelect = renderCalendar();

  fireEvent.press(screen.getByRole('radio', { name: 'Monday, February 15, unavailable' }));

  expect(onSelect).toHaveBeenCalledWith('2027-02-15');
});

test('paging stops at the month of maxDate', () => {
  renderCalendar();

  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));

  expect(screen.getByText('March 2027')).toBeTruthy();
});
