import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { renderApp } from '../../../test/screens/renderApp';

function getTopScreenProps() {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props;
}

it('limits the back swipe to the edge of a screen with sliders', async () => {
  await renderApp({ url: '/settings/alerts' });

  expect(getTopScreenProps().fullScreenSwipeEnabled).toBe(false);
});

it('disables the back swipe while a form has unsaved text', async () => {
  const { user } = await renderApp({ url: '/vehicles/new' });

  await user.paste(screen.getByLabelText('Name'), 'Track car');

  expect(getTopScreenProps().gestureEnabled).toBe(false);
});

it('enables the back swipe again once the text is cleared', async () => {
  const { user } = await renderApp({ url: '/vehicles/new' });
  await user.paste(screen.getByLabelText('Name'), 'Track car');

  await user.clear(screen.getByLabelText('Name'));

  expect(getTopScreenProps().gestureEnabled).toBe(true);
});
