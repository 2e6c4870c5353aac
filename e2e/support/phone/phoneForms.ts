import type { LaunchOptions, Phone } from './phoneTest';

export async function submitCredentials(phone: Phone, email: string, password: string, buttonName: string) {
  await phone.fillField('E-mail', email);
  await phone.fillField('Password', password);
  await phone.pressButton(buttonName);
}

/** Launches a fresh install and continues to the Connect screen. */
export async function acknowledgeSafetyNotice(phone: Phone, launchOptions?: LaunchOptions) {
  await phone.launchApp({
    ...launchOptions,
    preferences: { safetyAcknowledged: false, hasCompletedSetup: false },
  });
  await phone.pressButton('I understand');
}

/** Launches a fresh install, acknowledges the safety notice, pairs the logger and names the car "Silvia S15". */
export async function completeFirstLaunch(phone: Phone, launchOptions = {}) {
  await acknowledgeSafetyNotice(phone, launchOptions);
  await phone.pressButton(/EMULOGGER/);
  await phone.fillField('Name', 'Silvia S15');
  await phone.page.keyboard.press('Enter');
}
