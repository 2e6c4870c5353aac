import NewRelic from 'newrelic-react-native-agent';

import { createNewRelicReporter } from './newRelicReporter';

jest.mock('newrelic-react-native-agent', () => ({ __esModule: true, default: {} }));

function createFixture(token = 'test-token') {
  const agent = {
    startAgent: jest.fn(),
    setJSAppVersion: jest.fn(),
    recordCustomEvent: jest.fn(),
    recordError: jest.fn(),
    shutdown: jest.fn(),
  };
  Object.assign(NewRelic, agent);
  return { agent, reporter: createNewRelicReporter(token) };
}

function createStartedFixture() {
  const fixture = createFixture();
  fixture.reporter.startReporting();
  return fixture;
}

function sendReports(reporter) {
  reporter.recordEvent('connectionSummary', { reconnectCount: 2 });
  reporter.reportError('syncDrive', new TypeError('No account for driver@example.com'));
}

it('starts the agent with network capture and offline storage off', () => {
  const { agent } = createStartedFixture();

  expect(agent.startAgent).toHaveBeenCalledWith(
    'test-token',
    expect.objectContaining({
      crashReportingEnabled: true,
      distributedTracingEnabled: false,
      httpResponseBodyCaptureEnabled: false,
      networkErrorRequestEnabled: false,
      networkRequestEnabled: false,
      offlineStorageEnabled: false,
      webViewInstrumentation: false,
    }),
  );
});

it('never starts the agent without a token', () => {
  const { agent, reporter } = createFixture('');

  reporter.startReporting();

  expect(reporter.isConfigured).toBe(false);
  expect(agent.startAgent).not.toHaveBeenCalled();
});

it('makes no call before reporting starts', () => {
  const { agent, reporter } = createFixture();

  sendReports(reporter);
  reporter.stopReporting();

  expect(Object.values(agent).flatMap((method) => method.mock.calls)).toEqual([]);
});

it('sends counts as a custom event', () => {
  const { agent, reporter } = createStartedFixture();

  sendReports(reporter);

  expect(agent.recordCustomEvent).toHaveBeenCalledWith(
    'EngineTelemetry',
    'connectionSummary',
    new Map([['reconnectCount', 2]]),
  );
});

it('redacts a reported error', () => {
  const { agent, reporter } = createStartedFixture();

  sendReports(reporter);

  expect(agent.recordError).toHaveBeenCalledWith(new Error('syncDrive failed with TypeError'), false);
});

it("redacts an uncaught error from the agent's own handler", async () => {
  const { agent } = createStartedFixture();

  await NewRelic.recordError(new RangeError('latitude 52.0712'), true);

  expect(agent.recordError).toHaveBeenCalledWith(new Error('uncaughtError failed with RangeError'), true);
});

it('keeps console output from the agent', () => {
  const { agent, reporter } = createFixture();
  const originalWarn = console.warn;
  agent.startAgent.mockImplementation(() => Object.assign(console, { warn: jest.fn() }));

  reporter.startReporting();

  expect(console.warn).toBe(originalWarn);
});

it('shuts the agent down and sends nothing more when reporting stops', async () => {
  const { agent, reporter } = createStartedFixture();

  reporter.stopReporting();
  sendReports(reporter);
  await NewRelic.recordError(new Error('uncaught'));

  expect(agent.shutdown).toHaveBeenCalledTimes(1);
  expect(agent.recordCustomEvent).not.toHaveBeenCalled();
  expect(agent.recordError).not.toHaveBeenCalled();
});

it('does not restart an agent that was shut down', () => {
  const { agent, reporter } = createStartedFixture();

  reporter.stopReporting();
  reporter.startReporting();

  expect(agent.startAgent).toHaveBeenCalledTimes(1);
});
