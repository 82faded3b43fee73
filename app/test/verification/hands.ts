import { fireEvent, screen } from '@testing-library/react-native';
import { settle } from '../support/TestApp';

/** Taps the last thing with these words, which is the one in a sheet if one is open. */
export const tap = (words: string | RegExp): Promise<void> =>
  settle(() =>
    screen
      .getAllByText(words)
      .slice(-1)
      .forEach(target => fireEvent.press(target)),
  );

export const type = (label: string, typed: string): Promise<void> =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), typed));
