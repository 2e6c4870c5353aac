import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createColumn, repeatValue } from '../../../../../packages/core/test/sampleColumns';
import { renderDriveDetail } from '../../../test/screens/renderDriveDetail';

const SAMPLES_PER_LAP = 600;
/** Three laps of a minute, so the cursor starts in the second lap, at 1:30. */
const SAMPLE_COUNT = 3 * SAMPLES_PER_LAP + 1;

function getCircuitCoordinate(sampleIndex: number) {
  const angle = (2 * Math.PI * sampleIndex) / SAMPLES_PER_LAP;
  return { lat: 50 + 0.002 * Math.sin(angle), lon: 8 + 0.003 * Math.cos(angle) };
}

it('keeps the cursor in its lap when the route is tapped', async () => {
  await renderDriveDetail(
    {
      rpm: repeatValue(4_000, SAMPLE_COUNT),
      lat: createColumn(SAMPLE_COUNT, (index) => getCircuitCoordinate(index).lat),
      lon: createColumn(SAMPLE_COUNT, (index) => getCircuitCoordinate(index).lon),
    },
    { prepare: ({ services }) => (services.RouteMap = () => <Text>Native map</Text>) },
  );

  fireEvent(screen.getByText('Native map'), 'pressCoordinate', getCircuitCoordinate(405));

  expect(screen.getByLabelText('Cursor time')).toHaveAccessibilityValue({ text: /^1:40/ });
});
