// The CONTRACT_* variables point this test at a deployment's own module. See docs/payments.md.
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { FakeProcessor } from '@shuttle/dev/stand-ins/fake-processor';
import { LOCAL_ENVIRONMENT } from '@shuttle/dev/stand-ins/local-environment';
import { issueTestCard } from '@shuttle/dev/stand-ins/test-cards';
import { loadPaymentProvider } from './load-provider';

const FAKE_SETTINGS = {
  CONTRACT_MODULE: LOCAL_ENVIRONMENT.PAYMENT_PROVIDER_MODULE,
  CONTRACT_APPROVING_TOKEN: issueTestCard('approve').token,
  CONTRACT_REFUSING_TOKEN: issueTestCard('refuse').token,
  CONTRACT_CURRENCY: LOCAL_ENVIRONMENT.CURRENCY,
};

/** All of the variables or none, so that a misspelt one never tests the fake by mistake. */
function readContractSettings() {
  const names = Object.keys(FAKE_SETTINGS);
  const missingNames = names.filter((name) => !process.env[name]);
  if (missingNames.length === names.length) return FAKE_SETTINGS;
  if (missingNames.length > 0) throw new Error(`Also set ${missingNames.join(', ')}.`);
  return process.env;
}

function createCharges(provider, settings) {
  const baseAmount = Math.max(provider.minimumAmount ?? 0, 500);
  const bindToken =
    (token) =>
    (idempotencyKey = randomUUID(), amount = baseAmount) =>
      provider.charge(token, amount, { currency: settings.CONTRACT_CURRENCY, idempotencyKey });
  return {
    baseAmount,
    smallestAmount: provider.minimumAmount || 1,
    chargeApprovingCard: bindToken(settings.CONTRACT_APPROVING_TOKEN),
    chargeRefusingCard: bindToken(settings.CONTRACT_REFUSING_TOKEN),
  };
}

const SUCCESS = { status: 'succeeded', reference: expect.stringMatching(/./) };
const REFUSAL = { status: 'failed', reference: expect.any(String) };

const RULES = {
  'debits an approving card': async ({ chargeApprovingCard }) => {
    expect(await chargeApprovingCard()).toMatchObject(SUCCESS);
  },

  'debits the smallest amount that the server would send': async ({
    chargeApprovingCard,
    smallestAmount,
  }) => {
    expect(await chargeApprovingCard(randomUUID(), smallestAmount)).toMatchObject(SUCCESS);
  },

  'reports a refusal without rejecting': async ({ chargeRefusingCard }) => {
    expect(await chargeRefusingCard()).toMatchObject(REFUSAL);
  },

  'debits the same card and amount again under a new key': async ({ chargeApprovingCard }) => {
    const first = await chargeApprovingCard();
    const second = await chargeApprovingCard();

    expect(second).toMatchObject(SUCCESS);
    expect(second.reference).not.toBe(first.reference);
  },

  'answers a repeated key with the first debit': async ({ chargeApprovingCard }) => {
    const key = randomUUID();
    const { reference } = await chargeApprovingCard(key);

    expect(await chargeApprovingCard(key)).toMatchObject({ status: 'succeeded', reference });
  },

  'answers a repeated key with the first refusal': async ({ chargeRefusingCard }) => {
    const key = randomUUID();
    const { reference } = await chargeRefusingCard(key);

    expect(await chargeRefusingCard(key)).toMatchObject({ status: 'failed', reference });
  },

  // In the next two, a call may reject, since the server then repeats it.
  'debits once for concurrent calls with one key': async ({ chargeApprovingCard }) => {
    const key = randomUUID();

    const outcomes = await Promise.allSettled(
      [key, key, key].map((sameKey) => chargeApprovingCard(sameKey)),
    );

    const { reference } = await chargeApprovingCard(key);
    for (const { value } of outcomes.filter(({ status }) => status === 'fulfilled')) {
      expect(value).toMatchObject({ status: 'succeeded', reference });
    }
  },

  'does not debit another amount under a used key': async ({ chargeApprovingCard, baseAmount }) => {
    const key = randomUUID();
    const first = await chargeApprovingCard(key);

    const second = await chargeApprovingCard(key, baseAmount + 1).catch(() => first);

    expect(second).toMatchObject({ status: 'succeeded', reference: first.reference });
  },
};

const settings = readContractSettings();

describe(`the provider in ${settings.CONTRACT_MODULE}`, () => {
  let charges;

  beforeAll(async () => {
    charges = createCharges(await loadPaymentProvider(settings.CONTRACT_MODULE), settings);
  });

  test.for(Object.keys(RULES))('%s', (name) => RULES[name](charges));
});

describe('the contract fails an adapter that', () => {
  const processor = new FakeProcessor();
  const charge = processor.charge.bind(processor);

  test.for([
    [
      'ignores the idempotency key',
      (token, amount, options) =>
        charge(token, amount, { ...options, idempotencyKey: randomUUID() }),
      'answers a repeated key with the first debit',
    ],
    [
      'derives its own key from the card and amount',
      (token, amount, options) =>
        charge(token, amount, { ...options, idempotencyKey: token + amount }),
      'debits the same card and amount again under a new key',
    ],
    [
      'reports every error as a refusal',
      (...call) => charge(...call).catch(() => ({ status: 'failed', reference: '' })),
      'does not debit another amount under a used key',
    ],
  ])('%s', async ([, faultyCharge, ruleName]) => {
    const charges = createCharges({ charge: faultyCharge }, FAKE_SETTINGS);

    await expect(RULES[ruleName](charges)).rejects.toMatchObject({ name: 'AssertionError' });
  });
});

test.for([
  ['export const charge = () => {};', 'has no charge method'],
  ['export default { charge() {}, minimumAmount: 0.5 };', 'minimumAmount'],
  ['throw new Error("PROCESSOR_KEY is missing");', 'PROCESSOR_KEY is missing'],
])('refuses to load the module `%s`', async ([source, expectedMessage]) => {
  const modulePath = path.join(tmpdir(), `shuttle-${randomUUID()}.mjs`);
  await writeFile(modulePath, source);
  onTestFinished(() => rm(modulePath));

  await expect(loadPaymentProvider(modulePath)).rejects.toThrow(expectedMessage);
});
