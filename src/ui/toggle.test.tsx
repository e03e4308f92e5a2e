import { fireEvent, render, screen } from '@testing-library/react-native';

import { Toggle } from './toggle';

describe('Toggle', () => {
  it('reports the opposite value when pressed', async () => {
    const onChange = jest.fn();
    await render(<Toggle label="Log" value onChange={onChange} />);

    await fireEvent.press(screen.getByRole('switch', { name: 'Log', checked: true }));

    expect(onChange).toHaveBeenCalledWith(false);
  });

  it('ignores a press while disabled', async () => {
    const onChange = jest.fn();
    await render(<Toggle label="Log" value={false} isDisabled onChange={onChange} />);

    await fireEvent.press(screen.getByRole('switch', { name: 'Log' }));

    expect(onChange).not.toHaveBeenCalled();
  });
});
