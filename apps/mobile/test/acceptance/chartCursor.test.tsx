import { screen } from '@testing-library/react-native';

import { createColumn } from '../../../../packages/core/test/sampleColumns';
import { dragCursor } from '../screens/chartGestures';
import { renderDriveDetail } from '../screens/renderDriveDetail';

const SAMPLE_COUNT = 2_001;

/** Every value tells its sample index. There is one GPS fix a second. */
const COLUMNS = {
  rpm: createColumn(SAMPLE_COUNT, (index) => 1_000 + index),
  speed: createColumn(SAMPLE_COUNT, (index) => index / 10),
  lat: createColumn(SAMPLE_COUNT, (index) => (index % 10 === 0 ? 51 + index / 100_000 : null)),
  lon: createColumn(SAMPLE_COUNT, (index) => (index % 10 === 0 ? 7 + index / 100_000 : null)),
};

describe('acceptance check 7: chart and map cursor', () => {
  it.each([
    { fraction: 0.25, time: '0:50.0', rpm: 1500, speed: 50, position: '51.00500, 7.00500' },
    { fraction: 0.8565, time: '2:51.3', rpm: 2713, speed: 171, position: '51.01713, 7.01713' },
  ])(
    'moves the values panel and the map marker to the sample at $time',
    async ({ fraction, time, rpm, speed, position }) => {
      const { advanceTime } = await renderDriveDetail(COLUMNS);

      await dragCursor('chart-scrub', fraction);
      await advanceTime(50);

      expect(screen.getByLabelText('Cursor time')).toHaveAccessibilityValue({ text: time });
      expect(screen.getByRole('switch', { name: `RPM ${rpm}` })).toBeOnTheScreen();
      expect(screen.getByRole('switch', { name: `Speed ${speed} km/h` })).toBeOnTheScreen();
      expect(screen.getByRole('img', { name: `Route. Marker at ${position}` })).toBeOnTheScreen();
    },
  );
});
