import { DEMO_DESTINATION_ADDRESS, DEMO_ORIGIN_ADDRESS } from '../demo/addresses';
import { DEMO_DRIVER, DEMO_RIDER } from '../demo/people';
import type { CaughtMail } from '../stand-ins/mail-catcher';
import type { Addresses } from './addresses';

export function printInstructions(appUrl: string, { lanHosts, appPort }: Addresses): void {
  const lines = [
    `Open     ${appUrl}`,
    ...lanHosts.map((host) => `Phone    http://${host}:${appPort}`),
    `Rider    ${DEMO_RIDER.email}`,
    `Driver   ${DEMO_DRIVER.email}`,
    `Search   from "${DEMO_ORIGIN_ADDRESS}" to "${DEMO_DESTINATION_ADDRESS}"`,
  ];
  console.log(`\n  ${lines.join('\n  ')}\n\nSign-in codes appear here. Ctrl-C stops everything.`);
}

/** A sign-in code is in its mail's subject. */
export function printMail({ to, subject }: CaughtMail): void {
  console.log(`Mail to ${to}: ${subject}`);
}
